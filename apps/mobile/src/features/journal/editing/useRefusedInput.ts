import { extendRefusedText } from '@linden/shared';
import { useEffect, useState } from 'react';

import { presentToast } from '@/hooks';

const TYPING_PAUSE_MS = 1000;

/**
 * Collects input that exceeds the length limit. refusedText stays null while she is in the middle
 * of a word, because a dialog would take the keyboard away from its remaining letters.
 */
export function useRefusedInput() {
  const [refusal, setRefusal] = useState<{ text: string; isMidWord: boolean } | null>(null);

  useEffect(() => {
    if (!refusal?.isMidWord) return undefined;
    const timeout = setTimeout(() => setRefusal({ ...refusal, isMidWord: false }), TYPING_PAUSE_MS);
    return () => clearTimeout(timeout);
  }, [refusal]);

  function refuseInput(acceptedText: string, nextText: string) {
    const isMidWord =
      nextText.startsWith(acceptedText) && /^\S$/u.test(nextText.slice(acceptedText.length));
    if (isMidWord && !refusal) presentToast('This entry is full, so that was not added.');
    setRefusal((previous) => ({
      text: extendRefusedText(acceptedText, previous?.text ?? acceptedText, nextText),
      isMidWord: isMidWord && (previous?.isMidWord ?? true),
    }));
  }

  return {
    refusedText: refusal && !refusal.isMidWord ? refusal.text : null,
    refuseInput,
    clearRefusal: () => setRefusal(null),
  };
}
