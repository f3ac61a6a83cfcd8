import { useDeferredValue, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { Scene, type IllustrationId } from '@/components/illustrations';
import { radii, useAppTheme } from '@/theme';

/** Keeps a list of scenes from delaying its first frame. `style` must determine the size. */
export function DeferredScene(sceneProps: ComponentProps<typeof Scene>) {
  const isReady = useDeferredValue(true, false);
  return isReady ? <Scene {...sceneProps} /> : <View style={sceneProps.style} />;
}

/** Decorative, so it gives up its width when the text is large. */
export function SceneThumbnail({ sceneId }: { sceneId: IllustrationId }) {
  if (useAppTheme().isLargeText) return null;
  return <DeferredScene sceneId={sceneId} style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  thumbnail: { width: 64, height: 64, borderRadius: radii.control },
});
