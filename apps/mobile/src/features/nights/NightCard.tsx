import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppButton, AppText, Surface } from '@/components/ui';

import { useLastNight } from './useLastNight';

/** Starts her last night choice in one tap. children are further buttons. */
export function NightCard({ children }: { children?: ReactNode }) {
  const { choice, durationMin, hasChosen, playLastNight } = useLastNight();
  const playLabel = `Play for ${durationMin} minutes`;
  return (
    <Surface tintName="violet">
      <View>
        <AppText variant="footnoteStrong" color="textMuted">
          {hasChosen ? 'The same as last time' : 'If you cannot sleep'}
        </AppText>
        <AppText variant="heading">{choice.title}</AppText>
      </View>
      <AppButton
        label={playLabel}
        accessibilityLabel={`${playLabel}, ${choice.title}`}
        icon="play"
        onPress={playLastNight}
      />
      {children}
    </Surface>
  );
}
