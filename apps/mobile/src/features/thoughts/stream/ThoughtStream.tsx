import { useState } from 'react';
import { View } from 'react-native';

import { SceneTheme } from '@/components/illustrations';
import { AppText, Surface } from '@/components/ui';
import { useAnnouncement } from '@/hooks';
import { createStyleHook, gaps, radii } from '@/theme';

import { DraggableLeaf } from './DraggableLeaf';
import { StreamBackground } from './StreamBackground';
import { useLoopProgress } from './useLoopProgress';

const CLOSING_WORDS = 'It may come round again, and that is all right. Now notice the room.';

interface ThoughtStreamProps {
  text: string;
  isDismissed: boolean;
  onDismiss: () => void;
}

export function ThoughtStream(leafProps: ThoughtStreamProps) {
  const { isDismissed } = leafProps;
  const styles = useStyles();
  const loopProgress = useLoopProgress();
  const [streamWidth, setStreamWidth] = useState(0);
  useAnnouncement(isDismissed ? CLOSING_WORDS : null);

  return (
    <View
      style={[styles.stream, isDismissed && styles.emptyStream]}
      onLayout={({ nativeEvent }) => setStreamWidth(nativeEvent.layout.width)}
    >
      <SceneTheme tintName="sky">
        <View style={styles.background}>
          <StreamBackground loopProgress={loopProgress} />
        </View>
        {/* Drawn under the leaf, which uncovers the words as it drifts off. */}
        {isDismissed && (
          <View style={styles.closingFrame}>
            <Surface style={styles.closingCard}>
              <AppText variant="prose" isCentered maxScale={1.3}>
                {CLOSING_WORDS}
              </AppText>
            </Surface>
          </View>
        )}
        <DraggableLeaf loopProgress={loopProgress} streamWidth={streamWidth} {...leafProps} />
      </SceneTheme>
    </View>
  );
}

const useStyles = createStyleHook(({ isLargeText }) => {
  const fill = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 } as const;
  // Relative to the width, as the banks' heights are. Large text crops the far bank away.
  const paddingTop = isLargeText ? 0 : '17%';
  return {
    stream: { alignItems: 'center', paddingTop, borderRadius: radii.hero, overflow: 'hidden' },
    // Gives back the height of a long thought, so that the buttons below come into view.
    emptyStream: { maxHeight: isLargeText ? 280 : 460 },
    background: { ...fill, marginTop: isLargeText ? '-26%' : 0 },
    closingFrame: { ...fill, alignItems: 'center', paddingTop, paddingHorizontal: gaps[24] },
    closingCard: isLargeText ? { marginTop: gaps[40] } : { marginTop: 92, maxWidth: 250 },
  };
});
