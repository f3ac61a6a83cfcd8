import { useEffect } from 'react';
import { useStore } from 'zustand';

import { presentToast, useAppStateListener, useIsScreenVisible } from '@/hooks';

import type { EditorStore } from './editorStore';

const AUTOSAVE_INTERVAL_MS = 5000;

/** Autosaves on a fixed interval, and whenever the screen is covered, unmounted or inactive. */
export function useAutosave(store: EditorStore): void {
  const autosaveDraft = useStore(store, (state) => state.autosaveDraft);
  const hasAutosaveFailed = useStore(store, (state) => state.hasAutosaveFailed);
  const isScreenVisible = useIsScreenVisible();

  useEffect(() => {
    const interval = setInterval(() => void autosaveDraft(), AUTOSAVE_INTERVAL_MS);
    return () => {
      clearInterval(interval);
      void autosaveDraft();
    };
  }, [autosaveDraft]);

  useEffect(() => {
    if (!isScreenVisible) void autosaveDraft();
  }, [autosaveDraft, isScreenVisible]);

  useAppStateListener((appState) => {
    if (appState !== 'active') void autosaveDraft();
  });

  useEffect(() => {
    if (hasAutosaveFailed && isScreenVisible) {
      presentToast('Your words could not be saved just now. They are still here. Please try Save.');
    }
  }, [hasAutosaveFailed, isScreenVisible]);
}
