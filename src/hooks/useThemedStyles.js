import {useTheme} from 'react-native-paper';

const stylesByFactory = new WeakMap();

/** Returns `createStyles(theme)`, computed once per theme. */
export const useThemedStyles = createStyles => {
  const theme = useTheme();
  if (!stylesByFactory.has(createStyles)) {
    stylesByFactory.set(createStyles, {});
  }
  const stylesByScheme = stylesByFactory.get(createStyles);
  const scheme = theme.dark ? 'dark' : 'light';
  stylesByScheme[scheme] ??= createStyles(theme);
  return stylesByScheme[scheme];
};
