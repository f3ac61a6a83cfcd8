import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { radii, useAppTheme } from '@/theme';
import { getSceneColors } from '@/theme/sceneColors';

import { getMoodOption } from './moodOptions';

interface MoodPictureProps {
  mood: number;
  size?: number;
}

/** A decorative landscape with the mood's weather. */
export const MoodPicture = memo(function MoodPicture({ mood, size = 56 }: MoodPictureProps) {
  const { isDark, isNight, tints } = useAppTheme();
  const { tintName, Weather } = getMoodOption(mood);
  const colors = getSceneColors(tintName, isDark, isNight);

  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size, height: size, backgroundColor: colors.zenith }]}
    >
      <Svg width={size} height={size} viewBox="0 0 56 56">
        <Weather colors={colors} rainColor={tints[tintName].foreground} />
        <Path d="M0 50C16 50 34 41 56 44V56H0Z" fill={colors.far} />
        <Path d="M0 45C16 43 34 53 56 51V56H0Z" fill={isDark ? colors.horizon : colors.mid} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { borderRadius: radii.control, overflow: 'hidden' },
});
