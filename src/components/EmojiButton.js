import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE, RADII} from '../constants/theme';
import {useThemedStyles} from '../hooks/useThemedStyles';
import Text from './Text';
import Touchable from './Touchable';

const EmojiButton = ({emoji, isSelected, onSelect, style}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(emoji)}
      style={[styles.button, isSelected && styles.selected, style]}>
      <Text allowFontScaling={false} style={styles.emoji}>
        {emoji}
      </Text>
    </Touchable>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    button: {
      width: MIN_TOUCH_SIZE,
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
    },
    selected: {
      borderWidth: 2,
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
    emoji: {fontSize: 27, lineHeight: 34},
  });

export default EmojiButton;
