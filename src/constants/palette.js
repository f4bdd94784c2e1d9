export const BRAND_COLORS = {
  navy: '#14203A',
  apricot: '#FF9C6B',
  apricotDark: '#E85D30',
  cream: '#FFF4E8',
  creamDark: '#F6E3CE',
  white: '#FFFFFF',
  black: '#000000',
  violet: '#4630D9',
  welcomeGradient: ['#24347A', '#111C38', '#0C1527'],
};

const SHARED_COLORS = {
  primaryFixed: BRAND_COLORS.apricot,
  onPrimaryFixed: BRAND_COLORS.navy,
  gameBackground: BRAND_COLORS.violet,
  gameBackgroundEnd: '#27178F',
  gameSurface: '#1C1170',
  onGame: BRAND_COLORS.white,
  onGameVariant: '#DAD5FF',
  gameAccent: '#FFCB47',
  gameSuccess: '#4FDBB8',
  gameSuccessOnWhite: '#0A6F57',
  gameDanger: '#FF8A80',
  gameDangerOnWhite: '#B81F3C',
  // Translucent, to lighten or darken any team colour.
  gameHighlight: 'rgba(255,255,255,0.55)',
  gameShade: 'rgba(60,16,0,0.2)',
};

/** Role: [light, dark]. */
const THEMED_COLORS = {
  background: ['#FBF7F1', '#0C1527'],
  surface: ['#FFFFFF', '#16223B'],
  surfaceVariant: ['#F1EAE0', '#21304F'],
  skeletonHighlight: ['#F9F5EE', '#2F4370'],
  onBackground: ['#14203A', '#F7F3EC'],
  onSurface: ['#14203A', '#F7F3EC'],
  onSurfaceVariant: ['#566078', '#A6B3CB'],
  outline: ['#80869A', '#7182A3'],
  outlineVariant: ['#E8E0D4', '#263656'],
  primary: ['#B23E14', '#FFA97E'],
  onPrimary: ['#FFFFFF', '#14203A'],
  flap: ['#EDD3B6', BRAND_COLORS.cream],
  primaryFixedFlap: [BRAND_COLORS.apricotDark, BRAND_COLORS.cream],
  primaryContainer: ['#FFE3D2', '#4B2C2A'],
  onPrimaryContainer: ['#7E2A0A', '#FFD3BC'],
  secondary: ['#2F4FA8', '#A9C0FF'],
  onSecondary: ['#FFFFFF', '#14203A'],
  secondaryContainer: ['#E1E8FC', '#24386B'],
  onSecondaryContainer: ['#1F3678', '#D8E2FF'],
  tertiary: ['#0A6F57', '#5BDDB9'],
  onTertiary: ['#FFFFFF', '#14203A'],
  tertiaryContainer: ['#D2F3E7', '#10423F'],
  onTertiaryContainer: ['#075441', '#9CF0D7'],
  error: ['#B81F3C', '#FF94A0'],
  onError: ['#FFFFFF', '#14203A'],
  errorContainer: ['#FFE2E4', '#4A1D31'],
  onErrorContainer: ['#821228', '#FFD6DB'],
  warning: ['#7D5400', '#FFD166'],
  warningContainer: ['#FFEDBF', '#453817'],
  inverseSurface: ['#14203A', '#F7F3EC'],
  inverseOnSurface: ['#F7F3EC', '#14203A'],
  inversePrimary: ['#FFA97E', '#B23E14'],
  backdrop: ['rgba(12,21,39,0.64)', 'rgba(4,8,18,0.68)'],
};

/** Hue: [base, light container, dark container, text on the light container]. */
const HUE_COLORS = {
  red: ['#FF8A80', '#FFDDD9', '#55242F', '#9C251F'],
  yellow: ['#FFCB47', '#FFECB8', '#4A3B14', '#704C00'],
  lime: ['#B7E35B', '#E4F4C0', '#2F451D', '#42600A'],
  teal: ['#4FDBB8', '#CBF2E6', '#0F4643', '#07604B'],
  blue: ['#63BCFF', '#D4EAFF', '#143E68', '#0D5590'],
  indigo: ['#A3ACFF', '#E0E3FF', '#2C327A', '#3A40AE'],
  purple: ['#D3A0FF', '#EFDFFF', '#452A70', '#6B2DA6'],
  pink: ['#FF96CB', '#FFDDEE', '#572449', '#98205E'],
};

export const TEAM_HUES = Object.keys(HUE_COLORS);

const mapValues = (object, transform) =>
  Object.fromEntries(
    Object.entries(object).map(([name, value]) => [name, transform(value)]),
  );

export const buildColors = isDark => ({
  ...SHARED_COLORS,
  ...mapValues(THEMED_COLORS, ([light, dark]) => (isDark ? dark : light)),
});

export const buildTeamColors = isDark =>
  mapValues(
    HUE_COLORS,
    ([base, lightContainer, darkContainer, onLightContainer]) => ({
      base,
      container: isDark ? darkContainer : lightContainer,
      onContainer: isDark ? base : onLightContainer,
    }),
  );
