import { createContext, useContext } from 'react';

/**
 * - full: normal use.
 * - restricted: shown while locked or without a database. Private records must not be shown or edited.
 * - hidden: mounted behind the lock screen, to keep unsaved state.
 */
type AccessMode = 'full' | 'restricted' | 'hidden';

export const AccessModeContext = createContext<AccessMode>('full');

export function useAccessMode(): AccessMode {
  return useContext(AccessModeContext);
}
