import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import ActionRow from '../../../components/ActionRow';
import ReactionSheet from '../../../components/ReactionSheet';
import Sheet from '../../../components/Sheet';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useAdapters} from '../../../hooks/useClient';
import {useCopyText} from '../../../hooks/useCopyText';
import {useOrg} from '../../../hooks/useOrg';
import {useOwnRecord} from '../../../hooks/useOwnRecord';
import {useRecord, useRecordSelector} from '../../../hooks/useRecords';
import {isMessageDeleted} from '../../../stores/chat/selectors';
import {useDeleteMessage} from '../hooks/useDeleteMessage';
import SelectedBubble from './SelectedBubble';

/** The reactions and actions of `selection`, from `useMessageSelection`. It closes when the message is deleted. */
const MessageSheet = ({selection, onReply, onEdit, onReport, onDismiss}) => {
  const {actionNames, status, frame} = selection;
  const {t} = useTranslation();
  const {chat} = useOrg();
  const {haptics} = useAdapters();
  const copyText = useCopyText();
  const deleteMessage = useDeleteMessage();
  // A relayed message is not a record until its commit.
  const message = useRecord(selection.message.id) ?? selection.message;
  const isDeleted = useRecordSelector(records =>
    isMessageDeleted(records, message),
  );
  const ownReaction = useOwnRecord('reaction', message.id);
  const [hasChosen, setHasChosen] = useState(false);
  const [actionsHeight, setActionsHeight] = useState(0);
  const chosenActionRef = useRef(null);
  const isVisible = !hasChosen && !isDeleted;

  const [toggleReaction] = useAsyncAction(async emoji => {
    if (isVisible) {
      setHasChosen(true);
      haptics.playFeedback('selection');
      await chat.toggleReaction(message, emoji);
    }
  });

  const chooseAction = onChoose => {
    if (isVisible) {
      setHasChosen(true);
      chosenActionRef.current = onChoose;
    }
  };

  // An action runs once the sheet has closed, because it may open the keyboard or another sheet.
  const handleDismiss = () => {
    onDismiss();
    chosenActionRef.current?.(message);
  };

  const actionsByName = {
    reply: {icon: 'reply-outline', label: t('chat.reply'), onChoose: onReply},
    copy: {
      icon: 'content-copy',
      label: t('chat.copyText'),
      onChoose: ({data}) => copyText(data.body),
    },
    edit: {icon: 'pencil-outline', label: t('common.edit'), onChoose: onEdit},
    delete: {
      icon: 'trash-can-outline',
      label: t('common.delete'),
      isDestructive: true,
      onChoose: deleteMessage,
    },
    report: {
      icon: 'flag-outline',
      label: t('reports.form.titles.conversation'),
      isDestructive: true,
      onChoose: onReport,
    },
  };

  const renderAction = name => {
    const {onChoose, ...rowProps} = actionsByName[name];
    return (
      <ActionRow
        key={name}
        {...rowProps}
        onPress={() => chooseAction(onChoose)}
      />
    );
  };

  const rows = (
    <View onLayout={event => setActionsHeight(event.nativeEvent.layout.height)}>
      {actionNames.map(renderAction)}
      {isVisible && actionsHeight > 0 && (
        <SelectedBubble
          message={message}
          status={status}
          frame={frame}
          actionsHeight={actionsHeight}
        />
      )}
    </View>
  );

  return actionNames.includes('reply') ? (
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
