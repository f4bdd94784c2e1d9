import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import ActionRow from '../../../components/ActionRow';
import ReactionSheet from '../../../components/ReactionSheet';
import Sheet from '../../../components/Sheet';
import {canModifyMessage} from '../../../domain/chat/messages';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useAdapters} from '../../../hooks/useClient';
import {useCopyText} from '../../../hooks/useCopyText';
import {useCanWrite, useOrg} from '../../../hooks/useOrg';
import {useOwnRecord} from '../../../hooks/useOwnRecord';
import {useServerTime} from '../../../hooks/useServerTime';
import {useDeleteMessage} from '../hooks/useDeleteMessage';
import SelectedBubble from './SelectedBubble';

/** The reactions and actions of a long-pressed message. */
const MessageSheet = ({
  selection,
  isReadOnly,
  onReply,
  onEdit,
  onReport,
  onDismiss,
}) => {
  const {message, status} = selection;
  const {t} = useTranslation();
  const {chat, userId} = useOrg();
  const {haptics} = useAdapters();
  const canWrite = useCanWrite();
  const copyText = useCopyText();
  const deleteMessage = useDeleteMessage();
  const ownReaction = useOwnRecord('reaction', message.id);
  const canModify = canModifyMessage(message, userId, useServerTime());
  const canRespond = !isReadOnly && status !== 'failed';
  const [isVisible, setIsVisible] = useState(true);
  const [actionsHeight, setActionsHeight] = useState(0);
  const chosenActionRef = useRef(null);

  const [toggleReaction] = useAsyncAction(async emoji => {
    if (isVisible) {
      setIsVisible(false);
      haptics.playFeedback('selection');
      await chat.toggleReaction(message, emoji);
    }
  });

  // An action runs once the sheet has closed, because it may open the keyboard or another sheet.
  const handleDismiss = () => {
    onDismiss();
    chosenActionRef.current?.(message);
  };

  const actions = [
    canRespond && {
      icon: 'reply-outline',
      label: t('chat.reply'),
      onChoose: onReply,
    },
    message.data.body !== '' && {
      icon: 'content-copy',
      label: t('chat.copyText'),
      onChoose: ({data}) => copyText(data.body),
    },
    canModify &&
      !isReadOnly && {
        icon: 'pencil-outline',
        label: t('common.edit'),
        onChoose: onEdit,
      },
    canModify &&
      canWrite && {
        icon: 'trash-can-outline',
        label: t('common.delete'),
        isDestructive: true,
        onChoose: deleteMessage,
      },
    message.authorId !== userId && {
      icon: 'flag-outline',
      label: t('reports.form.titles.conversation'),
      isDestructive: true,
      onChoose: onReport,
    },
  ].filter(Boolean);

  const rows = (
    <View onLayout={event => setActionsHeight(event.nativeEvent.layout.height)}>
      {actions.map(({onChoose, ...rowProps}) => (
        <ActionRow
          key={rowProps.icon}
          {...rowProps}
          onPress={() => {
            chosenActionRef.current = onChoose;
            setIsVisible(false);
          }}
        />
      ))}
      {isVisible && actionsHeight > 0 && (
        <SelectedBubble {...selection} actionsHeight={actionsHeight} />
      )}
    </View>
  );

  return canRespond ? (
    <ReactionSheet
      isVisible={isVisible}
      selectedEmoji={ownReaction?.data.emoji}
      onSelect={toggleReaction}
      onDismiss={handleDismiss}>
      {rows}
    </ReactionSheet>
  ) : (
    <Sheet isVisible={isVisible} onDismiss={handleDismiss}>
      {rows}
    </Sheet>
  );
};

export default MessageSheet;
