import {
  createRegionCues,
  findActiveCue,
  getNarrationScript,
  getRecordingTiming,
} from '@linden/shared';
import { useMemo } from 'react';

import { usePlaybackState, type Playback } from '@/features/player';

export function useRegionCue(playback: Playback) {
  const { audioAsset } = playback.source.firstItem;
  const cues = useMemo(
    () => createRegionCues(getNarrationScript(audioAsset).segments, getRecordingTiming(audioAsset)),
    [audioAsset]
  );
  const cue = usePlaybackState(playback, (state) => findActiveCue(cues, state.positionSec));
  return { ...cue, nextRegion: cues[cues.indexOf(cue) + 1]?.region ?? null };
}
