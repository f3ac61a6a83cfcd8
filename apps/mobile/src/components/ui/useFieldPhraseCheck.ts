import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
  type Dispatch,
} from 'react';

import { useIsScreenVisible, useSelfHarmCheck } from '@/hooks';
import { usePhraseChecker, useTransientStore } from '@/store';

/** Adds to the page's count of fields that hold a phrase. */
export const FlaggedFieldContext = createContext<Dispatch<1 | -1>>(() => {});

/**
 * Shows the page's safety banner while value holds a phrase. The banner is retained for later
 * screens when a typed phrase leaves the field in any way but by her deleting it: it is refused,
 * the form clears it, or the field or its screen closes. Returns the handler for typed text.
 */
export function useFieldPhraseCheck(value: string): (typedText: string) => void {
  const countFlaggedField = useContext(FlaggedFieldContext);
  const updateTransientState = useTransientStore((state) => state.update);
  const isScreenVisible = useIsScreenVisible();
  const checkPhrases = usePhraseChecker();
  const isFlagged = useSelfHarmCheck(value);
  // Wrapped, so that repeating a refused paste is a new state.
  const [typed, setTyped] = useState({ text: '' });
  const hasLeftField = typed.text !== value;

  const retainBanner = useEffectEvent(() => {
    if (checkPhrases(typed.text)) updateTransientState({ isSafetyBannerVisible: true });
  });

  const handleClose = useEffectEvent(() => {
    if (!hasLeftField) retainBanner();
  });

  useEffect(() => {
    if (!isFlagged) return;
    countFlaggedField(1);
    return () => countFlaggedField(-1);
  }, [isFlagged, countFlaggedField]);

  useEffect(() => {
    if (hasLeftField) retainBanner();
  }, [hasLeftField, typed]);

  useEffect(() => (isScreenVisible ? () => handleClose() : undefined), [isScreenVisible]);

  return (text) => setTyped({ text });
}
