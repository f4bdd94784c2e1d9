import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BRAND_COLORS, GUTTER, RADII, SPACING} from '../constants/theme';
import {useAdapters, useClient} from '../hooks/useClient';
import {useMediaUri} from '../hooks/useMediaUri';
import {useOverlays} from '../hooks/useOverlays';
import ErrorNotice from './ErrorNotice';
import IconCircle from './IconCircle';
import Spinner from './Spinner';
import Text from './Text';
import Touchable from './Touchable';

/** `fraction` is null until the first bytes arrive. */
const DownloadProgress = ({fraction}) => {
  const {t} = useTranslation();
  return (
    <View style={styles.progress}>
      <Spinner />
      {fraction !== null && (
        <Text variant="labelLarge">
          {t('media.downloading', {percent: Math.floor(fraction * 100)})}
        </Text>
      )}
    </View>
  );
};

const DecryptedVideo = ({file, size, downloadedFraction, onStop, onRetry}) => {
  const {t} = useTranslation();
  const {VideoPlayer} = useAdapters();
  const {showSnackbar} = useOverlays();
  const {uri, errorCode} = useMediaUri(file);

  const handleError = () => {
    showSnackbar(t('media.playbackFailed'));
    onStop();
  };

  if (uri) {
    return (
      <VideoPlayer
        uri={uri}
        onEnd={onStop}
        onError={handleError}
        style={size}
      />
    );
  }
  // `errorCode` stays set while a retry downloads.
  return errorCode && downloadedFraction === null ? (
    <View style={styles.notice}>
      <ErrorNotice errorCode={errorCode} onRetry={onRetry} />
    </View>
  ) : (
    <DownloadProgress fraction={downloadedFraction} />
  );
};

/** The layer over a video's page. The video is downloaded only once it is played or shared. */
const MediaPlayback = ({item: {file}, size, startsPlaying}) => {
  const {t} = useTranslation();
  const {mediaCache} = useClient();
  const [isPlaying, setIsPlaying] = useState(startsPlaying);
  const [attemptCount, setAttemptCount] = useState(1);
  const [downloadedFraction, setDownloadedFraction] = useState(null);

  useEffect(
    () => mediaCache.subscribeToDownload(file.ref, setDownloadedFraction),
    [mediaCache, file.ref],
  );

  const renderContent = () => {
    if (isPlaying) {
      return (
        <DecryptedVideo
          key={attemptCount}
          file={file}
          size={size}
          downloadedFraction={downloadedFraction}
          onStop={() => setIsPlaying(false)}
          onRetry={() => setAttemptCount(attemptCount + 1)}
        />
      );
    }
    return downloadedFraction === null ? (
      <Touchable
        aria-label={t('media.play')}
        onPress={() => setIsPlaying(true)}>
        <IconCircle icon="play" tone="brand" size={72} />
      </Touchable>
    ) : (
      <DownloadProgress fraction={downloadedFraction} />
    );
  };

  return <View style={styles.layer}>{renderContent()}</View>;
};

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  notice: {alignSelf: 'stretch', margin: GUTTER},
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: BRAND_COLORS.navy,
  },
});

export default MediaPlayback;
