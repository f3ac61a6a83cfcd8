import { createContext, useContext, useLayoutEffect, type Dispatch } from 'react';

/** Adds to the count of mounted night screens. */
export const NightScreenContext = createContext<Dispatch<1 | -1>>(() => {});

/**
 * Puts the whole app in the night palette, at any hour, while the calling screen is in the stack.
 * So every screen, dialog and toast that opens above it is as dim as it is.
 */
export function useNightPalette(isEnabled = true): void {
  const countNightScreen = useContext(NightScreenContext);

  // A layout effect, so that the screen is never drawn in the day's palette.
  useLayoutEffect(() => {
    if (!isEnabled) return;
    countNightScreen(1);
    return () => countNightScreen(-1);
  }, [isEnabled, countNightScreen]);
}
