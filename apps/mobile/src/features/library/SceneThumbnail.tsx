import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph, type GlyphName } from '@/components/icons/Glyph';
import { Scene, type IllustrationId } from '@/components/illustrations';
import { useIsAfterFirstFrame } from '@/hooks';
import { radii, useAppTheme, type TintName } from '@/theme';

/** Keeps a list of scenes from delaying its first frame. `style` must determine the size. */
export function DeferredScene(sceneProps: ComponentProps<typeof Scene>) {
  const isReady = useIsAfterFirstFrame();
  return isReady ? <Scene {...sceneProps} /> : <View style={sceneProps.style} />;
}

/** Decorative, so it is omitted when isLargeText. */
export function SceneThumbnail({ sceneId }: { sceneId: IllustrationId }) {
  if (useAppTheme().isLargeText) return null;
  return <DeferredScene sceneId={sceneId} style={styles.thumbnail} />;
}

/** Has the size of SceneThumbnail, so that the labels of mixed rows align. */
export function GlyphThumbnail({ icon, tintName }: { icon: GlyphName; tintName: TintName }) {
  const { tints, isLargeText } = useAppTheme();
  if (isLargeText) return null;
  return (
    <View style={[styles.thumbnail, styles.centered, { backgroundColor: tints[tintName].muted }]}>
      <Glyph name={icon} color={tints[tintName].foreground} size={30} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 64, height: 64, borderRadius: radii.control },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
