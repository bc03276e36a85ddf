import type { TextStyle } from 'react-native';

const LIGHT_COLORS = {
  background: '#FAF7F1',
  surface: '#FFFFFF',
  surfaceMuted: '#EEE9DF',
  text: '#1F1B16',
  textSecondary: '#635C52',
  divider: '#E5DDCF',
  inputBorder: '#8C8477',
  accentText: '#856009',
  accentFill: '#D4A843',
  onAccent: '#1A1208',
  remembrance: '#565B63',
  success: '#276B36',
  danger: '#B3261E',
};

export type ColorName = keyof typeof LIGHT_COLORS;
type ThemeColors = Record<ColorName, string>;

const DARK_COLORS: ThemeColors = {
  background: '#0B0D11',
  surface: '#171920',
  surfaceMuted: '#262930',
  text: '#F5ECD7',
  textSecondary: '#B3AB9B',
  divider: '#2C2F36',
  inputBorder: '#6B6F7B',
  accentText: '#D4A843',
  accentFill: '#D4A843',
  onAccent: '#1A1208',
  remembrance: '#C9CED6',
  success: '#6CC580',
  danger: '#F2857B',
};

/** Colours for content drawn over pictures, equal in both schemes. */
export const OVERLAY_COLORS = {
  text: '#FFFFFF',
  scrim: '#07080B',
  control: 'rgba(11, 13, 17, 0.62)',
  frame: 'rgba(255, 255, 255, 0.22)',
  backdrop: 'rgba(7, 8, 11, 0.56)',
};

export type ColorScheme = 'light' | 'dark';

export interface Theme {
  scheme: ColorScheme;
  isRemembrance: boolean;
  colors: ThemeColors;
}

function createThemeVariants(scheme: ColorScheme, colors: ThemeColors) {
  const remembranceColors = {
    ...colors,
    accentText: colors.remembrance,
    accentFill: colors.remembrance,
    onAccent: colors.background,
  };
  return {
    standard: { scheme, isRemembrance: false, colors },
    remembrance: { scheme, isRemembrance: true, colors: remembranceColors },
  };
}

const THEMES = {
  light: createThemeVariants('light', LIGHT_COLORS),
  dark: createThemeVariants('dark', DARK_COLORS),
};

/** Returns one of four constant objects, so a theme can be used as a cache key. */
export function getTheme(scheme: ColorScheme, isRemembrance = false): Theme {
  return THEMES[scheme][isRemembrance ? 'remembrance' : 'standard'];
}

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export const RADIUS = { input: 12, button: 14, card: 20, sheet: 28, pill: 999 };
export const SCREEN_PADDING = SPACING.xl;
export const MIN_TOUCH_SIZE = 48;
export const FLOATING_SHADOW = '0 4px 16px rgba(20, 14, 4, 0.16)';

const REGULAR_FONT_FAMILY = 'Gelasio_400Regular';
const SEMIBOLD_FONT_FAMILY = 'Gelasio_600SemiBold';

export const TYPOGRAPHY = {
  display: { fontFamily: SEMIBOLD_FONT_FAMILY, fontSize: 44, lineHeight: 52 },
  screenTitle: { fontFamily: SEMIBOLD_FONT_FAMILY, fontSize: 32, lineHeight: 39 },
  heading: { fontFamily: SEMIBOLD_FONT_FAMILY, fontSize: 25, lineHeight: 31 },
  cardTitle: { fontFamily: SEMIBOLD_FONT_FAMILY, fontSize: 21, lineHeight: 26 },
  rowTitle: { fontFamily: SEMIBOLD_FONT_FAMILY, fontSize: 17, lineHeight: 22 },
  prose: { fontFamily: REGULAR_FONT_FAMILY, fontSize: 17, lineHeight: 29 },
  body: { fontSize: 15, lineHeight: 22 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  secondary: { fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  overline: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '700',
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
