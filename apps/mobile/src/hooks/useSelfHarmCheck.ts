import { mentionsSelfHarm } from '@linden/shared';
import { useMemo } from 'react';

import { useDebouncedValue } from './useDebouncedValue';

const CHECK_DELAY_MS = 400;

/** Runs the phrase check in pauses between keystrokes, so that typing never waits for it. */
export function useSelfHarmCheck(text: string): boolean {
  const debouncedText = useDebouncedValue(text, CHECK_DELAY_MS);
  return useMemo(() => debouncedText !== '' && mentionsSelfHarm(debouncedText), [debouncedText]);
}
