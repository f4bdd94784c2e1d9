import {ScrollView, StyleSheet, View, useWindowDimensions} from 'react-native';
import {GUTTER, SPACING} from '../constants/theme';
import {useIsShortScreen} from '../hooks/useIsShortScreen';
import Illustration from './Illustration';
import Text, {MAX_TITLE_FONT_SCALE} from './Text';

const MIN_ILLUSTRATION_HEIGHT = 84;
const MAX_ILLUSTRATION_HEIGHT = 240;
const COMPACT_TITLE_PROPS = {
  variant: 'titleLarge',
  maxFontSizeMultiplier: MAX_TITLE_FONT_SCALE,
};

/** An empty or error state. `children` are its buttons. Inside a list or a scrolling screen, pass `isInline`. */
const StateView = ({illustration, title, body, isInline = false, children}) => {
  const {height} = useWindowDimensions();
  const maxHeight = Math.min(MAX_ILLUSTRATION_HEIGHT, height * 0.27);
  const isShortScreen = useIsShortScreen();
  const minHeight = isShortScreen ? MIN_ILLUSTRATION_HEIGHT : maxHeight;
  const content = (
    <View style={styles.content}>
      <View style={[styles.artwork, {minHeight, maxHeight}]}>
        <Illustration name={illustration} style={StyleSheet.absoluteFill} />
      </View>
      <Text
        role="heading"
        variant="headlineSmall"
        {...(isShortScreen && COMPACT_TITLE_PROPS)}
        isCentered
        style={styles.title}>
        {title}
      </Text>
      {Boolean(body) && (
        <Text color="onSurfaceVariant" isCentered style={styles.body}>
          {body}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
  return isInline ? (
    content
  ) : (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContent}>
      {content}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scrollContent: {flexGrow: 1},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: GUTTER,
  },
  artwork: {flexGrow: 1, alignSelf: 'stretch'},
  title: {maxWidth: 300, marginTop: SPACING.sm},
  body: {maxWidth: 330},
  actions: {
    minWidth: 240,
    maxWidth: '100%',
    gap: SPACING.md,
    marginTop: SPACING.lg,
  },
});

export default StateView;
