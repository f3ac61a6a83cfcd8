import {
  createCaptionCues,
  findActiveCue,
  getNarrationScript,
  getRecordingTiming,
} from '@linden/shared';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Surface } from '@/components/ui';
import { useAppTheme } from '@/theme';

import type { PlaybackController, PlaybackState } from './playbackController';
import { usePlaybackState } from './usePlayback';

interface CaptionProps {
  playback: PlaybackController;
  /** Shown before the recording starts. */
  placeholder?: ReactNode;
}

function hasStarted({ startedAt, positionSec }: PlaybackState): boolean {
  return startedAt !== null || positionSec > 0;
}

/** Shows the sentence being spoken. */
export function Caption({ playback, placeholder = null }: CaptionProps) {
  const { audioAsset } = playback;
  const { isLargeText } = useAppTheme();
  const cues = useMemo(
    () =>
      createCaptionCues(getNarrationScript(audioAsset).segments, getRecordingTiming(audioAsset)),
    [audioAsset]
  );
  const activeCue = usePlaybackState(playback, (state) =>
    hasStarted(state) ? findActiveCue(cues, state.positionSec) : null
  );
  const hasEnded = usePlaybackState(playback, (state) => state.status === 'ended');
  if (hasEnded) return null;
  if (!activeCue) return placeholder;

  const longestCue = cues.reduce((longest, cue) =>
    cue.text.length > longest.text.length ? cue : longest
  );
  return (
    <Surface style={[styles.card, !isLargeText && styles.centered]}>
      <AppText variant="prose" isCentered style={styles.sentence}>
        {activeCue.text}
      </AppText>
      <AppText aria-hidden variant="prose" style={[styles.sentence, styles.spacer]}>
        {longestCue.text}
      </AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0 },
  centered: { alignItems: 'center' },
  sentence: { width: '100%' },
  // Overlaps the caption and reserves the longest sentence's height, so that nothing below moves.
  spacer: { marginLeft: '-100%', opacity: 0, pointerEvents: 'none' },
});
