import {useTranslation} from 'react-i18next';
import {useRecordQuery} from '../../../hooks/useRecordQuery';
import {formatEventDays, formatVenue} from '../../../i18n/eventFormatters';
import {joinDetails} from '../../../i18n/formatters';
import {formatWinners} from '../../../i18n/gameFormatters';
import {useGallery, useGallerySummary} from '../hooks/useGallery';
import EventRow from './EventRow';
import EventStatusTag, {getEventStatus} from './EventStatusTag';

/** Of the gallery, it loads only the count and the newest item, which is its thumbnail. */
const PastEventRow = ({event, nowMs}) => {
  const {t} = useTranslation();
  const gallery = useGallery(event.id, {pageSize: 1});
  const itemCount = useGallerySummary(gallery)?.itemCount;
  const lastResult = useRecordQuery({
    type: 'game_result',
    parentId: event.id,
    includeChildren: false,
    limit: 1,
  }).records.at(-1);
  const highlights = joinDetails(
    lastResult && formatWinners(lastResult.data.teams, 'past'),
    itemCount > 0 && t('events.gallery.itemCount', {count: itemCount}),
  );
  const status = getEventStatus(event);

  return (
    <EventRow
      event={event}
      hasChevron={!status}
      media={gallery.items[0]?.data.media}
      time={formatEventDays(event.data, nowMs)}
      summary={highlights || formatVenue(event.data.location)}>
      {status && <EventStatusTag status={status} />}
    </EventRow>
  );
};

export default PastEventRow;
