import { useEffect, useEffectEvent, useRef } from 'react';

import { presentToast, useAppStateListener } from '@/hooks';
import { useServices } from '@/store';

import { useReminders } from './useReminders';

/** Renews the schedule at launch, on return to the app, and when a restore replaces the setting. */
export function useReminderRenewal(): void {
  const { notifications } = useServices();
  const { choice, renewReminders } = useReminders();
  const wasEnabled = useRef(choice.enabled);
  const permissionRequest = useRef(Promise.resolve());

  async function requestMissingPermission() {
    if (!(await notifications.hasPermission())) await notifications.requestPermission();
  }

  function renewSchedule() {
    // Waits outside the write queue, because the system's dialog can stay open indefinitely.
    Promise.allSettled([permissionRequest.current])
      .then(renewReminders)
      .catch(() => presentToast('Your reminders could not be set just now.'));
  }

  const handleSettingChange = useEffectEvent(() => {
    // A restore can turn reminders on before this phone has ever been asked.
    if (choice.enabled && !wasEnabled.current)
      permissionRequest.current = requestMissingPermission();
    wasEnabled.current = choice.enabled;
    renewSchedule();
  });
  useEffect(() => handleSettingChange(), [choice]);
  useAppStateListener((appState) => {
    if (appState === 'active') renewSchedule();
  });
}
