import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Scene, type IllustrationId } from '@/components/illustrations';
import { gaps, useAppTheme } from '@/theme';

import { Column } from './Stack';
import { TouchableSurface } from './Surface';

interface CoverCardProps {
  sceneId: IllustrationId;
  accessibilityLabel: string;
  onPress: () => void;
  children: ReactNode;
}

export function CoverCard({ sceneId, children, ...touchableProps }: CoverCardProps) {
  const { isLargeText } = useAppTheme();
  return (
    <TouchableSurface {...touchableProps} style={styles.card}>
      {!isLargeText && <Scene sceneId={sceneId} style={styles.cover} />}
      <Column gap={4} style={styles.body}>
        {children}
      </Column>
    </TouchableSurface>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  cover: { aspectRatio: 2.4, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  body: { padding: gaps[16] },
});
