import {
  formatAttendance,
  formatUpcomingTime,
} from '../../../i18n/eventFormatters';
import {useGuests} from '../hooks/useGuests';
import EventRow from './EventRow';
import RsvpShortcut from './RsvpShortcut';

const UpcomingEventRow = ({event, nowMs}) => {
  const guests = useGuests(event.id);
  const goingCount = guests.guestIds.yes.length;

  return (
    <EventRow
      event={event}
      isActive={!event.data.isCancelled}
      time={formatUpcomingTime(event.data, nowMs)}
      summary={formatAttendance(event.data, goingCount)}>
      <RsvpShortcut event={event} guests={guests} />
    </EventRow>
  );
};

export default UpcomingEventRow;
