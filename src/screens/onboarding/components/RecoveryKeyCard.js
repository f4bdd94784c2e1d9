import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../../components/Button';
import FoldedCorner from '../../../components/FoldedCorner';
import Text from '../../../components/Text';
import {
  BRAND_COLORS,
  FONT_FAMILIES,
  LIGHT_THEME,
  RADII,
  SPACING,
} from '../../../constants/theme';
import {splitIntoGroups} from '../../../domain/crockford';
import {formatRecoveryKey} from '../../../domain/recoveryKey';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useClient, useUser} from '../../../hooks/useClient';
import {useCopyText} from '../../../hooks/useCopyText';
import {useIsLargeText} from '../../../hooks/useIsLargeText';

const RecoveryKeyCard = ({recoveryKey}) => {
  const {t} = useTranslation();
  const {fileExport} = useClient();
  const {email} = useUser();
  const copyText = useCopyText();
  const isLargeText = useIsLargeText();
  const formattedKey = formatRecoveryKey(recoveryKey);
  const [saveFile] = useAsyncAction(() =>
    fileExport.shareTextFile({
      name: t('onboarding.recoveryKey.fileName'),
      mimeType: 'text/plain',
      text: t('onboarding.recoveryKey.fileText', {email, key: formattedKey}),
    }),
  );

  return (
    <View style={styles.card}>
      <Text
        variant="labelMedium"
        color={LIGHT_THEME.colors.onSurfaceVariant}
        ellipsizeMode="middle"
        maxFontSizeMultiplier={1.3}
        numberOfLines={1}
        style={styles.email}>
        {email}
      </Text>
      <View testID="recovery-key" style={styles.groups}>
        {splitIntoGroups(recoveryKey).map((group, index) => (
          <View
            key={index}
            style={[styles.group, isLargeText && styles.wideGroup]}>
            <Text
              variant="titleSmall"
              color="onPrimaryFixed"
              adjustsFontSizeToFit
              numberOfLines={1}
              style={styles.groupText}>
              {group}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.actions}>
        <Button
          isCompact
          variant="navy"
          icon="content-copy"
          label={t('common.copy')}
          onPress={() => copyText(formattedKey)}
          style={styles.action}
        />
        <Button
          isCompact
          variant="navy"
          icon="tray-arrow-down"
          label={t('onboarding.recoveryKey.saveFile')}
          onPress={saveFile}
          style={styles.action}
        />
      </View>
      <FoldedCorner size={40} flapColor={BRAND_COLORS.apricot} />
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderWidth: 1,
    borderColor: BRAND_COLORS.creamDark,
    borderRadius: RADII.hero,
    backgroundColor: BRAND_COLORS.cream,
  },
  email: {marginRight: SPACING.xxl},
  groups: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  group: {
    flexBasis: '22%',
    flexGrow: 1,
    minHeight: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.checkbox,
    backgroundColor: BRAND_COLORS.creamDark,
  },
  wideGroup: {flexBasis: '45%'},
  groupText: {fontFamily: FONT_FAMILIES.extraBold, letterSpacing: 1},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  action: {flexGrow: 1, minWidth: '42%'},
});

export default RecoveryKeyCard;
