import {useIsFocused} from '@react-navigation/native';
import {ScrollView, StatusBar, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GUTTER, SPACING} from '../constants/theme';

const ALL_EDGES = ['top', 'bottom'];

/**
 * The frame of every screen: safe areas, status bar, and a `footer` that stays above the keyboard.
 * A tab passes `edges={['top']}`. With `isScrollable`, children scroll inside the gutter.
 */
const Screen = ({
  header,
  footer,
  background,
  edges = ALL_EDGES,
  isScrollable = false,
  refreshControl,
  statusBarStyle,
  contentStyle,
  children,
}) => {
  const {colors, dark} = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const getInset = edge => (edges.includes(edge) ? insets[edge] : 0);
  const safeArea = {
    paddingTop: getInset('top'),
    paddingBottom: getInset('bottom'),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View
      style={[
        styles.fill,
        styles.clipped,
        {backgroundColor: colors.background},
      ]}>
      {isFocused && (
        <StatusBar
          barStyle={statusBarStyle ?? (dark ? 'light-content' : 'dark-content')}
        />
      )}
      {background}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={isFocused}
        keyboardVerticalOffset={-getInset('bottom')}
        style={styles.fill}>
        <View style={[styles.fill, safeArea]}>
          {header}
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              style={styles.fill}
              contentContainerStyle={[styles.scrollContent, contentStyle]}>
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.fill, contentStyle]}>{children}</View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  clipped: {overflow: 'hidden'},
  scrollContent: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACING.lg,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
  },
});

export default Screen;
