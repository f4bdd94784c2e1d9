import {useTranslation} from 'react-i18next';
import Tag from '../../../../components/Tag';
import Text from '../../../../components/Text';
import {endsOnLaterDate} from '../../../../domain/calendarDates';
import {joinDetails} from '../../../../i18n/formatters';
import {formatDuration, formatTimeRange} from '../../../../i18n/workFormatters';
import DividedRow from '../../components/DividedRow';
import WorkSyncTag from '../../components/WorkSyncTag';

/** `name` is that of the shift's member or team. */
const ShiftRow = ({shift, name, leading, conflict, onEdit}) => {
  const {t} = useTranslation();
  return (
    <DividedRow
      leading={leading}
      title={formatTimeRange(shift)}
      subtitle={joinDetails(
        name,
        endsOnLaterDate(shift.start, shift.end) && t('work.overnight'),
      )}
      trailing={
        <Text variant="labelMedium" color="onSurfaceVariant">
          {formatDuration(shift.minuteCount)}
        </Text>
      }
      onPress={onEdit && (() => onEdit(shift))}>
      {conflict && (
        <Tag
          tone="error"
          icon="alert-outline"
          label={t(`work.conflicts.tags.${conflict.kind}`)}
        />
      )}
      <WorkSyncTag syncState={shift.syncState} />
    </DividedRow>
  );
};

export default ShiftRow;
