import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Scene, type IllustrationId } from '@/components/illustrations';
import { gaps, useAppTheme } from '@/theme';

import { AppText } from './AppText';
import { Column } from './Stack';

interface EmptyViewProps {
  sceneId: IllustrationId;
  title?: string;
  message: string;
  children?: ReactNode;
}

/** An illustration and a centred message, for empty, locked and error states. */
export function EmptyView({ sceneId, title, message, children }: EmptyViewProps) {
  const { isLargeText } = useAppTheme();
  return (
    <Column gap={16} style={styles.container}>
      {/* With large text, the picture would push the message out of view. */}
      {!isLargeText && <Scene sceneId={sceneId} />}
      {title !== undefined && (
        <AppText variant="title" role="heading" isCentered>
          {title}
        </AppText>
      )}
      <AppText variant="prose" color="textMuted" isCentered>
        {message}
      </AppText>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingVertical: gaps[16],
  },
});
