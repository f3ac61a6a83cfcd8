import Svg, { Path } from 'react-native-svg';

import { useAppTheme } from '@/theme';

import { LEAF_BLADE_PATH, LEAF_STEM_PATH, LEAF_VEINS_PATH } from './leafPaths';

interface LeafMarkProps {
  size: number;
  /** Defaults to the theme's `primary`. */
  color?: string;
  /** Defaults to the theme's `primaryContainer`. */
  veinColor?: string;
}

export function LeafMark({ size, color, veinColor }: LeafMarkProps) {
  const { colors } = useAppTheme();
  const bladeColor = color ?? colors.primary;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100" fill="none">
      <Path d={LEAF_STEM_PATH} stroke={bladeColor} strokeWidth={3.6} strokeLinecap="round" />
      <Path d={LEAF_BLADE_PATH} fill={bladeColor} />
      <Path
        d={LEAF_VEINS_PATH}
        stroke={veinColor ?? colors.primaryContainer}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
    </Svg>
  );
}
