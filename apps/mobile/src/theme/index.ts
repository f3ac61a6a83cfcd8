export { createStyleHook } from './createStyleHook';
export { LESSON_TINTS, type ColorName, type TintName } from './palettes';
export { ThemeScope, useAppTheme } from './ThemeContext';
export { radii, shadows, sizes, spacing, textVariants, type TextVariant } from './tokens';
