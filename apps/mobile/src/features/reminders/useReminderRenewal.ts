import { useEffect, useEffectEvent } from 'react';

import { presentToast, useAppStateListener } from '@/hooks';

import { useReminders } from './useReminders';

/** Renews the schedule at launch, on return to the app, and when a restore replaces the setting. */
export function useReminderRenewal(): void {
  const { choice, renewReminders } = useReminders();

  function renewSchedule() {
    renewReminders().catch(() => presentToast('Your reminders could not be set just now.'));
  }

  const handleSettingChange = useEffectEvent(renewSchedule);
  useEffect(() => handleSettingChange(), [choice]);
  useAppStateListener((appState) => {
    if (appState === 'active') renewSchedule();
  });
}
