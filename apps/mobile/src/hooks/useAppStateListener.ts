import { useEffect, useLayoutEffect, useRef } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

export function useAppStateListener(listener: (appState: AppStateStatus) => void): void {
  // A ref, because inside memo React 19.2 never updates the closure of useEffectEvent.
  const listenerRef = useRef(listener);
  useLayoutEffect(() => {
    listenerRef.current = listener;
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      listenerRef.current(appState)
    );
    return () => subscription.remove();
  }, []);
}
