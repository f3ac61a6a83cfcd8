import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { palettes, type Palette, type PaletteName } from './palettes';

const LARGE_TEXT_SCALE = 1.35;

export interface Theme extends Palette {
  textScale: number;
  /** True when the app and system scales together call for single-column layouts. */
  isLargeText: boolean;
  reduceMotion: boolean;
}

const ThemeContext = createContext<Theme>({
  ...palettes.light,
  textScale: 1,
  isLargeText: false,
  reduceMotion: false,
});

export function useAppTheme(): Theme {
  return useContext(ThemeContext);
}

interface ThemeScopeProps {
  paletteName: PaletteName;
  textScale?: number;
  reduceMotion?: boolean;
  children: ReactNode;
}

/** Sets the theme of a subtree. Omitted props are inherited from the enclosing scope. */
export function ThemeScope({ paletteName, textScale, reduceMotion, children }: ThemeScopeProps) {
  const parentTheme = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const appScale = textScale ?? parentTheme.textScale;
  const theme = useMemo(
    () => ({
      ...palettes[paletteName],
      textScale: appScale,
      isLargeText: appScale * fontScale >= LARGE_TEXT_SCALE,
      reduceMotion: reduceMotion ?? parentTheme.reduceMotion,
    }),
    [paletteName, appScale, fontScale, reduceMotion, parentTheme]
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
