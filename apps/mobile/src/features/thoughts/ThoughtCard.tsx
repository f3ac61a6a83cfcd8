import { StyleSheet } from 'react-native';

import { AppText, Column, Surface } from '@/components/ui';
import { gaps } from '@/theme';

export function ThoughtCard({ text }: { text: string }) {
  return (
    <Column>
      <Surface style={styles.card}>
        <AppText variant="heading" isCentered>
          {text}
        </AppText>
      </Surface>
      <AppText color="textMuted" isCentered>
        Read it slowly, once or twice. Then look up and notice one thing in the room.
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 200, justifyContent: 'center', paddingVertical: gaps[24] },
});
