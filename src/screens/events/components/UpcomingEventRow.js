import {useTranslation} from 'react-i18next';
import {formatUpcomingTime, joinDetails} from '../eventFormatters';
import {useGuests} from '../hooks/useGuests';
import EventRow from './EventRow';
import RsvpShortcut from './RsvpShortcut';

const UpcomingEventRow = ({event, nowMs}) => {
  const {t} = useTranslation();
  const guests = useGuests(event.id);
  const {isCancelled, location} = event.data;
  const goingCount = isCancelled ? 0 : guests.guestIds.yes.length;

  return (
    <EventRow
      event={event}
      isActive={!isCancelled}
      time={formatUpcomingTime(event.data, nowMs)}
      summary={joinDetails(
        goingCount > 0 && t('events.rsvp.goingCount', {count: goingCount}),
        location,
      )}>
      <RsvpShortcut event={event} guests={guests} />
    </EventRow>
  );
};

export default UpcomingEventRow;
