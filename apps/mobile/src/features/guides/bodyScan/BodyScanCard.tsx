import {
  createRegionCues,
  findActiveCue,
  getNarrationScript,
  getRecordingTiming,
  type BodyRegion,
} from '@linden/shared';
import { useMemo } from 'react';
import { View } from 'react-native';

import { AppButton, AppText, Column, Surface } from '@/components/ui';
import { createStyleHook, gaps } from '@/theme';

import type { PlaybackController } from '../player/playbackController';
import { usePlaybackState } from '../player/usePlayback';
import { BodyOutline } from './BodyOutline';

const OUTLINE_HEIGHT = 310;

function describeRegion(region: BodyRegion | null, nextRegion: BodyRegion | null) {
  if (region) return { title: `Your ${region}`, subtitle: `Next: ${nextRegion ?? 'the room'}` };
  if (nextRegion) return { title: 'Settling in', subtitle: `Next: ${nextRegion}` };
  return { title: 'Coming back', subtitle: 'There is no hurry' };
}

export function BodyScanCard({ playback }: { playback: PlaybackController }) {
  const { audioAsset } = playback;
  const styles = useStyles();
  const cues = useMemo(
    () => createRegionCues(getNarrationScript(audioAsset).segments, getRecordingTiming(audioAsset)),
    [audioAsset]
  );
  const cue = usePlaybackState(playback, (state) => findActiveCue(cues, state.positionSec));
  const hasEnded = usePlaybackState(playback, (state) => state.status === 'ended');
  const nextRegion = cues[cues.indexOf(cue) + 1]?.region ?? null;
  const { title, subtitle } = describeRegion(cue.region, nextRegion);

  return (
    <Surface tintName="teal" style={styles.card}>
      <BodyOutline region={cue.region} style={styles.outline} />
      <Column gap={16} style={styles.details}>
        <View style={styles.labels}>
          <AppText variant="heading" isCentered>
            {title}
          </AppText>
          <AppText variant="footnote" color="textMuted" isCentered>
            {subtitle}
          </AppText>
        </View>
        <AppButton
          label="Skip this part"
          variant="plain"
          disabled={hasEnded}
          onPress={() => playback.seekTo(cue.endSec)}
          style={styles.skipButton}
        />
      </Column>
    </Surface>
  );
}

const useStyles = createStyleHook(({ colors, tints, isLargeText }) => ({
  card: isLargeText ? {} : { flexDirection: 'row', alignItems: 'center' },
  outline: isLargeText ? { height: 200 } : { flex: 1, height: OUTLINE_HEIGHT },
  details: isLargeText ? {} : { flex: 1, minWidth: 150, height: OUTLINE_HEIGHT },
  // A fixed height keeps the button still when the title wraps.
  labels: isLargeText ? {} : { height: OUTLINE_HEIGHT / 2, justifyContent: 'flex-end' },
  skipButton: {
    alignSelf: 'center',
    borderWidth: 1,
    borderColor: tints.teal.muted,
    paddingHorizontal: gaps[12],
    backgroundColor: colors.card,
  },
}));
