import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import type { ScreenProps } from '@/types/routes';

import type { PlaybackController } from '../player/playbackController';
import { usePlayback } from '../player/usePlayback';

/** Plays once for each navigation with `autoplay`, including one to the practice already open. */
export function usePracticePlayback(audioAsset: string): PlaybackController {
  const { params } = useRoute<ScreenProps<'Practice'>['route']>();
  const playback = usePlayback(audioAsset);

  useEffect(() => {
    if (params.autoplay) playback.play();
  }, [params, playback]);

  return playback;
}
