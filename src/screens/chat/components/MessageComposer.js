import {useImperativeHandle, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import IconButton from '../../../components/IconButton';
import Text from '../../../components/Text';
import {GUTTER, MIN_TOUCH_SIZE, SPACING} from '../../../constants/theme';
import {useOrg} from '../../../hooks/useOrg';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import {useMessageDraft} from '../hooks/useMessageDraft';
import ComposerAttachments from './ComposerAttachments';
import GrowingInput from './GrowingInput';

const COUNTER_THRESHOLD = 200;
const DOUBLE_TAP_INTERVAL_MS = 500;

// The input has no `maxLength`, which would silently cut pasted text.
const LengthCounter = ({remainingLength}) => {
  const {t} = useTranslation();
  const isTooLong = remainingLength < 0;
  return (
    remainingLength <= COUNTER_THRESHOLD && (
      <Text
        role={isTooLong ? 'alert' : undefined}
        variant="bodySmall"
        color={isTooLong ? 'error' : 'onSurfaceVariant'}
        isCentered>
        {t(isTooLong ? 'chat.composer.tooLong' : 'chat.composer.remaining', {
          count: Math.abs(remainingLength),
        })}
      </Text>
    )
  );
};

/** `ref` has `startReply(message)` and `startEdit(message)`. `onSend` is called for a new message, not for an edit. */
const MessageComposer = ({ref, conversationId, onSend}) => {
  const {t} = useTranslation();
  const {chat} = useOrg();
  const styles = useThemedStyles(createStyles);
  const draft = useMessageDraft(conversationId);
  const inputRef = useRef(null);
  const submittedAtMsRef = useRef(0);
  const isEditing = draft.editedMessage !== undefined;
  const showsSubmit = isEditing || draft.text !== '' || draft.photos.length > 0;

  useImperativeHandle(ref, () => ({
    startReply: message => {
      draft.startReply(message);
      inputRef.current.focus();
    },
    startEdit: message => {
      draft.startEdit(message);
      inputRef.current.focus();
    },
  }));

  const handleChangeText = text => {
    draft.setText(text);
    if (text !== '' && !isEditing) {
      chat.typing.notifyTyping(conversationId);
    }
  };

  const handleSubmit = () => {
    if (!isEditing) {
      onSend();
    }
    submittedAtMsRef.current = Date.now();
    draft.submitDraft();
  };

  // The camera button appears where Send was, so it receives the second tap of a double tap.
  const takePhoto = () => {
    if (Date.now() - submittedAtMsRef.current > DOUBLE_TAP_INTERVAL_MS) {
      draft.addPhotos('camera');
    }
  };

  return (
    <View style={styles.composer}>
      <ComposerAttachments draft={draft} />
      <LengthCounter remainingLength={draft.remainingLength} />
      <View style={styles.controls}>
        {!isEditing && (
          <IconButton
            tone="neutral"
            icon="image-outline"
            label={t('chat.composer.addPhotos')}
            isDisabled={!draft.canAddPhotos}
            onPress={() => draft.addPhotos('library')}
          />
        )}
        <View style={[styles.field, showsSubmit && styles.filledField]}>
          <GrowingInput
            ref={inputRef}
            placeholder={t('chat.composer.placeholder')}
            value={draft.text}
            onChangeText={handleChangeText}
          />
          {!showsSubmit && (
            <IconButton
              icon="camera-outline"
              color="onSurfaceVariant"
              label={t('chat.composer.takePhoto')}
              isDisabled={!draft.canAddPhotos}
              onPress={takePhoto}
            />
          )}
        </View>
        {showsSubmit && (
          <IconButton
            tone="brand"
            icon={isEditing ? 'check' : 'arrow-up'}
            label={t(isEditing ? 'common.save' : 'chat.composer.send')}
            isDisabled={!draft.canSubmit}
            onPress={handleSubmit}
          />
        )}
      </View>
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    composer: {
      flexShrink: 1,
      gap: SPACING.sm,
      paddingHorizontal: GUTTER,
      paddingVertical: SPACING.sm,
    },
    controls: {flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm},
    field: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: SPACING.lg,
      borderRadius: MIN_TOUCH_SIZE / 2,
      backgroundColor: colors.surfaceVariant,
    },
    filledField: {paddingRight: SPACING.md},
  });

export default MessageComposer;
