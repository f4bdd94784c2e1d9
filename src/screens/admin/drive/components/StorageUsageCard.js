import formatBytes from 'pretty-bytes';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ErrorNotice from '../../../../components/ErrorNotice';
import IconCircle from '../../../../components/IconCircle';
import Skeleton, {SkeletonBlock} from '../../../../components/Skeleton';
import Text from '../../../../components/Text';
import {RADII, SPACING} from '../../../../constants/theme';
import {useFocusRequest} from '../../../../hooks/useFocusRequest';
import {useOrg} from '../../../../hooks/useOrg';
import {useThemedStyles} from '../../../../hooks/useThemedStyles';
import HeroCard from '../../components/HeroCard';

const FILE_KINDS = ['media', 'records'];

const StorageUsageCard = () => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const {admin} = useOrg();
  const {
    response: usage,
    errorCode,
    repeatRequest,
  } = useFocusRequest(admin.getStorageUsage);

  if (!usage) {
    return errorCode ? (
      <ErrorNotice
        title={t('admin.drive.usageFailed')}
        errorCode={errorCode}
        onRetry={repeatRequest}
      />
    ) : (
      <Skeleton>
        <SkeletonBlock height={162} radius={RADII.hero} />
      </Skeleton>
    );
  }

  const bytesByKind = {media: usage.mediaBytes, records: usage.recordBytes};
  const totalByteCount = usage.mediaBytes + usage.recordBytes;
  return (
    <HeroCard
      leading={<IconCircle icon="google-drive" tone="brand" size={48} />}
      title={t('admin.drive.used', {size: formatBytes(totalByteCount)})}>
      <View style={styles.breakdown}>
        <View style={styles.bar}>
          {FILE_KINDS.filter(kind => bytesByKind[kind] > 0).map(kind => (
            <View
              key={kind}
              style={[
                styles.mark,
                styles[kind],
                {flexGrow: bytesByKind[kind] / totalByteCount},
              ]}
            />
          ))}
        </View>
        {FILE_KINDS.map(kind => (
          <View key={kind} style={styles.legendRow}>
            <View style={[styles.mark, styles[kind]]} />
            <Text
              variant="bodySmall"
              color="onSecondaryContainer"
              style={styles.legendLabel}>
              {t(`admin.drive.kinds.${kind}`)}
            </Text>
            <Text variant="labelMedium">{formatBytes(bytesByKind[kind])}</Text>
          </View>
        ))}
      </View>
    </HeroCard>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    breakdown: {gap: SPACING.sm},
    bar: {flexDirection: 'row', gap: SPACING.xs, marginBottom: SPACING.xs},
    mark: {width: 10, height: 10, borderRadius: RADII.pill},
    media: {backgroundColor: colors.primaryFixed},
    records: {backgroundColor: colors.secondary},
    legendRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
    legendLabel: {flex: 1},
  });

export default StorageUsageCard;
