import { useMemo } from 'react';

import { usePhraseChecker } from '@/store';

import { useDebouncedValue } from './useDebouncedValue';

const CHECK_DELAY_MS = 400;

/** Runs the phrase check in pauses between keystrokes, so that typing never waits for it. */
export function useSelfHarmCheck(text: string): boolean {
  const debouncedText = useDebouncedValue(text, CHECK_DELAY_MS);
  const checkPhrases = usePhraseChecker();
  return useMemo(() => checkPhrases(debouncedText), [checkPhrases, debouncedText]);
}
