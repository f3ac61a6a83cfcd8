import { formatMinutesSeconds } from '@linden/shared';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Row } from '@/components/ui';

import { PLAYER_MAX_SCALE, PlayerChip } from './PlayerChip';
import { usePlaybackState, type Playback } from './usePlayback';

const MIN_POSITION_SEC = 5;
/** The offer is withdrawn after this much listening. */
const OFFER_DURATION_SEC = 10;

/** Offers whichever she did not get: the start, or the position at which she stopped last time. */
export function ResumeOffer({ playback }: { playback: Playback }) {
  const { savedPositionSec } = playback;
  const [isAnswered, setIsAnswered] = useState(false);
  const [isResumed] = useState(usePlaybackState(playback, (state) => state.positionSec > 0));
  const isEarly = usePlaybackState(
    playback,
    (state) => state.activeSec < OFFER_DURATION_SEC && state.status !== 'ended'
  );
  if (!isEarly && !isAnswered) setIsAnswered(true);
  if (isAnswered || savedPositionSec < MIN_POSITION_SEC) return null;

  function acceptOffer() {
    setIsAnswered(true);
    playback.seekTo(isResumed ? 0 : savedPositionSec);
    playback.play();
  }

  const savedTime = formatMinutesSeconds(savedPositionSec);
  return (
    <Row gap={8}>
      <AppText variant="footnoteStrong" maxScale={PLAYER_MAX_SCALE} style={styles.message}>
        {isResumed ? `Going on from ${savedTime}` : `You stopped at ${savedTime}`}
      </AppText>
      <PlayerChip label={isResumed ? 'Start again' : 'Go on from there'} onPress={acceptOffer} />
    </Row>
  );
}

const styles = StyleSheet.create({ message: { flex: 1 } });
