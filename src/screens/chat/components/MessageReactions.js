import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {RADII, SPACING} from '../../../constants/theme';
import {groupReactions} from '../../../domain/reactions';
import {useOrg} from '../../../hooks/useOrg';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import ReactionListSheet from './ReactionListSheet';

const MAX_SHOWN_EMOJI_COUNT = 3;

/** The pill under a bubble. It opens the list of who reacted. */
const MessageReactions = ({reactions, onToggle}) => {
  const {t} = useTranslation();
  const {userId} = useOrg();
  const styles = useThemedStyles(createStyles);
  const [isListOpen, setIsListOpen] = useState(false);
  const groups = groupReactions(reactions, userId);
  const emojiText = groups
    .slice(0, MAX_SHOWN_EMOJI_COUNT)
    .map(group => group.emoji)
    .join(' ');

  return (
    <>
      <Touchable
        aria-label={t('chat.reactions.label', {
          emoji: emojiText,
          count: reactions.length,
        })}
        hitSlop={SPACING.sm}
        onPress={() => setIsListOpen(true)}
        style={[
          styles.pill,
          groups.some(group => group.isOwn) && styles.ownPill,
        ]}>
        <Text variant="labelMedium">
          {reactions.length > 1
            ? `${emojiText} ${reactions.length}`
            : emojiText}
        </Text>
      </Touchable>
      {isListOpen && (
        <ReactionListSheet
          reactions={reactions}
          onToggle={onToggle}
          onDismiss={() => setIsListOpen(false)}
        />
      )}
    </>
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
