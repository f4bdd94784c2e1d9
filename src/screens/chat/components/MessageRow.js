import {StyleSheet, View} from 'react-native';
import MemberAvatar from '../../../components/MemberAvatar';
import {GUTTER, SPACING} from '../../../constants/theme';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import MessageBubble from './MessageBubble';
import MessageReactions from './MessageReactions';

export const AUTHOR_AVATAR_SIZE = 28;

/** Positions a bubble with its avatar and reactions. `status` is defined for the user's own messages only. */
const MessageRow = ({
  reactions,
  isHighlighted = false,
  onToggleReaction,
  children,
  ...bubbleProps
}) => {
  const {message, status, showsAuthor, isFirstInGroup, isLastInGroup} =
    bubbleProps;
  const styles = useThemedStyles(createStyles);

  return (
    <View
      testID="message"
      style={[
        styles.row,
        isFirstInGroup && styles.firstRow,
        isHighlighted && styles.highlighted,
      ]}>
      <View style={[styles.line, status ? styles.ownLine : styles.otherLine]}>
        {showsAuthor && (
          <View style={styles.avatar}>
            {isLastInGroup && (
              <MemberAvatar
                userId={message.authorId}
                size={AUTHOR_AVATAR_SIZE}
              />
            )}
          </View>
        )}
        <MessageBubble {...bubbleProps} />
      </View>
      <View
        style={[
          status ? styles.ownFooter : styles.otherFooter,
          showsAuthor && styles.indented,
        ]}>
        {reactions.length > 0 && !message.isDeleted && (
          <MessageReactions reactions={reactions} onToggle={onToggleReaction} />
        )}
        {children}
      </View>
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    row: {paddingHorizontal: GUTTER, paddingVertical: 1.5},
    firstRow: {marginTop: 9},
    highlighted: {backgroundColor: colors.primaryContainer},
    line: {flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm},
    ownLine: {justifyContent: 'flex-end', paddingLeft: SPACING.xxl},
    otherLine: {paddingRight: SPACING.xl},
    avatar: {width: AUTHOR_AVATAR_SIZE},
    ownFooter: {alignItems: 'flex-end'},
    otherFooter: {alignItems: 'flex-start'},
    indented: {paddingLeft: AUTHOR_AVATAR_SIZE + SPACING.sm},
  });

export default MessageRow;
