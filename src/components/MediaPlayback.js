import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BRAND_COLORS, GUTTER, RADII, SPACING} from '../constants/theme';
import {useAdapters} from '../hooks/useClient';
import {useMediaUri} from '../hooks/useMediaUri';
import {useOverlays} from '../hooks/useOverlays';
import {formatError} from '../i18n/formatters';
import IconCircle from './IconCircle';
import Notice from './Notice';
import Button from './Button';
import Spinner from './Spinner';
import Touchable from './Touchable';

const DecryptedVideo = ({file, size, onStop, onRetry}) => {
  const {t} = useTranslation();
  const {VideoPlayer} = useAdapters();
  const {showSnackbar} = useOverlays();
  const {uri, errorCode} = useMediaUri(file);

  const handleError = () => {
    showSnackbar(t('media.playbackFailed'));
    onStop();
  };

  if (errorCode) {
    return (
      <Notice tone="error" body={formatError(errorCode)} style={styles.notice}>
        <Button
          isCompact
          variant="danger"
          icon="refresh"
          label={t('common.tryAgain')}
          onPress={onRetry}
        />
      </Notice>
    );
  }
  return uri ? (
    <VideoPlayer uri={uri} onEnd={onStop} onError={handleError} style={size} />
  ) : (
    <Spinner size="large" style={styles.spinner} />
  );
};

/** The layer over a video's page. The video is downloaded only once it is played. */
const MediaPlayback = ({item, size, startsPlaying}) => {
  const {t} = useTranslation();
  const [isPlaying, setIsPlaying] = useState(startsPlaying);
  const [attemptCount, setAttemptCount] = useState(1);

  return (
    <View style={styles.layer}>
      {isPlaying ? (
        <DecryptedVideo
          key={attemptCount}
          file={item.file}
          size={size}
          onStop={() => setIsPlaying(false)}
          onRetry={() => setAttemptCount(attemptCount + 1)}
        />
      ) : (
        <Touchable
          aria-label={t('media.play')}
          onPress={() => setIsPlaying(true)}>
          <IconCircle icon="play" tone="brand" size={72} />
        </Touchable>
      )}
    </View>
  );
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
  spinner: {
    padding: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: BRAND_COLORS.navy,
  },
});

export default MediaPlayback;
