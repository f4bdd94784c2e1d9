import {StyleSheet, View} from 'react-native';
import Text from '../../../../components/Text';
import {RADII, SPACING} from '../../../../constants/theme';
import {useThemedStyles} from '../../../../hooks/useThemedStyles';
import {formatScore} from '../../../../i18n/gameFormatters';

/** A row under the podium. `children` precede the title. */
const StandingRow = ({title, subtitle, score, children}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View accessible role="listitem" style={styles.row}>
      {children}
      <View style={styles.titles}>
        <Text variant="titleMedium" color="onGame" numberOfLines={1}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="bodySmall" color="onGameVariant">
            {subtitle}
          </Text>
        )}
      </View>
      {score !== undefined && (
        <Text variant="titleMedium" color="onGame">
          {formatScore(score)}
        </Text>
      )}
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    row: {
      minHeight: 56,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingHorizontal: 14,
      paddingVertical: SPACING.sm,
      borderRadius: RADII.card,
      backgroundColor: colors.gameSurface,
    },
    titles: {flex: 1},
  });

export default StandingRow;
