import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import {RSVP_RESPONSES} from '../../../domain/records/events';
import {useCanWrite} from '../../../hooks/useOrg';
import {useOverlays} from '../../../hooks/useOverlays';
import {formatResponse} from '../../../i18n/eventFormatters';
import EventStatusTag, {getEventStatus} from './EventStatusTag';

const ICON_BY_RESPONSE = {
  yes: 'check-circle-outline',
  maybe: 'help-circle-outline',
  no: 'close-circle-outline',
};

/** The event's status, or an RSVP button until the user has replied. `guests` is the result of `useGuests`. */
const RsvpShortcut = ({event, guests}) => {
  const {t} = useTranslation();
  const {showActionSheet} = useOverlays();
  const canWrite = useCanWrite();
  const status = getEventStatus(event, guests.ownRsvp);

  const showResponses = () =>
    showActionSheet({
      title: t('events.rsvp.question'),
      subtitle: event.data.title,
      actions: RSVP_RESPONSES.map(response => ({
        icon: ICON_BY_RESPONSE[response],
        label: formatResponse(response),
        onPress: () => guests.setResponse(response),
      })),
    });

  return status || guests.isLoading || !canWrite ? (
    <EventStatusTag status={status} />
  ) : (
    <Button
      isCompact
      variant="secondary"
      label={t('events.rsvp.action')}
      aria-label={t('events.rsvp.actionFor', {title: event.data.title})}
      onPress={showResponses}
    />
  );
};

export default RsvpShortcut;
