import type { SceneId } from '@linden/shared';
import { StyleSheet } from 'react-native';

import { Scene } from '@/components/illustrations';
import { radii, useAppTheme } from '@/theme';

/** Decorative, so it gives up its width when the text is large. */
export function SceneThumbnail({ sceneId }: { sceneId: SceneId }) {
  return useAppTheme().isLargeText ? null : <Scene sceneId={sceneId} style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  thumbnail: { width: 64, height: 64, borderRadius: radii.control },
});
