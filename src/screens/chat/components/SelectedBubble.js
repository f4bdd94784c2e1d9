import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {Portal, useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Text from '../../../components/Text';
import {FLOATING_SHADOW, RADII} from '../../../constants/theme';
import {formatMessageSummary} from '../../../i18n/chatFormatters';
import {BUBBLE_BODY_STYLE, getBubbleTone} from './MessageBubble';
import MessageFooter from './MessageFooter';

// The sheet's handle, emoji row and padding, and a gap above it.
const SHEET_CHROME_HEIGHT = 124;

/** Repeats the long-pressed bubble above the backdrop: at its `frame`, or higher if the sheet would cover it. */
const SelectedBubble = ({message, status, frame, actionsHeight}) => {
  const {container, onContainer} = useTheme().tones[getBubbleTone(status)];
  const sheetHeight =
    actionsHeight + SHEET_CHROME_HEIGHT + useSafeAreaInsets().bottom;
  const frameBottom = useWindowDimensions().height - frame.y - frame.height;
  const layout = {
    left: frame.x,
    width: Math.ceil(frame.width),
    bottom: Math.max(frameBottom, sheetHeight),
  };

  return (
    <Portal>
      <View
        aria-hidden
        style={[styles.bubble, layout, {backgroundColor: container}]}>
        <Text color={onContainer} numberOfLines={4} style={styles.text}>
          {formatMessageSummary(message.data)}
        </Text>
        <MessageFooter isRequired message={message} status={status} />
      </View>
    </Portal>
  );
};

const styles = StyleSheet.create({
  bubble: {
    ...FLOATING_SHADOW,
    ...BUBBLE_BODY_STYLE,
    position: 'absolute',
    borderRadius: RADII.card,
    pointerEvents: 'none',
  },
  text: {maxWidth: '100%'},
});

export default SelectedBubble;
