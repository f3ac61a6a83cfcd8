import { useIsFocused } from '@react-navigation/native';

import { useAccessMode } from './useAccessMode';

/** False while another screen or the lock screen covers this one. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const accessMode = useAccessMode();
  return isFocused && accessMode !== 'hidden';
}
