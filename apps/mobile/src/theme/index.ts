export { createStyleHook } from './createStyleHook';
export { LESSON_TINTS, type ColorRole, type TintName } from './palettes';
export { ThemeScope, useAppTheme } from './ThemeContext';
export { radii, boxShadows, layoutMetrics, gaps, textVariants, type TextVariant } from './tokens';
export { NightScreenContext, useNightPalette } from './useNightPalette';
