import { Reveal, Surface } from '@/components/ui';
import { usePlaybackState, type Playback } from '@/features/player';
import { isPlaybackActive } from '@/store';
import { createStyleHook, gaps } from '@/theme';

import { BodyOutline } from './BodyOutline';
import { useRegionCue } from './useRegionCue';

export function BodyScanCard({ playback }: { playback: Playback }) {
  const styles = useStyles();
  return (
    <Reveal isActive={usePlaybackState(playback, isPlaybackActive)}>
      <Surface tintName="teal" style={styles.card}>
        <BodyOutline region={useRegionCue(playback).region} style={styles.outline} />
      </Surface>
    </Reveal>
  );
}

const useStyles = createStyleHook(({ isLargeText }) => ({
  card: { paddingVertical: gaps[4] },
  outline: { height: isLargeText ? 132 : 280 },
}));
