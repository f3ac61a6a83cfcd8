import { formatMinutesSeconds } from '@linden/shared';
import { StyleSheet, View } from 'react-native';

import { AppText, ProgressTrack, Row } from '@/components/ui';

import { PLAYER_MAX_SCALE } from './PlayerChip';
import { usePlaybackState, type Playback } from './usePlayback';

export function PlayerProgress({ playback }: { playback: Playback }) {
  const elapsedSec = usePlaybackState(playback, (state) => Math.floor(state.positionSec));
  const durationSec = usePlaybackState(playback, (state) => state.item.durationSec);
  const elapsedText = formatMinutesSeconds(elapsedSec);
  const durationText = formatMinutesSeconds(durationSec);

  return (
    <Row
      gap={8}
      accessible
      role="timer"
      aria-label={`${elapsedText} of ${durationText}`}
      style={styles.fill}
    >
      <AppText variant="footnote" color="textMuted" maxScale={PLAYER_MAX_SCALE} style={styles.time}>
        {elapsedText}
      </AppText>
      <View style={styles.fill}>
        <ProgressTrack percent={(elapsedSec / Math.floor(durationSec)) * 100} />
      </View>
      <AppText variant="footnote" color="textMuted" maxScale={PLAYER_MAX_SCALE} style={styles.time}>
        {durationText}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ time: { fontVariant: ['tabular-nums'] }, fill: { flex: 1 } });
