import { AppText, Column, GroundingOffer } from '@/components/ui';

import { isPlaybackActive, type PlaybackController } from '../player/playbackController';
import { usePlaybackState } from '../player/usePlayback';
import { ScrollIntoView, type ScrollRef } from '../ScrollIntoView';
import { IntensityScale } from './IntensityScale';

const GROUNDING_OFFER_MIN_INTENSITY = 8;

export interface RatingProps {
  playback: PlaybackController;
  value: number | null;
  onChange: (intensity: number) => void;
  scrollRef: ScrollRef;
}

/** Appears whenever playback has stopped, because stopping early can be a sign of distress. */
export function AfterRating({ playback, value, onChange, scrollRef }: RatingProps) {
  const hasStopped = usePlaybackState(
    playback,
    (state) => state.startedAt !== null && !isPlaybackActive(state)
  );
  if (!hasStopped) return null;

  return (
    <>
      <Column>
        <IntensityScale label="How strong is the feeling now?" value={value} onChange={onChange} />
        <AppText color="textMuted">
          Answer only if you want to. It is not a score, and a stronger feeling is no failure.
        </AppText>
      </Column>
      {value !== null && value >= GROUNDING_OFFER_MIN_INTENSITY && (
        <ScrollIntoView scrollRef={scrollRef}>
          <GroundingOffer />
        </ScrollIntoView>
      )}
    </>
  );
}
