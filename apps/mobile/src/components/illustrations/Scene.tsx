import { memo, useMemo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import { radii, useAppTheme, type TintName } from '@/theme';
import { getSceneColors, nightSceneColors } from '@/theme/sceneColors';

import { getIllustration, type IllustrationId } from './catalog';
import { SceneContext } from './SceneContext';

interface SceneProps {
  sceneId: IllustrationId;
  /** Overrides the scene's default tint. The night practices ignore it. */
  tintName?: TintName | undefined;
  style?: StyleProp<ViewStyle>;
}

/** A decorative illustration, cropped around its center to fill the frame. */
export const Scene = memo(function Scene({ sceneId, tintName, style }: SceneProps) {
  const theme = useAppTheme();
  const { Artwork, tint: defaultTint, isAlwaysDusk = false } = getIllustration(sceneId);
  const isDark = theme.isDark || isAlwaysDusk;
  const sceneTheme = useMemo(
    () =>
      defaultTint === 'night'
        ? { colors: nightSceneColors, isDark: true }
        : { colors: getSceneColors(tintName ?? defaultTint, isDark, theme.isNight), isDark },
    [defaultTint, tintName, isDark, theme.isNight]
  );
  // Yoga, unlike CSS, lets aspectRatio override an explicit width or height.
  const hasHeight = StyleSheet.flatten([style]).height !== undefined;

  return (
    <View aria-hidden style={[styles.frame, !hasHeight && styles.defaultRatio, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 320 180"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <SceneContext value={sceneTheme}>
          <Artwork />
        </SceneContext>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  defaultRatio: { aspectRatio: 16 / 9 },
  frame: {
    width: '100%',
    borderRadius: radii.card,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
