import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import IconButton from '../../../components/IconButton';
import MediaImage from '../../../components/MediaImage';
import Skeleton, {SkeletonBlock} from '../../../components/Skeleton';
import {RADII, SPACING} from '../../../constants/theme';
import MessageQuote from './MessageQuote';

/** What accompanies the typed text: the message being edited or replied to, and photos. `draft` is from `useMessageDraft`. */
const ComposerAttachments = ({draft}) => {
  const {editedMessage, repliedMessage, photos, isPreparing} = draft;
  const {t} = useTranslation();

  return (
    <>
      {editedMessage && (
        <MessageQuote
          message={editedMessage}
          icon="pencil-outline"
          title={t('chat.composer.editing')}>
          <IconButton
            icon="close"
            label={t('chat.composer.cancelEdit')}
            onPress={draft.cancelEdit}
          />
        </MessageQuote>
      )}
      {repliedMessage && (
        <MessageQuote message={repliedMessage}>
          <IconButton
            icon="close"
            label={t('chat.composer.cancelReply')}
            onPress={draft.cancelReply}
          />
        </MessageQuote>
      )}
      {(photos.length > 0 || isPreparing) && (
        <View style={styles.photos}>
          {photos.map((photo, index) => (
            <View key={photo.file.ref}>
              <MediaImage item={photo} style={styles.thumbnail} />
              <IconButton
                icon="close"
                label={t('chat.composer.removePhoto', {position: index + 1})}
                onPress={() => draft.removePhoto(photo)}
                size={24}
                tone="overlay"
                style={styles.removeButton}
              />
            </View>
          ))}
          {isPreparing && (
            <Skeleton>
              <SkeletonBlock style={styles.thumbnail} />
            </Skeleton>
          )}
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  photos: {flexDirection: 'row', gap: SPACING.sm},
  thumbnail: {width: 64, height: 64, borderRadius: RADII.control},
  removeButton: {position: 'absolute', top: 3, right: 3},
});

export default ComposerAttachments;
