import { StyleSheet, View } from 'react-native';

import { radii, useAppTheme, type TintName } from '@/theme';

/** Decorative: the caller states the same progress in text. */
export function ProgressTrack({
  percent,
  tintName = 'teal',
}: {
  percent: number;
  tintName?: TintName;
}) {
  const tint = useAppTheme().tints[tintName];
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: tint.muted }]}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: tint.foreground }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radii.pill } });
