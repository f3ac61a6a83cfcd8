import type { DoctorSummary } from '@linden/shared';
import { createStore } from 'zustand';

import type { Shortcut } from '@/services/shortcuts/Shortcuts';

/** State shared between screens that is never persisted. */
export interface TransientState {
  /** Applies only while the profile's lockEnabled is true. */
  isAuthenticated: boolean;
  isSafetyBannerVisible: boolean;
  isNotificationPermissionDenied: boolean;
  /** Waits here until a visible navigator opens it. */
  pendingShortcut: Shortcut | null;
  /** Waits here until the lock's navigator mounts, and shows it. */
  pendingHandOver: DoctorSummary | null;
  /** A choice whose save has not succeeded. It overrides the stored one. */
  unsavedCountryCode: string | null;
  /** A choice made with restricted access. With full access, the stored one overrides it. */
  restrictedCountryCode: string | null;
  update: (changes: Partial<Omit<TransientState, 'update'>>) => void;
}

export function createTransientStore() {
  return createStore<TransientState>((set) => ({
    isAuthenticated: false,
    isSafetyBannerVisible: false,
    isNotificationPermissionDenied: false,
    pendingShortcut: null,
    pendingHandOver: null,
    unsavedCountryCode: null,
    restrictedCountryCode: null,
    update: (changes) => set(changes),
  }));
}
