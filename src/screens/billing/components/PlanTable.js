import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import FoldedCorner from '../../../components/FoldedCorner';
import Text from '../../../components/Text';
import {
  FREE_ACTIVITY_LIMIT,
  FREE_OWNED_ORG_LIMIT,
  FREE_UPCOMING_EVENT_LIMIT,
  PRO_OWNED_ORG_LIMIT,
} from '../../../constants/limits';
import {RADII, SPACING} from '../../../constants/theme';
import {useThemedStyles} from '../../../hooks/useThemedStyles';

const PRO_COLUMN_WIDTH = 100;
// The columns have fixed widths, which larger text would overflow.
const MAX_CELL_FONT_SCALE = 1.15;
const MAX_LABEL_FONT_SCALE = 1.6;

const ROWS = [
  {name: 'events', freeLimit: FREE_UPCOMING_EVENT_LIMIT},
  {name: 'activities', freeLimit: FREE_ACTIVITY_LIMIT},
  {
    name: 'orgs',
    freeLimit: FREE_OWNED_ORG_LIMIT,
    proLimit: PRO_OWNED_ORG_LIMIT,
  },
  {name: 'ads'},
];

const PlanRow = ({label, free, pro, proVariant = 'titleSmall', isLast}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <View
      accessible
      role="group"
      aria-hidden={!label}
      aria-label={t('billing.table.row', {label, free, pro})}
      style={styles.row}>
      <View style={[styles.freeCells, !isLast && styles.divided]}>
        <Text
          variant="titleSmall"
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          style={styles.label}>
          {label}
        </Text>
        <Text
          isCentered
          color="onSurfaceVariant"
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          style={styles.freeCell}>
          {free}
        </Text>
      </View>
      <Text
        isCentered
        variant={proVariant}
        color="onPrimaryFixed"
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        style={styles.proCell}>
        {pro}
      </Text>
    </View>
  );
};

const PlanTable = () => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.table}>
      <View style={styles.proColumn}>
        <FoldedCorner size={24} flapColor="primaryFixedFlap" />
      </View>
      <PlanRow
        free={t('billing.table.free')}
        pro={t('billing.table.pro')}
        proVariant="titleLarge"
      />
      {ROWS.map(({name, ...limits}, index) => (
        <PlanRow
          key={name}
          label={t(`billing.table.${name}.label`)}
          free={t(`billing.table.${name}.free`, limits)}
          pro={t(`billing.table.${name}.pro`, limits)}
          isLast={index === ROWS.length - 1}
        />
      ))}
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    table: {paddingBottom: SPACING.xs},
    proColumn: {
      position: 'absolute',
      top: 0,
      right: 0,
      bottom: 0,
      width: PRO_COLUMN_WIDTH,
      borderRadius: RADII.card,
      backgroundColor: colors.primaryFixed,
    },
    row: {flexDirection: 'row', alignItems: 'center'},
    freeCells: {
      flex: 1,
      minHeight: 46,
      flexDirection: 'row',
      alignItems: 'center',
    },
    divided: {borderBottomWidth: 1, borderBottomColor: colors.outlineVariant},
    label: {flex: 1, paddingVertical: SPACING.xs},
    freeCell: {width: 76},
    proCell: {width: PRO_COLUMN_WIDTH},
  });

export default PlanTable;
