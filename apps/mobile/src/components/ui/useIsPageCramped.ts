import { createContext, useContext } from 'react';

export const CrampedPageContext = createContext(false);

/**
 * True when a keyboard or landscape leaves the page only a few lines. A footer then keeps to one
 * row of controls. Call it in a component inside the page.
 */
export function useIsPageCramped(): boolean {
  return useContext(CrampedPageContext);
}
