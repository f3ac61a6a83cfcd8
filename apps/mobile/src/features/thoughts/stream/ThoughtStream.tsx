import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SceneTheme } from '@/components/illustrations';
import { AppButton, AppText, Column } from '@/components/ui';
import { useAnnouncement } from '@/hooks';
import { radii, useAppTheme } from '@/theme';

import { DraggableLeaf } from './DraggableLeaf';
import { StreamBackground } from './StreamBackground';
import { useLoopProgress } from './useLoopProgress';

const DISMISSED_MESSAGE = 'It may come round again, and that is all right. Now notice the room.';

export function ThoughtStream({ text }: { text: string }) {
  const { reduceMotion } = useAppTheme();
  const loopProgress = useLoopProgress();
  const [streamWidth, setStreamWidth] = useState(0);
  const [isDismissed, setIsDismissed] = useState(false);
  const instruction = reduceMotion
    ? 'Look at it for as long as you like.'
    : 'Watch it a while, or slide it to the right.';

  useAnnouncement(isDismissed ? DISMISSED_MESSAGE : null);

  return (
    <Column>
      <View
        style={styles.stream}
        onLayout={({ nativeEvent }) => setStreamWidth(nativeEvent.layout.width)}
      >
        <SceneTheme tintName="sky">
          <StreamBackground loopProgress={loopProgress} />
          <DraggableLeaf
            text={text}
            loopProgress={loopProgress}
            streamWidth={streamWidth}
            isDismissed={isDismissed}
            onDismiss={() => setIsDismissed(true)}
          />
        </SceneTheme>
      </View>
      <AppButton
        label={isDismissed ? 'See it again' : 'Let it float by'}
        icon={isDismissed ? 'replay' : 'waves'}
        variant="secondary"
        onPress={() => setIsDismissed(!isDismissed)}
      />
      <AppText color="textMuted" isCentered>
        {isDismissed ? DISMISSED_MESSAGE : instruction}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The padding is relative to the width, as the banks' heights are.
  stream: {
    alignItems: 'center',
    paddingTop: '23%',
    paddingBottom: '2%',
    borderRadius: radii.hero,
    overflow: 'hidden',
  },
});
