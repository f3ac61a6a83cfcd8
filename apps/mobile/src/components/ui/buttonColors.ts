export const BUTTON_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryContainer', foreground: 'primaryText' },
  plain: { background: null, foreground: 'primaryText' },
  destructive: { background: 'errorContainer', foreground: 'errorText' },
} as const;

export type ButtonEmphasis = keyof typeof BUTTON_COLORS;
