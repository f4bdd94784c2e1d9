import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Tag from '../../../../components/Tag';
import Text from '../../../../components/Text';
import {RADII, SPACING} from '../../../../constants/theme';
import {useThemedStyles} from '../../../../hooks/useThemedStyles';
import {formatScore} from '../../../../i18n/gameFormatters';
import {MAX_FIXED_FONT_SCALE} from '../../fontScale';

/** A row under the podium. `children` precede the title. */
const StandingRow = ({title, subtitle, score, isOwn = false, children}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <View accessible role="listitem" style={styles.row}>
      {children}
      <View style={styles.titles}>
        <Text
          variant="titleMedium"
          color="onGame"
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          numberOfLines={2}
          style={styles.text}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="bodySmall" color="onGameVariant" style={styles.text}>
            {subtitle}
          </Text>
        )}
      </View>
      {isOwn && (
        <Tag tone="brand" label={t('common.you')} maxFontSizeMultiplier={1.2} />
      )}
      {score !== undefined && (
        <Text
          variant="titleMedium"
          color="onGame"
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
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
    text: {textAlign: 'left'},
  });

export default StandingRow;
