import {TextInput} from 'react-native';
import {useTheme} from 'react-native-paper';

/** The borderless multiline input of a post, a comment or a message. */
const BodyInput = ({style, ...props}) => {
  const {colors, dark} = useTheme();
  return (
    <TextInput
      multiline
      cursorColor={colors.primary}
      keyboardAppearance={dark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.onSurfaceVariant}
      selectionColor={colors.primaryFixed}
      style={[{color: colors.onSurface}, style]}
      {...props}
    />
  );
};

export default BodyInput;
