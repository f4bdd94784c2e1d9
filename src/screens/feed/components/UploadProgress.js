import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Text from '../../../components/Text';
import {RADII, SPACING} from '../../../constants/theme';
import {useIsOffline} from '../../../hooks/useClient';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import {useUploadProgress} from '../../../hooks/useUploadProgress';

const UploadProgress = ({recordId}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const isOffline = useIsOffline();
  const fraction = useUploadProgress(recordId);
  if (fraction === null || isOffline) {
    return null;
  }
  const percent = Math.round(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('feed.uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.row}>
      <View style={styles.track}>
        <View style={[styles.bar, {width: `${percent}%`}]} />
      </View>
      <Text variant="labelSmall" color="onSurfaceVariant">
        {t('feed.percent', {percent})}
      </Text>
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
    track: {
      flex: 1,
      borderRadius: RADII.pill,
      backgroundColor: colors.surfaceVariant,
    },
    bar: {height: 4, borderRadius: RADII.pill, backgroundColor: colors.primary},
  });

export default UploadProgress;
