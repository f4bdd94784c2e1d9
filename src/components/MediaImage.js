import {Image} from 'expo-image';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useMediaUri} from '../hooks/useMediaUri';
import {useThemedStyles} from '../hooks/useThemedStyles';
import IconCircle from './IconCircle';

const FADE_MS = 150;

/** The decrypted thumbnail of a media item, over its placeholder. `style` must give it a size. */
const MediaImage = ({item, label = '', style}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const {uri, errorCode} = useMediaUri(item.thumbnail);

  return (
    <View
      accessible
      role="img"
      aria-label={
        errorCode
          ? t('common.media.unavailable')
          : label || t(`media.${item.kind}`)
      }
      style={[styles.frame, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Image
          source={uri && {uri}}
          placeholder={{uri: `data:image/jpeg;base64,${item.placeholder}`}}
          placeholderContentFit="cover"
          contentFit="cover"
          // A disk cache would keep decrypted copies that sign-out does not wipe.
          cachePolicy="memory"
          recyclingKey={item.file.ref}
          transition={FADE_MS}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {errorCode && (
        <IconCircle icon="image-off-outline" tone="overlay" size={32} />
      )}
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: colors.surfaceVariant,
    },
  });

export default MediaImage;
