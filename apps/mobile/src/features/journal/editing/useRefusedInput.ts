import { extendRefusedText } from '@linden/shared';
import { useState } from 'react';

export interface Refusal {
  /** The field's text as it would be with all of the refused input. */
  text: string;
  /** True while only single characters of one word have been refused. */
  isMidWord: boolean;
}

/** Collects input that exceeds the length limit. */
export function useRefusedInput() {
  const [refusal, setRefusal] = useState<Refusal | null>(null);

  function refuseInput(acceptedText: string, nextText: string) {
    setRefusal((previous) => {
      const previousText = previous?.text ?? acceptedText;
      const text = extendRefusedText(acceptedText, previousText, nextText);
      const addsOneCharacter =
        text.startsWith(previousText) && /^\S$/u.test(text.slice(previousText.length));
      return { text, isMidWord: addsOneCharacter && (previous?.isMidWord ?? true) };
    });
  }

  return { refusal, refuseInput, clearRefusal: () => setRefusal(null) };
}
