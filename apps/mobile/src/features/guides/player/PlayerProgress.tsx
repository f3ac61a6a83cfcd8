import { formatMinutesSeconds } from '@linden/shared';
import { StyleSheet, View } from 'react-native';

import { AppText, ProgressTrack, Row } from '@/components/ui';

import type { PlaybackController } from './playbackController';
import { usePlaybackState } from './usePlayback';

const TIME_MAX_SCALE = 1.3;

export function PlayerProgress({ playback }: { playback: PlaybackController }) {
  const elapsedSec = usePlaybackState(playback, (state) => Math.floor(state.positionSec));
  const elapsedText = formatMinutesSeconds(elapsedSec);
  const durationText = formatMinutesSeconds(playback.durationSec);

  return (
    <Row gap={8} accessible role="timer" aria-label={`${elapsedText} of ${durationText}`}>
      <AppText variant="footnote" color="textMuted" maxScale={TIME_MAX_SCALE} style={styles.time}>
        {elapsedText}
      </AppText>
      <View style={styles.track}>
        <ProgressTrack percent={(elapsedSec / Math.floor(playback.durationSec)) * 100} />
      </View>
      <AppText variant="footnote" color="textMuted" maxScale={TIME_MAX_SCALE} style={styles.time}>
        {durationText}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ time: { fontVariant: ['tabular-nums'] }, track: { flex: 1 } });
