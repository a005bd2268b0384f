const LIGHT_COLORS = {
  background: '#F5F7FA',
  card: '#FFFFFF',
  border: '#E2E7ED',
  text: '#14181D',
  textSecondary: '#5B6673',
  muted: '#ECEFF3',
  raised: '#FFFFFF',
  outline: '#8793A1',
  scrim: 'rgba(16, 19, 23, 0.4)',
  switchThumb: '#FFFFFF',
  onAccent: '#FFFFFF',
  accent: '#0072B1',
  accentTint: '#E1F3FC',
  danger: '#C62F22',
  dangerTint: '#FDEBE9',
  warning: '#9A5B00',
  warningTint: '#FFF2DC',
  success: '#18794A',
  successTint: '#E2F6EA',
  violet: '#6B46C8',
  violetTint: '#F0EAFD',
  rose: '#B8326E',
  roseTint: '#FCE9F1',
  teal: '#0B7570',
  tealTint: '#DFF5F3',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

const DARK_COLORS: ThemeColors = {
  background: '#101317',
  card: '#1B2027',
  border: '#2B323C',
  text: '#F3F5F8',
  textSecondary: '#9EA9B6',
  muted: '#262C35',
  raised: '#3A424E',
  outline: '#6F7B89',
  scrim: 'rgba(0, 0, 0, 0.55)',
  switchThumb: '#FFFFFF',
  onAccent: '#04202E',
  accent: '#3CC0F5',
  accentTint: '#12303F',
  danger: '#FF8A7E',
  dangerTint: '#3D201E',
  warning: '#F5B94E',
  warningTint: '#392C13',
  success: '#52D38B',
  successTint: '#153324',
  violet: '#B79CFF',
  violetTint: '#2B2345',
  rose: '#FF8FBE',
  roseTint: '#3D1E2C',
  teal: '#4FD6CD',
  tealTint: '#12332F',
};

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };

/** A foreground color with the tint that it stays readable on. */
export const TONES = {
  neutral: { color: 'textSecondary', tint: 'muted' },
  accent: { color: 'accent', tint: 'accentTint' },
  danger: { color: 'danger', tint: 'dangerTint' },
  warning: { color: 'warning', tint: 'warningTint' },
  success: { color: 'success', tint: 'successTint' },
  violet: { color: 'violet', tint: 'violetTint' },
  rose: { color: 'rose', tint: 'roseTint' },
  teal: { color: 'teal', tint: 'tealTint' },
} as const satisfies Record<string, { color: ColorName; tint: ColorName }>;

export type Tone = keyof typeof TONES;

// Each weight is its own family, because Android ignores fontWeight on fonts loaded at run time.
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TYPOGRAPHY = {
  screenTitle: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.8,
  },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 21, lineHeight: 27, letterSpacing: -0.4 },
  section: { fontFamily: FONT_FAMILIES.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.3 },
  rowTitle: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 16,
    lineHeight: 21,
    letterSpacing: -0.2,
  },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  button: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 20 },
  control: { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, lineHeight: 18 },
  toast: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 18 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 18 },
  metadata: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.semibold, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: FONT_FAMILIES.semibold, fontSize: 11, lineHeight: 14 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const SPACING = { page: 20, card: 14, gap: 8 } as const;

export const RADII = { badge: 8, control: 12, card: 14, sheet: 24, round: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const ADD_BUTTON_SIZE = 58;

/** Bottom padding that lets the last row of a tab scroll clear of the add button. */
export const LIST_END_PADDING = ADD_BUTTON_SIZE + 2 * SPACING.page;

export const MAX_FONT_SCALE = 2;

/** For text in cells of a fixed width: month days, segments and tab labels. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

export const SHADOWS = {
  card: '0 1px 2px rgba(16, 19, 23, 0.05)',
  raised: '0 1px 4px rgba(16, 19, 23, 0.14)',
  floating: '0 8px 24px rgba(16, 19, 23, 0.16)',
} as const;
