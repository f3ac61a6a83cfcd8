import { StyleSheet, View, type ViewProps } from 'react-native';

import { gaps } from '@/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof gaps;
}

export function Column({ gap = 12, style, ...viewProps }: StackProps) {
  return <View style={[{ gap: gaps[gap] }, style]} {...viewProps} />;
}

export function Row({
  gap = 12,
  wraps = false,
  style,
  ...viewProps
}: StackProps & { wraps?: boolean }) {
  return (
    <View
      style={[styles.row, wraps && styles.wrapping, { gap: gaps[gap] }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
