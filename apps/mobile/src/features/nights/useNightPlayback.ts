import { getPlayingTimeSec, planNightQueue, type PlaybackSettings } from '@linden/shared';
import { useEffect, useEffectEvent, useState } from 'react';

import { usePlaybackSpeed, usePlaybackState, useRecordedPlayback } from '@/features/player';
import { presentSaveFailure, useAccessMode, useSettings } from '@/hooks';
import { usePlaybackStore, type PlaybackState } from '@/store';

import type { NightChoice } from './nightChoices';

export type NightSettings = Pick<PlaybackSettings, 'nightDurationMin' | 'nightSoundId'>;

/** Plays a whole night. The queue is planned again for each item, so settings can change midway. */
export function useNightPlayback(choice: NightChoice, autoplay: boolean) {
  const store = usePlaybackStore();
  const speed = usePlaybackSpeed();
  const isRestricted = useAccessMode() === 'restricted';
  const [storedSettings, storeSettings] = useSettings('playbackSettings');
  const [settings, setSettings] = useState<NightSettings>({
    nightDurationMin: storedSettings.nightDurationMin,
    nightSoundId: storedSettings.nightSoundId,
  });
  const { playback } = useRecordedPlayback(
    choice.audioAsset,
    { kind: 'guided', practiceId: choice.id },
    { autoplay }
  );
  const hasPlayed = usePlaybackState(playback, (state) => state.hasPlayed);

  /** Returns the rest of the current item, then the items that follow it. */
  function planRemainder({ item, positionSec, finishedAssets, activeSec }: PlaybackState) {
    const currentItem = { ...item, startSec: positionSec };
    const elapsedSec = activeSec + getPlayingTimeSec(currentItem, speed);
    const laterItems = planNightQueue({
      playedAssets: [...finishedAssets, item.audioAsset],
      remainingSec: settings.nightDurationMin * 60 - elapsedSec,
      soundId: choice.isSound ? choice.id : settings.nightSoundId,
      speed,
    });
    return [currentItem, ...laterItems];
  }

  useEffect(() => store.setNextItemSelector(playback.source, (state) => planRemainder(state)[1]));
  const remainingMin = usePlaybackState(playback, (state) =>
    Math.ceil(
      planRemainder(state).reduce((sum, item) => sum + getPlayingTimeSec(item, speed), 0) / 60
    )
  );

  const saveChoice = useEffectEvent(() => {
    if (isRestricted) return;
    storeSettings({ ...settings, nightChoiceId: choice.id }).catch(presentSaveFailure);
  });
  useEffect(() => {
    if (hasPlayed) saveChoice();
  }, [hasPlayed, settings]);

  return { playback, remainingMin, settings, setSettings };
}
