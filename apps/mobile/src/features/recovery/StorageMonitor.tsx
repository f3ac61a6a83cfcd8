import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';

import { useAccessMode, useAppStateListener, useIsKeptAwake } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';
import { useRecordStore, useServices } from '@/store';

const IDLE_DELAY_MS = 10_000;
/** Long enough for the saves that backgrounding starts. */
const BACKGROUND_IDLE_DELAY_MS = 1000;
/** Lets Back leave the offer, although the screen beneath meets the damage again. */
const MIN_OFFER_INTERVAL_MS = 30_000;

/** The screens for a moment of distress. The offer of a rescue opens above any other. */
const DISTRESS_ROUTES: readonly string[] = [
  'HelpNow',
  'SupportServices',
  'SafetyPlan',
  'TalkToSomeone',
  'Reading',
  'CalmNow',
  'Breathing',
  'HardMoments',
  'Practice',
  'Nights',
  'NightPlayer',
] satisfies (keyof ReactNavigation.RootParamList)[];

async function deleteExpiredFiles(repository: Repository): Promise<void> {
  const files = await repository.listDamagedFiles();
  await repository.deleteDamagedFiles(files.filter(({ expiresAt }) => expiresAt <= new Date()));
}

/** The app is idle when nothing has been written for a while, after launch too. */
function useIdleCleanup(): void {
  const { repository } = useServices();
  const revisions = useRecordStore((state) => state.revisions);
  const [isInBackground, setIsInBackground] = useState(false);
  useAppStateListener((appState) => setIsInBackground(appState === 'background'));

  useEffect(() => {
    const timer = setTimeout(
      // After a failure, such as a full disk, both are tried again when the app is next idle.
      () => void Promise.allSettled([repository.compact(), deleteExpiredFiles(repository)]),
      isInBackground ? BACKGROUND_IDLE_DELAY_MS : IDLE_DELAY_MS
    );
    return () => clearTimeout(timer);
  }, [repository, revisions, isInBackground]);
}

/** Opens Rescue above the current screen, so that unsaved text survives and can be saved after it. */
function useRescueOffer(): void {
  const { repository } = useServices();
  const container = useContext(NavigationContainerRefContext);
  const isUnlocked = useAccessMode() === 'full';
  const isPracticeRunning = useIsKeptAwake();
  const [isOfferPending, setIsOfferPending] = useState(false);

  useEffect(() => {
    let lastOfferTime = 0;
    return repository.subscribeToDamage(() => {
      if (Math.abs(Date.now() - lastOfferTime) < MIN_OFFER_INTERVAL_MS) return;
      lastOfferTime = Date.now();
      setIsOfferPending(true);
    });
  }, [repository]);

  useEffect(() => {
    if (!isOfferPending || !isUnlocked || isPracticeRunning || !container) return undefined;
    const presentOffer = () => {
      const routeNames = container.getRootState()?.routes.map(({ name }) => name) ?? [];
      if (routeNames.includes('Rescue')) setIsOfferPending(false);
      else if (!DISTRESS_ROUTES.includes(routeNames.at(-1) ?? '')) container.navigate('Rescue');
    };
    const unsubscribe = container.addListener('state', presentOffer);
    presentOffer();
    return unsubscribe;
  }, [container, isOfferPending, isUnlocked, isPracticeRunning]);
}

/** A component, so that its subscriptions render nothing else. */
export function StorageMonitor() {
  useIdleCleanup();
  useRescueOffer();
  return null;
}
