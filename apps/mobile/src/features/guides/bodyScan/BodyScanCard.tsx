import { Surface } from '@/components/ui';
import type { Playback } from '@/features/player';
import { createStyleHook, gaps } from '@/theme';

import { BodyOutline } from './BodyOutline';
import { useRegionCue } from './useRegionCue';

export function BodyScanCard({ playback }: { playback: Playback }) {
  const styles = useStyles();
  return (
    <Surface tintName="teal" style={styles.card}>
      <BodyOutline region={useRegionCue(playback).region} style={styles.outline} />
    </Surface>
  );
}

const useStyles = createStyleHook(({ isLargeText }) => ({
  card: { paddingVertical: gaps[4] },
  outline: { height: isLargeText ? 160 : 280 },
}));
