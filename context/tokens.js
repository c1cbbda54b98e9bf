/** The design tokens: every color, size and duration that the screens use. */

export const PALETTES = {
  light: {
    isDark: false,
    paper: '#FFFDFA',
    panel: '#F3F1ED',
    raised: '#FFFDFA',
    line: '#E4E1DB',
    track: '#D6D2CA',
    thumb: '#FFFFFF',
    ink: '#201C1A',
    softInk: '#6B655F',
    accent: '#1F62C4',
    onAccent: '#FFFFFF',
    highlight: '#CEDBEF',
    holiday: '#AD4A45',
    danger: '#AD4A45',
    onSolid: '#FFFFFF',
    scrim: 'rgba(0, 0, 0, 0.45)',
    tintOpacity: 0.26,
  },
  dark: {
    isDark: true,
    paper: '#131313',
    panel: '#1F1F1F',
    raised: '#383838',
    line: '#2E2E2E',
    track: '#444444',
    thumb: '#FFFFFF',
    ink: '#ECE6E1',
    softInk: '#A29C96',
    accent: '#6AAEFA',
    onAccent: '#0B1B2E',
    highlight: '#2B4666',
    holiday: '#E08F88',
    danger: '#E08F88',
    onSolid: '#FFFFFF',
    scrim: 'rgba(0, 0, 0, 0.6)',
    tintOpacity: 0.42,
  },
};

export const SPACE = {
  xxs: 2,
  xs: 4,
  inline: 6,
  sm: 8,
  md: 12,
  card: 14,
  gutter: 16,
  lg: 24,
  xl: 32,
};

export const RADIUS = { bar: 4, chip: 8, card: 10, sheet: 20, round: 999 };

export const SIZE = {
  hairline: 1,
  ring: 2,
  dot: 10,
  markerIcon: 14,
  smallIcon: 16,
  icon: 20,
  largeIcon: 24,
  chip: 38,
  touchTarget: 44,
  row: 50,
  header: 52,
  floatingButton: 56,
  thumbnail: 83,
  maxContentWidth: 650,
};

export const TYPE = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  header: { fontSize: 19, lineHeight: 24, fontWeight: '700' },
  section: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  action: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  value: { fontSize: 15, lineHeight: 20 },
  control: { fontSize: 14, lineHeight: 18, fontWeight: '500' },
  secondary: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  overline: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  bar: { fontSize: 10.5, lineHeight: 15, fontWeight: '500' },
  wideBar: { fontSize: 13, lineHeight: 21, fontWeight: '500' },
};

/** Upper bounds on the system font scale, for text whose container has a computed size. */
export const MAX_FONT_SCALE = { compact: 1.3, grid: 1.6, list: 2 };

export const SHADOW = {
  raised: '0 1px 2px rgba(0, 0, 0, 0.12)',
  floating: '0 3px 10px rgba(0, 0, 0, 0.25)',
};

export const OPACITY = { pressed: 0.6, disabled: 0.4 };

export const DURATION_MS = { toggle: 150, sheetIn: 300, sheetOut: 180, pageSettle: 240 };

/** Centers a list, form or sheet on wide screens. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: SIZE.maxContentWidth,
  alignSelf: 'center',
};
