import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Button from '../../../../components/Button';
import Text from '../../../../components/Text';
import {GUTTER, SPACING} from '../../../../constants/theme';
import {useSnapshot} from '../../../../hooks/useOrg';
import {useThemedStyles} from '../../../../hooks/useThemedStyles';
import {useRetentionPicker} from '../../hooks/useRetentionPicker';

const RetentionBar = () => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const count = useSnapshot(snapshot => snapshot.historyRetentionDays);
  const openRetentionPicker = useRetentionPicker();

  return (
    <View style={[styles.bar, {paddingBottom: insets.bottom + SPACING.xs}]}>
      <Text
        variant="bodySmall"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={1.4}
        style={styles.label}>
        {t('admin.retention.summary', {count})}
      </Text>
      <Button
        isCompact
        variant="text"
        label={t('admin.retention.change')}
        onPress={openRetentionPicker}
      />
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingTop: SPACING.xs,
      paddingLeft: GUTTER,
      borderTopWidth: 1,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.surface,
    },
    label: {flex: 1},
  });

export default RetentionBar;
