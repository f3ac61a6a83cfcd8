import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
}

export function Column({ gap = 12, style, ...viewProps }: StackProps) {
  return <View style={[{ gap: spacing[gap] }, style]} {...viewProps} />;
}

export function Row({
  gap = 12,
  wraps = false,
  style,
  ...viewProps
}: StackProps & { wraps?: boolean }) {
  return (
    <View
      style={[styles.row, wraps && styles.wrapping, { gap: spacing[gap] }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
