import {useTranslation} from 'react-i18next';
import {formatEventDays} from '../eventFormatters';
import {useGallery, useGallerySummary} from '../hooks/useGallery';
import EventRow from './EventRow';
import EventStatusTag, {getEventStatus} from './EventStatusTag';

/** Of the gallery, it loads only the count and the newest item, which is its thumbnail. */
const PastEventRow = ({event, nowMs}) => {
  const {t} = useTranslation();
  const gallery = useGallery(event.id, {pageSize: 1});
  const itemCount = useGallerySummary(gallery)?.itemCount;
  const status = getEventStatus(event);

  return (
    <EventRow
      event={event}
      hasChevron={!status}
      media={gallery.items[0]?.data.media}
      time={formatEventDays(event.data, nowMs)}
      summary={
        itemCount > 0
          ? t('events.gallery.itemCount', {count: itemCount})
          : event.data.location
      }>
      <EventStatusTag status={status} />
    </EventRow>
  );
};

export default PastEventRow;
