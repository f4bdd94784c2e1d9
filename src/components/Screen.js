import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {StatusBar, StyleSheet, View, useWindowDimensions} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GUTTER, SPACING} from '../constants/theme';
import FormScrollView from './FormScrollView';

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
  const {height: windowHeight} = useWindowDimensions();
  const [footerHeight, setFooterHeight] = useState(0);
  const getInset = edge => (edges.includes(edge) ? insets[edge] : 0);
  const safeArea = {
    paddingTop: getInset('top'),
    paddingBottom: getInset('bottom'),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  // The padding is the keyboard's height plus this offset, so the keyboard covers the bottom inset. A covered
  // screen gets no padding this way, whereas `enabled={false}` would keep its last value.
  const keyboardOffset = isFocused ? -getInset('bottom') : -windowHeight;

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
        keyboardVerticalOffset={keyboardOffset}
        style={styles.fill}>
        <View style={[styles.fill, safeArea]}>
          {header}
          {isScrollable ? (
            <FormScrollView
              footerHeight={footer ? footerHeight : 0}
              refreshControl={refreshControl}
              contentContainerStyle={[styles.scrollContent, contentStyle]}>
              {children}
            </FormScrollView>
          ) : (
            <View style={[styles.fill, contentStyle]}>{children}</View>
          )}
          {footer && (
            <View
              onLayout={event =>
                setFooterHeight(event.nativeEvent.layout.height)
              }
              style={styles.footer}>
              {footer}
            </View>
          )}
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
