import { StyleSheet, View } from 'react-native';

import { AppText, Row } from '@/components/ui';
import { PLAYER_MAX_SCALE, PlayerChip, usePlaybackState, type Playback } from '@/features/player';

import { useRegionCue } from './useRegionCue';

function describeRegion({ region, nextRegion }: ReturnType<typeof useRegionCue>) {
  if (region) return { title: `Your ${region}`, subtitle: `Next: ${nextRegion ?? 'the room'}` };
  if (nextRegion) return { title: 'Settling in', subtitle: `Next: ${nextRegion}` };
  return { title: 'Coming back', subtitle: 'There is no hurry' };
}

export function RegionBar({ playback }: { playback: Playback }) {
  const cue = useRegionCue(playback);
  const hasEnded = usePlaybackState(playback, (state) => state.status === 'ended');
  if (hasEnded) return null;

  const { title, subtitle } = describeRegion(cue);
  return (
    <Row gap={4}>
      <View style={styles.labels}>
        <AppText variant="bodyStrong" color="primaryText" maxScale={PLAYER_MAX_SCALE}>
          {title}
        </AppText>
        <AppText variant="footnote" color="textMuted" maxScale={PLAYER_MAX_SCALE}>
          {subtitle}
        </AppText>
      </View>
      <PlayerChip label="Skip this part" isRepeatable onPress={() => playback.seekTo(cue.endSec)} />
    </Row>
  );
}

const styles = StyleSheet.create({ labels: { flex: 1 } });
