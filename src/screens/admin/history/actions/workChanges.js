import difference from 'lodash/difference';
import {findDataAtVersion} from '../../../../domain/work/versions';
import {joinDetails} from '../../../../i18n/formatters';
import {
  formatAttendanceTimes,
  formatCalendarDate,
  formatInstantDate,
  formatShift,
  formatTimeRange,
  formatWeekdays,
} from '../../../../i18n/workFormatters';

// Each function returns the `{detail, change}` of one version, as far as the record still holds its values.

const describeValues = (label, previousValue, value) =>
  previousValue && value && previousValue !== value
    ? {detail: label, change: {previousValue, value}}
    : {detail: joinDetails(label, value)};

export const describeCorrectionChange = (entry, version) => {
  const {record, correction, zone, date} = entry;
  const recordedTimes = record.data.checkInSource !== 'manual' && record.data;
  const formatVersion = correctionVersion => {
    const times =
      findDataAtVersion(correction, correctionVersion) ??
      (correctionVersion === 0 && recordedTimes);
    return times && formatAttendanceTimes(times, zone);
  };
  return describeValues(
    formatCalendarDate(date),
    formatVersion(version - 1),
    formatVersion(version),
  );
};

export const describeShiftChange = (record, version) => {
  const shift = findDataAtVersion(record, version);
  if (!shift) {
    return {};
  }
  const {previous} = shift;
  const dateText = formatInstantDate(shift.start);
  return previous && formatInstantDate(previous.start) !== dateText
    ? describeValues(undefined, formatShift(previous), formatShift(shift))
    : describeValues(
        dateText,
        previous && formatTimeRange(previous),
        formatTimeRange(shift),
      );
};

export const describeSettingsChange = (record, version, t) => {
  const listValues = settings =>
    settings
      ? [
          settings.annualLeaveDayCount === null
            ? t('work.settings.noAllowance')
            : t('work.settings.daysAYear', {
                count: settings.annualLeaveDayCount,
              }),
          formatWeekdays(settings.workingWeekdays),
        ]
      : [];
  const previousValues = listValues(findDataAtVersion(record, version - 1));
  const values = listValues(findDataAtVersion(record, version));
  return describeValues(
    undefined,
    joinDetails(...difference(previousValues, values)),
    joinDetails(...difference(values, previousValues)),
  );
};
