import type { PracticeId, Preferences } from '@linden/shared';

export type PracticeRoutes = {
  Breathing: Pick<
    Preferences,
    'breathingDurationMin' | 'breathingPattern' | 'spokenCuesEnabled' | 'vibrationEnabled'
  > & { stepId?: string };
  Practice: { practiceId: PracticeId; autoplay?: boolean };
  CalmNow: undefined;
  MakingRoom: undefined;
  Nights: undefined;
  /** choiceId names a night practice or a night sound. */
  NightPlayer: { choiceId: string; autoplay?: boolean };
  WhatHelps: undefined;
};
