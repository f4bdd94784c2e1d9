import {Text as NativeText, StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {TYPOGRAPHY} from '../constants/theme';
import {MAX_BODY_FONT_SCALE} from '../hooks/useBodyFontScale';

const MAX_HEADLINE_FONT_SCALE = 1.4;
/** Keeps a `titleLarge` larger than the body text below it. */
export const MAX_TITLE_FONT_SCALE = 1.7;

/** `color` is a theme role, such as `onSurfaceVariant`, or a colour from the theme. */
const Text = ({
  variant = 'bodyMedium',
  color = 'onSurface',
  isCentered = false,
  style,
  ...props
}) => {
  const {colors} = useTheme();
  const isHeadline =
    TYPOGRAPHY[variant].fontSize >= TYPOGRAPHY.titleLarge.fontSize;
  return (
    <NativeText
      // Unlike View, React Native's Text does not map aria-live.
      accessibilityLiveRegion={props['aria-live']}
      maxFontSizeMultiplier={
        isHeadline ? MAX_HEADLINE_FONT_SCALE : MAX_BODY_FONT_SCALE
      }
      style={[
        styles[variant],
        {color: colors[color] ?? color},
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  centered: {textAlign: 'center'},
});

export default Text;
