import {useTranslation} from 'react-i18next';
import FailedWriteNotice from '../../../components/FailedWriteNotice';
import {listFailedUploads} from '../../../domain/events/gallery';
import {findFailedRecord} from '../../../domain/syncState';
import {useRecords} from '../../../hooks/useRecords';

/** One notice for all of a gallery's failed uploads or, once there are none, for a failed deletion. */
const FailedGalleryItems = ({eventId, style}) => {
  const {t} = useTranslation();
  const items = useRecords('gallery_item', eventId);
  const uploads = listFailedUploads(items);
  const record = uploads.at(-1) ?? findFailedRecord(items);
  const count = uploads.length;
  const batchProps = count > 1 && {
    recordIds: uploads.map(upload => upload.id),
    textOverrides: {
      title: t('events.gallery.failed.title', {count}),
      retry: t('events.gallery.failed.retry'),
      discard: t('events.gallery.failed.discard'),
      discardTitle: t('events.gallery.failed.discardTitle', {count}),
      discardBody: t('events.gallery.failed.discardBody'),
    },
  };

  return (
    record && (
      <FailedWriteNotice record={record} style={style} {...batchProps} />
    )
  );
};

export default FailedGalleryItems;
