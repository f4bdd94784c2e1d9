import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {RADII, SPACING} from '../../../constants/theme';
import {groupReactions} from '../../../domain/reactions';
import {useMemberNames} from '../../../hooks/useMembers';
import {useOrg} from '../../../hooks/useOrg';
import {useOverlays} from '../../../hooks/useOverlays';
import {useThemedStyles} from '../../../hooks/useThemedStyles';

const MAX_SHOWN_EMOJI_COUNT = 3;

/** The pill under a bubble. It opens the list of who reacted, where a row calls `onToggle(emoji)`, if given. */
const MessageReactions = ({reactions, onToggle}) => {
  const {t} = useTranslation();
  const {userId} = useOrg();
  const {showActionSheet} = useOverlays();
  const getMemberName = useMemberNames();
  const styles = useThemedStyles(createStyles);
  const groups = groupReactions(reactions, userId);
  const emojiText = groups
    .slice(0, MAX_SHOWN_EMOJI_COUNT)
    .map(group => group.emoji)
    .join(' ');

  const showReactionList = () =>
    showActionSheet({
      title: t('chat.reactions.title'),
      actions: groups.map(({emoji, count, isOwn}) => ({
        label: `${emoji}  ${count}`,
        subtitle: reactions
          .filter(reaction => reaction.data.emoji === emoji)
          .map(reaction => getMemberName(reaction.authorId))
          .join(', '),
        isSelected: isOwn,
        onPress: () => onToggle?.(emoji),
      })),
    });

  return (
    <Touchable
      aria-label={t('chat.reactions.label', {
        emoji: emojiText,
        count: reactions.length,
      })}
      hitSlop={SPACING.sm}
      onPress={showReactionList}
      style={[
        styles.pill,
        groups.some(group => group.isOwn) && styles.ownPill,
      ]}>
      <Text variant="labelMedium">
        {reactions.length > 1 ? `${emojiText} ${reactions.length}` : emojiText}
      </Text>
    </Touchable>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    pill: {
      marginTop: -7,
      marginHorizontal: 10,
      paddingHorizontal: SPACING.sm,
      paddingVertical: 3,
      borderWidth: 2,
      borderColor: colors.background,
      borderRadius: RADII.pill,
      backgroundColor: colors.surfaceVariant,
    },
    ownPill: {backgroundColor: colors.primaryContainer},
  });

export default MessageReactions;
