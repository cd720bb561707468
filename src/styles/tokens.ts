export const darkColors = {
  canvas: '#050608',
  surface: '#0B0E15',
  raised: '#131824',
  overlay: '#1B2233',
  text: '#F4F6FF',
  textSecondary: '#C5CADB',
  textMuted: '#9096AB',
  border: '#1F2433',
  borderStrong: '#2A3142',
  accent: '#A78BFA',
  accentTint: '#1A1625',
  onAccent: '#050608',
  positive: '#2FD575',
  positiveTint: '#102820',
  negative: '#FF5C7A',
  negativeTint: '#2C151D',
  warning: '#F6C94C',
  warningTint: '#2A210F',
  caution: '#FF9A4D',
  info: '#4CC3FF',
  infoTint: '#0E2230',
  series1: '#F7931A',
  series2: '#627EEA',
  series3: '#2DD4B0',
  series4: '#F472B6',
  switchThumb: '#FFFFFF',
  backdrop: '#000000A6',
  // Apple's and Google's brand rules set the colours of their sign-in buttons.
  appleButton: '#FFFFFF',
  onAppleButton: '#000000',
  googleButton: '#131314',
  googleButtonBorder: '#8E918F',
  onGoogleButton: '#E3E3E3',
};

export type ColorName = keyof typeof darkColors;
type Colors = Record<ColorName, string>;

export const lightColors: Colors = {
  canvas: '#F8FAFC',
  surface: '#FFFFFF',
  raised: '#EEF2F7',
  overlay: '#E2E8F0',
  text: '#0F172A',
  textSecondary: '#334155',
  textMuted: '#566479',
  border: '#E2E8F0',
  borderStrong: '#CBD5E1',
  accent: '#6D28D9',
  accentTint: '#EDE9FE',
  onAccent: '#FFFFFF',
  positive: '#166534',
  positiveTint: '#DCFCE7',
  negative: '#B91C1C',
  negativeTint: '#FEE2E2',
  warning: '#854D0E',
  warningTint: '#FEF3C7',
  caution: '#AE3F0A',
  info: '#0369A1',
  infoTint: '#E0F2FE',
  series1: '#D97706',
  series2: '#4F6BE0',
  series3: '#0D9488',
  series4: '#DB2777',
  switchThumb: '#FFFFFF',
  backdrop: '#0F172A80',
  appleButton: '#000000',
  onAppleButton: '#FFFFFF',
  googleButton: '#FFFFFF',
  googleButtonBorder: '#747775',
  onGoogleButton: '#1F1F1F',
};

export const googleLogoColors = {
  red: '#EA4335',
  blue: '#4285F4',
  yellow: '#FBBC05',
  green: '#34A853',
};

/** A text colour with the background on which it keeps a contrast of 4.5:1. */
export const tones = {
  neutral: { foreground: 'textSecondary', background: 'raised' },
  accent: { foreground: 'accent', background: 'accentTint' },
  positive: { foreground: 'positive', background: 'positiveTint' },
  negative: { foreground: 'negative', background: 'negativeTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  info: { foreground: 'info', background: 'infoTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const directionColors = {
  up: 'positive',
  down: 'negative',
  flat: 'textMuted',
} as const satisfies Record<string, ColorName>;

export const fontFamilies = {
  regular: 'PlusJakartaSans_400Regular',
  medium: 'PlusJakartaSans_500Medium',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  mono: 'JetBrainsMono_500Medium',
  monoBold: 'JetBrainsMono_700Bold',
} as const;

export type FontName = keyof typeof fontFamilies;

export const textSizes = {
  xs: { fontSize: 12, lineHeight: 17 },
  sm: { fontSize: 14, lineHeight: 20 },
  md: { fontSize: 16, lineHeight: 22 },
  lg: { fontSize: 18, lineHeight: 24 },
  xl: { fontSize: 24, lineHeight: 30 },
  xxl: { fontSize: 32, lineHeight: 40 },
} as const;

export type TextSize = keyof typeof textSizes;

export const spacing = {
  xxs: 4,
  xs: 8,
  sm: 12,
  md: 16,
  lg: 20,
  xl: 24,
  xxl: 32,
  gutter: 16,
} as const;

export type SpacingName = keyof typeof spacing;

export const radii = { tag: 6, card: 8, sheet: 16, pill: 999 } as const;

export const sizes = { touchTarget: 44, control: 48, header: 56 } as const;
