import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {RADII, SPACING, TEAM_HUES} from '../../../constants/theme';
import {selectByHash} from '../../../domain/selectByHash';
import {useMember} from '../../../hooks/useMembers';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import {describeContentlessMessage} from '../../../i18n/chatFormatters';
import MessageFooter from './MessageFooter';
import MessagePhotos from './MessagePhotos';
import MessagePlaceholder from './MessagePlaceholder';
import MessageQuote from './MessageQuote';
import MessageText from './MessageText';

export const MAX_BUBBLE_WIDTH = 296;
const PHOTO_BUBBLE_WIDTH = 244;
const JOINED_RADIUS = 4;

/** The footer shares the text's line when both fit, and otherwise wraps below it. */
export const BUBBLE_BODY_STYLE = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'flex-end',
  columnGap: 10,
  paddingHorizontal: SPACING.md,
  paddingVertical: SPACING.sm,
};

export const getBubbleTone = status => {
  if (!status) {
    return 'neutral';
  }
  return status === 'failed' ? 'error' : 'brand';
};

const AuthorName = ({userId, style}) => {
  const {onContainer} = useTheme().teamColors[selectByHash(TEAM_HUES, userId)];
  return (
    <Text
      variant="labelMedium"
      color={onContainer}
      numberOfLines={1}
      style={style}>
      {useMember(userId).name}
    </Text>
  );
};

const getJoinedCorners = ({status, isFirstInGroup, isLastInGroup}) => {
  const side = status ? 'Right' : 'Left';
  return {
    [`borderTop${side}Radius`]: isFirstInGroup ? RADII.card : JOINED_RADIUS,
    [`borderBottom${side}Radius`]: isLastInGroup ? RADII.card : JOINED_RADIUS,
  };
};

/** `onLongPress` receives the bubble's frame in the window. `placeholder` overrides the props of `MessagePlaceholder`. */
const MessageBubble = ({
  message,
  status,
  quotedMessage,
  placeholder,
  showsAuthor,
  isFirstInGroup,
  isLastInGroup,
  isFooterRequired = false,
  isSelected = false,
  hasPlainLinks = false,
  onLongPress,
  onPressQuote,
}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const {container, onContainer} = useTheme().tones[getBubbleTone(status)];
  const bubbleRef = useRef(null);
  const {body = '', media = [], replyToId} = message.data ?? {};
  const hasAuthorName = showsAuthor && isFirstInGroup;
  const hasAttachment = media.length > 0 || replyToId !== undefined;

  const handleLongPress =
    onLongPress &&
    (() =>
      bubbleRef.current.measureInWindow((x, y, width, height) =>
        onLongPress({x, y, width, height}),
      ));

  return (
    <View
      ref={bubbleRef}
      style={[
        styles.bubble,
        media.length > 0 && styles.photoBubble,
        status === 'failed' && styles.failedBubble,
        isSelected && styles.replacedBubble,
        getJoinedCorners({status, isFirstInGroup, isLastInGroup}),
        message.data ? {backgroundColor: container} : styles.contentlessBubble,
      ]}>
      {hasAuthorName && (
        <AuthorName userId={message.authorId} style={styles.author} />
      )}
      {replyToId && (
        <Touchable
          feedback="opacity"
          onPress={() => quotedMessage && onPressQuote?.(replyToId)}
          onLongPress={handleLongPress}
          style={styles.quote}>
          <MessageQuote
            message={quotedMessage}
            isOnBrand={getBubbleTone(status) === 'brand'}
          />
        </Touchable>
      )}
      {media.length > 0 && (
        <MessagePhotos message={message} onLongPress={handleLongPress} />
      )}
      <Touchable
        role="article"
        feedback="opacity"
        accessibilityActions={
          onLongPress && [{name: 'longpress', label: t('chat.messageOptions')}]
        }
        onAccessibilityAction={handleLongPress}
        onPress={() => Keyboard.dismiss()}
        onLongPress={handleLongPress}
        style={[
          styles.body,
          hasAuthorName && !hasAttachment && styles.bodyUnderName,
        ]}>
        {body !== '' && (
          <MessageText
            body={body}
            color={onContainer}
            hasPlainLinks={hasPlainLinks}
            onLongPress={handleLongPress}
          />
        )}
        {!message.data && (
          <MessagePlaceholder
            {...describeContentlessMessage(message, Boolean(status))}
            {...placeholder}
          />
        )}
        <MessageFooter
          message={message}
          status={status}
          isRequired={isLastInGroup || isFooterRequired}
        />
      </Touchable>
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    bubble: {
      flexShrink: 1,
      maxWidth: MAX_BUBBLE_WIDTH,
      borderRadius: RADII.card,
    },
    photoBubble: {width: PHOTO_BUBBLE_WIDTH},
    failedBubble: {borderWidth: 1, borderColor: colors.error},
    contentlessBubble: {borderWidth: 1, borderColor: colors.outlineVariant},
    // `SelectedBubble` draws it above the sheet's backdrop.
    replacedBubble: {opacity: 0},
    author: {
      paddingHorizontal: SPACING.md,
      paddingTop: SPACING.sm,
      textAlign: 'left',
    },
    quote: {margin: 5, marginBottom: -3},
    body: BUBBLE_BODY_STYLE,
    bodyUnderName: {paddingTop: 0},
  });

export default MessageBubble;
