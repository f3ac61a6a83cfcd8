import { createContext, useContext, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Services } from '@/services/Services';

import { createPhraseChecker } from './phraseChecker';
import { createPlaybackStore, type PlaybackStore } from './playbackStore';
import { createRecordStore, type RecordState } from './recordStore';
import { createTransientStore, type TransientState } from './transientStore';

function createContextValue(services: Services) {
  return {
    services,
    recordStore: createRecordStore(services.repository),
    playbackStore: createPlaybackStore(services.audio),
    transientStore: createTransientStore(),
    // Here, so that Erase drops the text that it holds.
    checkPhrases: createPhraseChecker(),
  };
}

const StoreContext = createContext<ReturnType<typeof createContextValue> | null>(null);

export function StoreProvider({ services, children }: { services: Services; children: ReactNode }) {
  const [value] = useState(() => createContextValue(services));
  return <StoreContext value={value}>{children}</StoreContext>;
}

function useStoreContext() {
  const value = useContext(StoreContext);
  if (!value) throw new Error('StoreProvider is missing from the component tree.');
  return value;
}

export function useServices(): Services {
  return useStoreContext().services;
}

export function useRecordStore<Selected>(selector: (state: RecordState) => Selected): Selected {
  return useStore(useStoreContext().recordStore, selector);
}

export function usePlaybackStore(): PlaybackStore {
  return useStoreContext().playbackStore;
}

export function useTransientStore<Selected>(
  selector: (state: TransientState) => Selected
): Selected {
  return useStore(useStoreContext().transientStore, selector);
}

export function usePhraseChecker(): (text: string) => boolean {
  return useStoreContext().checkPhrases;
}
