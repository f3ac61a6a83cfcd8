import Svg, { Path } from 'react-native-svg';

import { useAppTheme } from '@/theme';

import { LEAF_BLADE_PATH, LEAF_STEM_PATH, LEAF_VIEW_BOX_SIZE } from './leafPaths';

interface LeafMarkProps {
  size: number;
  /** Defaults to the theme's primary color. */
  color?: string;
}

export function LeafMark({ size, color }: LeafMarkProps) {
  const { colors } = useAppTheme();
  const fill = color ?? colors.primary;
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${LEAF_VIEW_BOX_SIZE} ${LEAF_VIEW_BOX_SIZE}`}
    >
      <Path d={LEAF_BLADE_PATH} fill={fill} />
      <Path d={LEAF_STEM_PATH} fill={fill} />
    </Svg>
  );
}
