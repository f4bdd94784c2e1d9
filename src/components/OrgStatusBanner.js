import {DateTime} from 'luxon';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useStore} from 'zustand';
import {GUTTER, SPACING} from '../constants/theme';
import {useIsOffline} from '../hooks/useClient';
import {useOrg} from '../hooks/useOrg';
import {formatDate, formatTime} from '../i18n/formatters';
import Icon from './Icon';
import Text from './Text';

// The banners do not scroll, and up to three show at once.
const MAX_FONT_SCALE = 1.4;

const BannerRow = ({tone, icon, title, detail, style}) => {
  const {container, onContainer} = useTheme().tones[tone];
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.row, {backgroundColor: container}, style]}>
      <Icon
        name={icon}
        size={18}
        color={tone === 'inverse' ? 'inversePrimary' : onContainer}
      />
      <Text
        variant="bodySmall"
        color={onContainer}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.text}>
        <Text
          variant="labelMedium"
          color={onContainer}
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </Text>{' '}
        {detail}
      </Text>
    </View>
  );
};

/** The offline, paused and full-drive notices. Every tab shows it under its header. */
const OrgStatusBanner = ({rowStyle}) => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const {snapshot, refreshedAtMs} = useStore(useOrg().snapshot.store);
  const lastUpdated = DateTime.fromMillis(refreshedAtMs).hasSame(
    DateTime.now(),
    'day',
  )
    ? t('common.banner.lastUpdated', {time: formatTime(refreshedAtMs)})
    : t('common.banner.lastUpdatedOn', {date: formatDate(refreshedAtMs)});

  return (
    <>
      {isOffline && (
        <BannerRow
          style={rowStyle}
          tone="inverse"
          icon="cloud-off-outline"
          title={t('common.banner.offline')}
          detail={lastUpdated}
        />
      )}
      {snapshot.isPaused && (
        <BannerRow
          style={rowStyle}
          tone="warning"
          icon="pause-circle-outline"
          title={t('common.banner.paused')}
          detail={t(
            snapshot.role === 'admin'
              ? 'common.banner.pausedAdmin'
              : 'common.banner.pausedMember',
          )}
        />
      )}
      {snapshot.isDriveFull && (
        <BannerRow
          style={rowStyle}
          tone="error"
          icon="cloud-alert-outline"
          title={t('common.banner.driveFull')}
          detail={t('common.banner.driveFullDetail')}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
  },
  text: {flex: 1},
});

export default OrgStatusBanner;
