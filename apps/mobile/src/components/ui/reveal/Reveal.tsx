import { createContext, useContext, useEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

import type { RevealController, RevealTarget } from './revealController';

/** Null where nothing scrolls with the page: in its footer, and in a sheet. */
export const RevealContext = createContext<RevealController | null>(null);

/** Reveals the element when isActive becomes true, and again for each new value of trigger. */
export function useRevealTarget(
  elementRef: RevealTarget['elementRef'],
  kind: RevealTarget['kind'],
  isActive: boolean,
  trigger?: unknown
) {
  const controller = useContext(RevealContext);

  useEffect(() => {
    if (!controller || !isActive) return;
    const target = { elementRef, kind };
    controller.revealTarget(target);
    return () => controller.releaseTarget(target);
  }, [controller, elementRef, kind, isActive, trigger]);
}

interface RevealProps extends ViewProps {
  /** While false, the children are left where they are. */
  isActive?: boolean;
  /** Each new value reveals the children again. */
  trigger?: unknown;
}

/** Scrolls the page to show its children when they appear: whole, or from their start if too tall. */
export function Reveal({ isActive = true, trigger, ...viewProps }: RevealProps) {
  const viewRef = useRef<View>(null);
  useRevealTarget(viewRef, 'content', isActive, trigger);
  return <View ref={viewRef} collapsable={false} {...viewProps} />;
}
