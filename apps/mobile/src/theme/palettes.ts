import type { LessonId } from '@linden/shared';

export type TintName = 'teal' | 'sky' | 'amber' | 'rose' | 'violet' | 'peach';

interface Tint {
  /** Behind text. */
  background: string;
  /** Icon tiles, borders and progress tracks. */
  muted: string;
  /** Text and icons. */
  foreground: string;
}

export const LESSON_TINTS: Record<LessonId, TintName> = {
  L1: 'teal',
  L2: 'sky',
  L3: 'amber',
  L4: 'rose',
  L5: 'violet',
};

const lightColors = {
  page: '#F8FAFC',
  card: '#FFFFFF',
  field: '#F8FAFC',
  divider: '#E2E8F0',
  outline: '#64748B',
  backdrop: 'rgba(15, 23, 42, 0.55)',
  text: '#0F172A',
  textMuted: '#404E63',
  primary: '#0F766E',
  onPrimary: '#FFFFFF',
  primaryText: '#0F5751',
  primaryContainer: '#D2F5EC',
  errorText: '#8F1A1A',
  errorContainer: '#FEE2E2',
  heroStart: '#11615B',
  heroEnd: '#0B3B3A',
  onHero: '#FFFFFF',
};

export type ColorRole = keyof typeof lightColors;

export interface Palette {
  isDark: boolean;
  isNight: boolean;
  colors: Record<ColorRole, string>;
  tints: Record<TintName, Tint>;
}

const light: Palette = {
  isDark: false,
  isNight: false,
  colors: lightColors,
  tints: {
    teal: { background: '#E9FBF6', muted: '#BFF0E4', foreground: '#115E59' },
    sky: { background: '#EDF6FE', muted: '#C9E5FA', foreground: '#0C4A6E' },
    amber: { background: '#FFF8E3', muted: '#FBE7AE', foreground: '#78350F' },
    rose: { background: '#FFF1F3', muted: '#FBD5DC', foreground: '#881337' },
    violet: { background: '#F4F2FF', muted: '#DED8FC', foreground: '#4C1D95' },
    peach: { background: '#FFF3E6', muted: '#FDDDBA', foreground: '#7C2D12' },
  },
};

const dark: Palette = {
  isDark: true,
  isNight: false,
  colors: {
    page: '#0F172A',
    card: '#1E293B',
    field: '#162033',
    divider: '#334155',
    outline: '#8494AB',
    backdrop: 'rgba(2, 6, 23, 0.75)',
    text: '#F1F5F9',
    textMuted: '#C3CEDC',
    primary: '#2DD4BF',
    onPrimary: '#042624',
    primaryText: '#7DEFDC',
    primaryContainer: '#123F40',
    errorText: '#FDBDBD',
    errorContainer: '#42202A',
    heroStart: '#125954',
    heroEnd: '#0E3338',
    onHero: '#FFFFFF',
  },
  tints: {
    teal: { background: '#122F36', muted: '#17494A', foreground: '#99F6E4' },
    sky: { background: '#142B45', muted: '#1B4164', foreground: '#BAE6FD' },
    amber: { background: '#2D2A26', muted: '#4D4128', foreground: '#FDE68A' },
    rose: { background: '#322237', muted: '#532F47', foreground: '#FECDD3' },
    violet: { background: '#24244B', muted: '#39356E', foreground: '#DDD6FE' },
    peach: { background: '#32272B', muted: '#553A30', foreground: '#FED7AA' },
  },
};

/** Near-black, with warm and dim text. Each tint keeps a trace of its hue. */
const night: Palette = {
  isDark: true,
  isNight: true,
  colors: {
    page: '#04060B',
    card: '#0F131B',
    field: '#090C13',
    divider: '#1C2230',
    outline: '#6F6C66',
    backdrop: 'rgba(0, 0, 0, 0.8)',
    text: '#CFC6B6',
    textMuted: '#B0A99B',
    primary: '#A88B58',
    onPrimary: '#04060B',
    primaryText: '#CDB07E',
    primaryContainer: '#211C13',
    errorText: '#DDA493',
    errorContainer: '#291614',
    heroStart: '#2B2418',
    heroEnd: '#12100C',
    onHero: '#CFC6B6',
  },
  tints: {
    teal: { background: '#0B1515', muted: '#172B29', foreground: '#98BAAC' },
    sky: { background: '#0C131C', muted: '#192736', foreground: '#A0B3C4' },
    amber: { background: '#15120C', muted: '#2B2418', foreground: '#CDB07E' },
    rose: { background: '#170F13', muted: '#301E25', foreground: '#C9A5A6' },
    violet: { background: '#11101C', muted: '#242137', foreground: '#B1A9C6' },
    peach: { background: '#1A120D', muted: '#38251A', foreground: '#D6A982' },
  },
};

export const palettes = { light, dark, night };

export type PaletteName = keyof typeof palettes;
