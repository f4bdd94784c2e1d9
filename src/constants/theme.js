import {DarkTheme, DefaultTheme} from '@react-navigation/native';
// Paper's Babel plugin has no mapping for MD3DarkTheme, so importing it would bundle every component.
import {DefaultTheme as PaperTheme} from 'react-native-paper';
import {buildColors, buildTeamColors} from './palette';

export {BRAND_COLORS, TEAM_HUES} from './palette';

export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};
export const GUTTER = SPACING.lg;
export const RADII = {checkbox: 8, control: 12, card: 18, hero: 24, pill: 999};
export const MIN_TOUCH_SIZE = 44;
export const FLOATING_SHADOW = {boxShadow: '0 8px 20px rgba(4,8,18,0.22)'};

// Each weight is its own family, named after its file, so no style sets `fontWeight`.
export const FONT_FAMILIES = {
  medium: 'PlusJakartaSans-Medium',
  bold: 'PlusJakartaSans-Bold',
  extraBold: 'PlusJakartaSans-ExtraBold',
};

const defineFont = weight => ({
  fontFamily: FONT_FAMILIES[weight],
  fontWeight: 'normal',
});

const defineVariant = (fontSize, lineHeight, weight, letterSpacing) => ({
  ...defineFont(weight),
  fontSize,
  lineHeight,
  letterSpacing,
});

export const TYPOGRAPHY = {
  displayLarge: defineVariant(56, 60, 'extraBold', -0.5),
  displayMedium: defineVariant(46, 50, 'extraBold', -0.3),
  displaySmall: defineVariant(38, 42, 'extraBold', -0.2),
  headlineLarge: defineVariant(30, 36, 'extraBold', 0),
  headlineMedium: defineVariant(27, 33, 'extraBold', 0),
  headlineSmall: defineVariant(24, 30, 'extraBold', 0),
  titleLarge: defineVariant(20, 26, 'extraBold', 0),
  titleMedium: defineVariant(17, 22, 'bold', 0.1),
  titleSmall: defineVariant(15, 20, 'bold', 0.15),
  bodyLarge: defineVariant(17, 25, 'medium', 0.1),
  bodyMedium: defineVariant(15, 22, 'medium', 0.15),
  bodySmall: defineVariant(13, 18, 'medium', 0.2),
  labelLarge: defineVariant(16, 20, 'bold', 0.1),
  labelMedium: defineVariant(13, 18, 'bold', 0.2),
  labelSmall: defineVariant(11, 14, 'bold', 0.2),
};

const buildTheme = navigationTheme => {
  const {dark} = navigationTheme;
  const colors = {...PaperTheme.colors, ...buildColors(dark)};
  const teamColors = buildTeamColors(dark);
  const defineTone = (container, onContainer) => ({
    container: colors[container],
    onContainer: colors[onContainer],
  });

  return {
    ...PaperTheme,
    dark,
    colors,
    teamColors,
    fonts: {...TYPOGRAPHY, default: defineFont('medium')},
    /** Background and foreground pairs, selected by a component's `tone` prop. */
    tones: {
      ...teamColors,
      brand: defineTone('primaryFixed', 'onPrimaryFixed'),
      primary: defineTone('primaryContainer', 'primary'),
      info: defineTone('secondaryContainer', 'onSecondaryContainer'),
      success: defineTone('tertiaryContainer', 'onTertiaryContainer'),
      warning: defineTone('warningContainer', 'warning'),
      error: defineTone('errorContainer', 'onErrorContainer'),
      neutral: defineTone('surfaceVariant', 'onSurface'),
      inverse: defineTone('inverseSurface', 'inverseOnSurface'),
      // For labels over photos and covers; the same in both themes.
      overlay: defineTone('onPrimaryFixed', 'onGame'),
    },
    navigation: {
      ...navigationTheme,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.onSurface,
        border: colors.outlineVariant,
        notification: colors.primaryFixed,
      },
      fonts: {
        regular: defineFont('medium'),
        medium: defineFont('medium'),
        bold: defineFont('bold'),
        heavy: defineFont('extraBold'),
      },
    },
  };
};

export const LIGHT_THEME = buildTheme(DefaultTheme);
export const DARK_THEME = buildTheme(DarkTheme);
