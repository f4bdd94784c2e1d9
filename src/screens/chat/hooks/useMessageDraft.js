import {MAX_MESSAGE_LENGTH} from '../../../constants/limits';
import {MAX_MESSAGE_PHOTO_COUNT} from '../../../domain/records/chat';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useDraft} from '../../../hooks/useDraft';
import {useMediaPicker} from '../../../hooks/useMediaPicker';
import {useOrg} from '../../../hooks/useOrg';
import {useRecord} from '../../../hooks/useRecords';
import {joinLines} from '../../../i18n/formatters';
import {useRelayedMessages} from './useChatState';

const EMPTY_DRAFT = {body: '', media: []};
const NO_EDIT = {editedId: undefined, editedBody: undefined};

export const getDraftName = conversationId => `message:${conversationId}`;

const isEmptyDraft = ({body, media, replyToId, editedId}) =>
  body === '' && media.length === 0 && !replyToId && !editedId;

/**
 * The composer's state. The stored draft is `{body, media, replyToId?, editedId?, editedBody?}`:
 * an edit has its own text, so it never replaces a message that is being written.
 */
export const useMessageDraft = conversationId => {
  const {chat, media: mediaActions} = useOrg();
  const pickMedia = useMediaPicker();
  const [draft, setDraft] = useDraft(getDraftName(conversationId), EMPTY_DRAFT);
  const editedMessage = useRecord(draft.editedId);
  const relayedMessages = useRelayedMessages(conversationId);
  const repliedMessage =
    useRecord(draft.replyToId) ??
    relayedMessages.find(message => message.id === draft.replyToId);

  const updateDraft = getChanges =>
    setDraft(current => {
      const updated = {...current, ...getChanges(current)};
      return isEmptyDraft(updated) ? undefined : updated;
    });
  const setFields = fields => updateDraft(() => fields);
  const cancelEdit = () => setFields(NO_EDIT);

  const [addPhotos, isPreparing] = useAsyncAction(async source => {
    const limit = MAX_MESSAGE_PHOTO_COUNT - draft.media.length;
    for (const asset of await pickMedia({source, limit})) {
      const item = await mediaActions.prepareMedia(asset);
      updateDraft(({media}) => ({media: [...media, item]}));
    }
  });

  const [removePhoto] = useAsyncAction(item => {
    updateDraft(({media}) => ({media: media.filter(other => other !== item)}));
    return mediaActions.discardMedia([item]);
  });

  // The draft is cleared first, so that text typed while the outbox stores the message is kept.
  const sendMessage = async () => {
    const {body, media} = draft;
    const replyToId = repliedMessage?.id;
    setDraft(undefined);
    try {
      await chat.sendMessage(conversationId, {body, media, replyToId});
    } catch (error) {
      updateDraft(typed => ({...draft, body: joinLines(body, typed.body)}));
      throw error;
    }
  };

  const saveEdit = async () => {
    if (draft.editedBody.trim() !== editedMessage.data.body) {
      await chat.editMessage(editedMessage, draft.editedBody);
    }
    cancelEdit();
  };

  const [submitDraft] = useAsyncAction(editedMessage ? saveEdit : sendMessage);

  const text = editedMessage ? draft.editedBody : draft.body;
  const textLength = text.trim().length;
  const photoCount = (editedMessage?.data ?? draft).media.length;
  const remainingLength = MAX_MESSAGE_LENGTH - textLength;

  return {
    text,
    remainingLength,
    photos: editedMessage ? [] : draft.media,
    editedMessage,
    repliedMessage: editedMessage ? undefined : repliedMessage,
    isPreparing,
    canAddPhotos:
      !editedMessage && !isPreparing && photoCount < MAX_MESSAGE_PHOTO_COUNT,
    canSubmit:
      textLength + photoCount > 0 && remainingLength >= 0 && !isPreparing,
    setText: value =>
      setFields(editedMessage ? {editedBody: value} : {body: value}),
    startReply: ({id}) => setFields({...NO_EDIT, replyToId: id}),
    cancelReply: () => setFields({replyToId: undefined}),
    startEdit: ({id, data}) => setFields({editedId: id, editedBody: data.body}),
    cancelEdit,
    addPhotos,
    removePhoto,
    submitDraft,
  };
};
