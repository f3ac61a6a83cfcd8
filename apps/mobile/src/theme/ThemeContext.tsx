import { createContext, useContext, useMemo, type ReactNode } from 'react';

import { palettes, type Palette, type PaletteName } from './palettes';

export interface Theme extends Palette {
  textScale: number;
  reduceMotion: boolean;
}

const ThemeContext = createContext<Theme>({ ...palettes.light, textScale: 1, reduceMotion: false });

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
  const theme = useMemo(
    () => ({
      ...palettes[paletteName],
      textScale: textScale ?? parentTheme.textScale,
      reduceMotion: reduceMotion ?? parentTheme.reduceMotion,
    }),
    [paletteName, textScale, reduceMotion, parentTheme]
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
