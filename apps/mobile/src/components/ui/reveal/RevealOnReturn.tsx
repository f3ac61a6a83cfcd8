import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';

import { Reveal } from './Reveal';

/** Reveals its children once, as soon as the screen is focused, for a change made on another screen. */
export function RevealOnReturn({ isActive, children }: { isActive: boolean; children: ReactNode }) {
  const [isRevealed, setIsRevealed] = useState(false);
  useFocusEffect(useCallback(() => setIsRevealed(isActive), [isActive]));
  return <Reveal isActive={isRevealed}>{children}</Reveal>;
}
