import { G } from 'react-native-svg';

import type { SceneColorName } from '@/theme/sceneColors';

import { LEAF_BLADE_PATH, LEAF_STEM_PATH, LEAF_VEINS_PATH } from '../../icons/leafPaths';
import { useSceneTheme } from '../SceneContext';
import { Ripples } from './outdoors';
import {
  Fill,
  Group,
  Oval,
  Shadow,
  Stroke,
  type ColoredPlacement,
  type Placement,
} from './primitives';
import { repeatPath, transformPath, type CopyPlacement } from './transformPath';

/** Moves a logo path so that the blade's base is the origin and its tip is 15 units above. */
function normalizeLeafPath(path: string) {
  return transformPath(transformPath(path, { x: -37, y: -65.7 }), {
    x: 0,
    y: 0,
    scale: 0.2,
    angle: -40,
  });
}

const BLADE_PATH = normalizeLeafPath(LEAF_BLADE_PATH);
const STEM_PATH = normalizeLeafPath(LEAF_STEM_PATH);
const VEINS_PATH = normalizeLeafPath(LEAF_VEINS_PATH);

const LEAF_SHADOW_PATH =
  'M0 0Q50 16 84 62 48 19 0 3zM24 10q10 30 4 62 3-32-6-62z' +
  repeatPath(BLADE_PATH, [
    [84, 62, 145, 1.5],
    [68, 40, 85, 1.4],
    [56, 38, 190, 1.3],
    [44, 18, 65, 1.5],
    [28, 72, 180, 1.5],
    [26, 42, 240, 1.4],
    [34, 56, 130, 1],
    [12, 10, 205, 1.4],
    [18, 3, 50, 1.2],
  ]);

interface LeavesProps {
  placements: readonly CopyPlacement[];
  color?: SceneColorName;
}

/** Any number of linden leaves, merged into three paths. */
export function Leaves({ placements, color = 'leaf' }: LeavesProps) {
  return (
    <>
      <Stroke color={color} width={0.9} d={repeatPath(STEM_PATH, placements)} />
      <Fill color={color} d={repeatPath(BLADE_PATH, placements)} />
      <Stroke color="light" width={0.45} opacity={0.4} d={repeatPath(VEINS_PATH, placements)} />
    </>
  );
}

/** A branch in leaf that extends 110 units to the right of its origin. */
export function Bough(placement: Placement) {
  return (
    <Group {...placement}>
      <Leaves
        color="leafShade"
        placements={[
          [8, 8, 190, 1.4],
          [26, 1, 30, 1.2],
          [43, 31, 185, 1.2],
          [66, 7, 50, 1.1],
          [80, 18, 165, 1],
        ]}
      />
      <Stroke color="deep" width={1.3} d="M-6-1Q44 13 92 13M20 5q14 8 24 22" />
      <Leaves
        placements={[
          [26, 16, 195, 1.2],
          [46, 5, 45, 1.25],
          [62, 16, 160, 1.25],
        ]}
      />
      <Leaves
        color="leafLight"
        placements={[
          [95, 13, 105, 1.1],
          [47, 29, 130, 0.9],
        ]}
      />
    </Group>
  );
}

/** An upright twig in leaf, 48 units tall. */
export function Sprig(placement: Placement) {
  return (
    <Group {...placement}>
      <Stroke color="leafShade" width={1.1} d="M0 0q-2-18 3-33M-.5-10l-5-5M0-18l6-2" />
      <Leaves
        placements={[
          [-7, -17, -55, 1],
          [9, -21, 70, 0.9],
        ]}
      />
      <Leaves color="leafLight" placements={[[4, -35, 8, 0.9]]} />
    </Group>
  );
}

export function Grass({ color = 'deep', ...placement }: ColoredPlacement) {
  return (
    <Group {...placement}>
      <Fill
        color={color}
        d="M-5 0q-2-12-11-19Q-5-14-2-2q0-17-6-30Q1-19 1-4q2-19 11-32Q5-20 4-2q4-12 14-17Q9-11 7 0z"
      />
    </Group>
  );
}

/** A leaf on water, foreshortened, with its ripples. */
export function FloatingLeaf(placement: Placement) {
  return (
    <Group {...placement}>
      <Ripples x={0} y={0} />
      <Oval color="deep" opacity={0.18} x={0} y={2.5} rx={12} ry={4} />
      <G transform="scale(1 0.55)">
        <Leaves color="gold" placements={[[-7, 0, 72, 1.6]]} />
      </G>
    </Group>
  );
}

/** The shadow of a branch, hanging down and to the right from its origin. */
export function LeafShadow(placement: Placement) {
  const { isDark } = useSceneTheme();
  return (
    <Group {...placement}>
      <Fill color={isDark ? 'deep' : 'decor'} opacity={isDark ? 0.26 : 0.17} d={LEAF_SHADOW_PATH} />
    </Group>
  );
}

export function Pot({ color = 'accent', ...placement }: ColoredPlacement) {
  return (
    <Group {...placement}>
      <Shadow x={5} y={0} rx={17} />
      <Fill
        color={color}
        d="M-14-26h28q1 0 1 1v5h-2L10-2q0 2-2 2H-8q-2 0-2-2l-3-18h-2v-5q0-1 1-1z"
      />
      <Fill color="deep" opacity={0.16} d="M-13-20h26L10-2q0 2-2 2H3q3-8 3-17l-19-1z" />
    </Group>
  );
}

export function Vase({ color = 'paper', ...placement }: ColoredPlacement) {
  return (
    <Group {...placement}>
      <Shadow x={6} y={0} rx={17} />
      <Sprig x={0} y={-32} />
      <Fill color={color} d="M-5-35H5c-3 13 8 13 8 24Q13-3 7 0H-7q-6-3-6-11c0-11 11-11 8-24z" />
      <Fill color="deep" opacity={0.13} d="M2-35h3c-3 13 8 13 8 24Q13-3 7 0H0c15-12-1-20 2-35z" />
    </Group>
  );
}
