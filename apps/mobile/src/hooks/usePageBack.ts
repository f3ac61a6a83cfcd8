import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useCloseScreen } from './useCloseScreen';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * While hasPreviousPage, the header's Back, the swipe and the system's Back all call onBack.
 * Returns a function that closes the screen regardless.
 */
export function usePageBack(hasPreviousPage: boolean, onBack: () => void): () => void {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const isClosing = useRef(false);

  usePreventRemove(hasPreviousPage, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type) && !isClosing.current) onBack();
    else navigation.dispatch(action);
  });

  return () => {
    if (isClosing.current) return;
    isClosing.current = true;
    closeScreen();
  };
}
