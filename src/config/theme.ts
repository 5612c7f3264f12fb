import type { TextStyle } from 'react-native';

const LIGHT_COLORS = {
  background: '#F4F5EF',
  surface: '#FFFFFF',
  surfaceMuted: '#E9ECE3',
  border: '#DCE0D5',
  inputBorder: '#87938A',
  scrim: '#06100AA6',
  text: '#13201A',
  textMuted: '#526058',
  primary: '#17603A',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DFF0E3',
  selection: '#0F3322',
  onSelection: '#FFFFFF',
  emphasisSurface: '#0F3322',
  emphasisControl: '#2C4B3C',
  onEmphasis: '#FFFFFF',
  onEmphasisMuted: '#B9CEC0',
  accent: '#C9F24D',
  onAccent: '#13201A',
  warning: '#7A4A00',
  warningContainer: '#FFF0CC',
  danger: '#B3261E',
  onDanger: '#FFFFFF',
  dangerContainer: '#FDE7E4',
  favorite: '#B07400',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
  background: '#0C1410',
  surface: '#16211B',
  surfaceMuted: '#202D26',
  border: '#2B3A31',
  inputBorder: '#87938A',
  scrim: '#000000B8',
  text: '#EEF3EC',
  textMuted: '#A3B2A8',
  primary: '#7FD79B',
  onPrimary: '#06210F',
  primaryContainer: '#173524',
  selection: '#CFE9D7',
  onSelection: '#06210F',
  emphasisSurface: '#12301F',
  emphasisControl: '#2E493A',
  onEmphasis: '#FFFFFF',
  onEmphasisMuted: '#B9CEC0',
  accent: '#C9F24D',
  onAccent: '#13201A',
  warning: '#FFCF70',
  warningContainer: '#3A2C0B',
  danger: '#FFB4AB',
  onDanger: '#44150F',
  dangerContainer: '#44150F',
  favorite: '#FFCF70',
};

interface ColorPair {
  foreground: string;
  background: string;
}

const LIGHT_FORMULATION_COLORS = {
  conditioner: { foreground: '#0B5C5A', background: '#D8F1F0' },
  dry: { foreground: '#6B4A1B', background: '#F0E6D6' },
  suspension: { foreground: '#1B4C94', background: '#DEEAFB' },
  emulsion: { foreground: '#5B3596', background: '#EBE3F8' },
  solution: { foreground: '#35600F', background: '#E3F2D5' },
  adjuvant: { foreground: '#3D4A52', background: '#E5E8EA' },
};

export type FormulationColorName = keyof typeof LIGHT_FORMULATION_COLORS;

const DARK_FORMULATION_COLORS = {
  conditioner: { foreground: '#8FDEDA', background: '#103836' },
  dry: { foreground: '#E8C792', background: '#3A2D18' },
  suspension: { foreground: '#A9C8F7', background: '#182D4D' },
  emulsion: { foreground: '#CFB8F5', background: '#2F2349' },
  solution: { foreground: '#B9E08F', background: '#263A14' },
  adjuvant: { foreground: '#C6D0D6', background: '#2B3439' },
};

export type Tone = 'neutral' | 'primary' | 'live' | 'warning' | 'danger';

function createTones(colors: Colors): Record<Tone, ColorPair> {
  return {
    neutral: { foreground: colors.textMuted, background: colors.surfaceMuted },
    primary: { foreground: colors.primary, background: colors.primaryContainer },
    live: { foreground: colors.onAccent, background: colors.accent },
    warning: { foreground: colors.warning, background: colors.warningContainer },
    danger: { foreground: colors.danger, background: colors.dangerContainer },
  };
}

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tones: Record<Tone, ColorPair>;
  formulationColors: Record<FormulationColorName, ColorPair>;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  tones: createTones(LIGHT_COLORS),
  formulationColors: LIGHT_FORMULATION_COLORS,
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  tones: createTones(DARK_COLORS),
  formulationColors: DARK_FORMULATION_COLORS,
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { badge: 8, input: 12, card: 16, pill: 999 } as const;
export const MIN_TOUCH_TARGET = 48;
export const MAIN_BUTTON_HEIGHT = 56;

export const FONTS = {
  regular: 'Barlow-Regular',
  medium: 'Barlow-Medium',
  semiBold: 'Barlow-SemiBold',
  condensed: 'BarlowSemiCondensed-Bold',
} as const;

const FIGURE_STYLE: TextStyle = { fontFamily: FONTS.condensed, fontVariant: ['tabular-nums'] };

export const TEXT_STYLES = {
  stopwatch: { ...FIGURE_STYLE, fontSize: 68, lineHeight: 78 },
  display: { ...FIGURE_STYLE, fontSize: 52, lineHeight: 60 },
  screenTitle: { fontFamily: FONTS.condensed, fontSize: 32, lineHeight: 40 },
  figure: { ...FIGURE_STYLE, fontSize: 26, lineHeight: 32 },
  amount: { ...FIGURE_STYLE, fontSize: 18, lineHeight: 24 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 16 },
  overline: {
    fontFamily: FONTS.semiBold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** These variants are already at least twice the body size, and must fit a 320 pt screen. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  stopwatch: 1,
  display: 1.2,
  screenTitle: 1.5,
};
