import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { Scene, type IllustrationId } from '@/components/illustrations';
import { radii, useAppTheme } from '@/theme';

/** Decorative, so it gives up its width when the text is large. */
export function SceneThumbnail({ sceneId }: { sceneId: IllustrationId }) {
  // Deferred, so that a list of scenes does not delay its screen's first frame.
  const isReady = useDeferredValue(true, false);
  if (useAppTheme().isLargeText) return null;
  return isReady ? (
    <Scene sceneId={sceneId} style={styles.thumbnail} />
  ) : (
    <View style={styles.thumbnail} />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 64, height: 64, borderRadius: radii.control },
});
