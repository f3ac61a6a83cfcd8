import type { BreathingPhase } from '@linden/shared';
import { useEffect } from 'react';

import type { HapticCue } from '@/services/haptics/Haptics';
import { usePlaybackStore, useServices } from '@/store';

import type { BreathingSettings } from './useBreathingSetup';

export type BreathingState = BreathingPhase['name'] | 'paused' | 'finished';

const CUES_BY_STATE: Record<BreathingState, HapticCue | null> = {
  inhale: 'inhale',
  exhale: 'exhale',
  rest: null,
  paused: null,
  finished: 'finish',
};

/**
 * Plays one cue on each change of state. The ending is always spoken, because a phone can drop a
 * vibration. A recording that fails is not reported, because the same cue is on screen.
 */
export function useBreathingCues(
  state: BreathingState,
  { spokenCuesEnabled, vibrationEnabled }: BreathingSettings
): void {
  const { haptics } = useServices();
  const playbackStore = usePlaybackStore();
  const cue = CUES_BY_STATE[state];

  useEffect(() => {
    if (cue === null) return undefined;
    if (vibrationEnabled) haptics.playCue(cue);

    const isSpoken = spokenCuesEnabled || cue === 'finish';
    return isSpoken ? playbackStore.playCue(`cue_${cue}`) : undefined;
  }, [cue, spokenCuesEnabled, vibrationEnabled, playbackStore, haptics]);
}
