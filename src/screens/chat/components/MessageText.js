import {StyleSheet} from 'react-native';
import LinkedText from '../../../components/LinkedText';
import Text from '../../../components/Text';
import {isEmojiOnly} from '../../../domain/chat/messages';

/** `hasPlainLinks` is for a reported conversation, whose links may be harmful. */
const MessageText = ({body, color, hasPlainLinks, onLongPress}) => {
  const style = [styles.text, isEmojiOnly(body) && styles.largeEmoji];
  return hasPlainLinks ? (
    <Text color={color} style={style}>
      {body}
    </Text>
  ) : (
    <LinkedText
      color={color}
      linkColor={color}
      role="none"
      onLongPress={onLongPress}
      suppressHighlighting
      style={style}>
      {body}
    </LinkedText>
  );
};

const styles = StyleSheet.create({
  text: {maxWidth: '100%'},
  largeEmoji: {fontSize: 34, lineHeight: 44},
});

export default MessageText;
