import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ListRow from '../../../components/ListRow';
import MemberAvatar from '../../../components/MemberAvatar';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import {useMemberNames} from '../../../hooks/useMembers';
import {useOrg} from '../../../hooks/useOrg';

/** Who reacted, the user first. With `onToggle(emoji)`, the user's row removes their reaction. */
const ReactionListSheet = ({reactions, onToggle, onDismiss}) => {
  const {t} = useTranslation();
  const {userId} = useOrg();
  const getMemberName = useMemberNames();
  const [isRemoving, setIsRemoving] = useState(false);
  const ownReaction = reactions.find(({authorId}) => authorId === userId);

  // Removing the last reaction unmounts this sheet, so it waits until the sheet has closed.
  const handleDismiss = () => {
    onDismiss();
    if (isRemoving && ownReaction) {
      onToggle?.(ownReaction.data.emoji);
    }
  };

  const renderRow = ({id, authorId, data}, rowProps) => (
    <ListRow
      key={id}
      leading={<MemberAvatar userId={authorId} />}
      title={getMemberName(authorId)}
      trailing={<Text variant="headlineSmall">{data.emoji}</Text>}
      hasChevron={false}
      style={styles.row}
      {...rowProps}
    />
  );

  return (
    <Sheet
      isVisible={!isRemoving}
      title={t('chat.reactions.title', {count: reactions.length})}
      onDismiss={handleDismiss}>
      <View>
        {ownReaction &&
          renderRow(ownReaction, {
            title: t('common.you'),
            subtitle: onToggle && t('chat.reactions.remove'),
            onPress: onToggle && (() => setIsRemoving(true)),
          })}
        {reactions
          .filter(reaction => reaction !== ownReaction)
          .map(reaction => renderRow(reaction))}
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({row: {paddingHorizontal: 0}});

export default ReactionListSheet;
