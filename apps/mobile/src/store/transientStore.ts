import { createStore } from 'zustand';

/** State shared between screens that is never persisted. */
export interface TransientState {
  /** Applies only while the profile's lockEnabled is true. */
  isAuthenticated: boolean;
  isSafetyBannerVisible: boolean;
  isNotificationPermissionDenied: boolean;
  update: (changes: Partial<Omit<TransientState, 'update'>>) => void;
}

export function createTransientStore() {
  return createStore<TransientState>((set) => ({
    isAuthenticated: false,
    isSafetyBannerVisible: false,
    isNotificationPermissionDenied: false,
    update: (changes) => set(changes),
  }));
}
