import { Transcript, usePlaybackState, type RecordedPlayback } from '@/features/player';
import { useAccessMode } from '@/hooks';
import { isPlaybackActive } from '@/store';

import { AfterRating } from './AfterRating';

interface RatingAndTranscriptProps {
  recording: RecordedPlayback;
  isTranscriptExpanded?: boolean;
}

/**
 * Asks for the "after" rating at every stop, because stopping early can be a sign of distress.
 * If she has only read, it follows the transcript.
 */
export function RatingAndTranscript({
  recording,
  isTranscriptExpanded = false,
}: RatingAndTranscriptProps) {
  const { playback, recorder } = recording;
  const isRestricted = useAccessMode() === 'restricted';
  const isActive = usePlaybackState(playback, isPlaybackActive);
  const hasListened =
    usePlaybackState(playback, (state) => state.hasPlayed) ||
    (recorder.session?.durationSec ?? 0) > 0;
  const rating = !isActive && !isRestricted && <AfterRating recording={recording} />;

  return (
    <>
      {hasListened && rating}
      <Transcript
        audioAsset={playback.source.firstItem.audioAsset}
        isInitiallyExpanded={isTranscriptExpanded}
      >
        {!hasListened && rating}
      </Transcript>
    </>
  );
}
