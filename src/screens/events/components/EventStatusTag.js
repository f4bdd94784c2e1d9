import {useTranslation} from 'react-i18next';
import SyncTag from '../../../components/SyncTag';
import Tag from '../../../components/Tag';

const TAG_BY_STATUS = {
  cancelled: {labelKey: 'events.cancelled', tone: 'error'},
  yes: {labelKey: 'events.rsvp.yes', icon: 'check', tone: 'success'},
  maybe: {labelKey: 'events.rsvp.maybe', tone: 'info'},
  no: {labelKey: 'events.rsvp.no', tone: 'neutral'},
};

/** The first that applies of an unsent write, a cancellation and the user's response, or undefined. */
export const getEventStatus = (event, ownRsvp) =>
  ['failed', 'pending'].find(
    syncState =>
      event.syncState === syncState || ownRsvp?.syncState === syncState,
  ) ?? (event.data.isCancelled ? 'cancelled' : ownRsvp?.data.response);

/** `status` is a result of `getEventStatus`. */
const EventStatusTag = ({status}) => {
  const {t} = useTranslation();
  const tag = TAG_BY_STATUS[status];
  return tag ? (
    <Tag label={t(tag.labelKey)} icon={tag.icon} tone={tag.tone} />
  ) : (
    <SyncTag syncState={status} />
  );
};

export default EventStatusTag;
