import type { BreathingPhase } from '@linden/shared';
import { useEffect } from 'react';

import type { AudioService } from '@/services/audio/AudioService';
import type { HapticCue } from '@/services/haptics/Haptics';
import { useServices } from '@/store';

import type { BreathingSettings } from './useBreathingSetup';

export type BreathingState = BreathingPhase['name'] | 'paused' | 'finished';

const CUES_BY_STATE: Record<BreathingState, HapticCue | null> = {
  inhale: 'inhale',
  exhale: 'exhale',
  rest: null,
  paused: null,
  finished: 'finish',
};

/** Returns a function that stops the recording, even while it is still loading. */
function playRecording(audio: AudioService, audioAsset: string): () => void {
  let isStopped = false;
  const trackPromise = audio.loadTrack(audioAsset).then(
    (track) => {
      if (!isStopped) track.play(0);
      return track;
    },
    // The same cue is on screen, and an error message would interrupt every breath.
    () => null
  );

  return () => {
    isStopped = true;
    void trackPromise.then((track) => track?.release());
  };
}

/** Plays one cue on each change of state. With both options off, only the ending is spoken. */
export function useBreathingCues(
  state: BreathingState,
  { spokenCuesEnabled, vibrationEnabled }: BreathingSettings
): void {
  const { audio, haptics } = useServices();
  const cue = CUES_BY_STATE[state];

  useEffect(() => {
    if (cue === null) return undefined;
    if (vibrationEnabled) haptics.playCue(cue);

    const isSpoken = spokenCuesEnabled || (cue === 'finish' && !vibrationEnabled);
    return isSpoken ? playRecording(audio, `cue_${cue}`) : undefined;
  }, [cue, spokenCuesEnabled, vibrationEnabled, audio, haptics]);
}
