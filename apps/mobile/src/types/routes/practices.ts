import type { PracticeId, Preferences } from '@linden/shared';

export type PracticeRoutes = {
  Breathing: Pick<
    Preferences,
    'breathingDurationMin' | 'breathingPattern' | 'spokenCuesEnabled' | 'vibrationEnabled'
  > & { stepId?: string };
  Practice: { practiceId: PracticeId; autoplay?: boolean };
  Nights: undefined;
  WhatHelps: undefined;
};
