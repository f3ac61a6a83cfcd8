import { StyleSheet, View } from 'react-native';

import { AppText, ProgressTrack } from '@/components/ui';
import { useAnnouncement } from '@/hooks';
import { gaps } from '@/theme';

export function formatProgress(label: string, fraction: number): string {
  return `${label}: ${Math.round(fraction * 100)}%`;
}

/** Takes the place of a page's main button while its work runs. */
export function ProgressStatus({ label, fraction }: { label: string; fraction: number }) {
  useAnnouncement(label);
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <AppText variant="bodyStrong" maxScale={1.8} isCentered>
        {formatProgress(label, fraction)}
      </AppText>
      <ProgressTrack percent={percent} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: 52, justifyContent: 'center', gap: gaps[8] },
});
