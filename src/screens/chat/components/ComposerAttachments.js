import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import IconButton from '../../../components/IconButton';
import MediaImage from '../../../components/MediaImage';
import Skeleton, {SkeletonBlock} from '../../../components/Skeleton';
import {RADII, SPACING} from '../../../constants/theme';
import MessageQuote from './MessageQuote';

/** What accompanies the typed text: the message being edited or replied to, and photos. `draft` is from `useMessageDraft`. */
const ComposerAttachments = ({draft}) => {
  const {editedMessage, repliedMessage, photos, isPreparing} = draft;
  const {t} = useTranslation();
  const showsPhotos = photos.length > 0 || isPreparing;

  if (!editedMessage && !repliedMessage && !showsPhotos) {
    return null;
  }
  // It shrinks and scrolls when the keyboard leaves too little room, so that Send stays in view.
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="always"
      style={styles.scroller}
      contentContainerStyle={styles.content}>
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
      {showsPhotos && (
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
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scroller: {flexGrow: 0},
  content: {gap: SPACING.sm},
  photos: {flexDirection: 'row', gap: SPACING.sm},
  thumbnail: {width: 64, height: 64, borderRadius: RADII.control},
  removeButton: {position: 'absolute', top: 3, right: 3},
});

export default ComposerAttachments;
