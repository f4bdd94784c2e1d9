import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Chip from '../../../../components/Chip';
import {GUTTER, SPACING} from '../../../../constants/theme';
import {buildRecentPeriod} from '../../../../domain/admin/history';
import {useClient} from '../../../../hooks/useClient';
import {useMemberNames} from '../../../../hooks/useMembers';
import {useOverlays} from '../../../../hooks/useOverlays';
import {formatPeriod} from '../../../../i18n/workFormatters';
import DateRangeSheet from './DateRangeSheet';

const PRESET_DAY_COUNTS = [1, 7, 30];

const ICON_BY_CATEGORY = {
  people: 'account-multiple-outline',
  content: 'text-box-outline',
  events: 'calendar-star-outline',
  work: 'briefcase-outline',
  reports: 'flag-outline',
  settings: 'cog-outline',
};

/** With a `value`, the chip shows it and a press clears it. */
const FilterChip = ({placeholder, value, onOpen, onClear}) => {
  const {t} = useTranslation();

  return value ? (
    <Chip
      isSelected
      label={value}
      aria-label={t('admin.history.clearFilter', {value})}
      trailingIcon="close"
      onPress={onClear}
    />
  ) : (
    <Chip
      label={placeholder}
      aria-label={placeholder}
      trailingIcon="chevron-down"
      onPress={onOpen}
    />
  );
};

const HistoryFilters = ({filters: {dateRange, userId, category}, onChange}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {getServerTimeMs} = useClient();
  const {showActionSheet} = useOverlays();
  const getMemberName = useMemberNames();
  const [isChoosingDates, setIsChoosingDates] = useState(false);

  const setDateRange = (range, label) =>
    onChange({dateRange: {...range, label}});

  const openDateMenu = () =>
    showActionSheet({
      title: t('admin.history.dateFilter'),
      actions: [
        ...PRESET_DAY_COUNTS.map(count => {
          const label = t('admin.history.recentDays', {count});
          return {
            icon: 'calendar-blank-outline',
            label,
            onPress: () =>
              setDateRange(buildRecentPeriod(count, getServerTimeMs()), label),
          };
        }),
        {
          icon: 'calendar-range-outline',
          label: t('admin.history.chooseDates'),
          onPress: () => setIsChoosingDates(true),
        },
      ],
    });

  const openCategoryMenu = () =>
    showActionSheet({
      title: t('admin.history.typeFilter'),
      actions: Object.entries(ICON_BY_CATEGORY).map(([name, icon]) => ({
        icon,
        label: t(`admin.history.categories.${name}`),
        onPress: () => onChange({category: name}),
      })),
    });

  return (
    <>
      <View style={styles.chips}>
        <FilterChip
          placeholder={t('admin.history.anyTime')}
          value={dateRange?.label}
          onOpen={openDateMenu}
          onClear={() => onChange({dateRange: undefined})}
        />
        <FilterChip
          placeholder={t('admin.history.anyone')}
          value={userId && getMemberName(userId)}
          onOpen={() => navigation.navigate('HistoryPerson')}
          onClear={() => onChange({userId: undefined})}
        />
        <FilterChip
          placeholder={t('admin.history.allTypes')}
          value={category && t(`admin.history.categories.${category}`)}
          onOpen={openCategoryMenu}
          onClear={() => onChange({category: undefined})}
        />
      </View>
      <DateRangeSheet
        isVisible={isChoosingDates}
        onSubmit={range => setDateRange(range, formatPeriod(range))}
        onDismiss={() => setIsChoosingDates(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
  },
});

export default HistoryFilters;
