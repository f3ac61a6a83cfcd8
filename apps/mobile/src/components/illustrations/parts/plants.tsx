import { LEAF_BLADE_PATH, LEAF_STEM_PATH, LEAF_VEINS_PATH } from '../../icons/leafPaths';
import {
  Fill,
  Group,
  Oval,
  Shadow,
  Stroke,
  type ColoredPlacement,
  type Placement,
} from './primitives';
import { transformPath } from './transformPath';
import type { SceneColorName } from '@/theme/sceneColors';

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

type LeafPlacement = readonly [x: number, y: number, angle: number, scale: number];

interface LeavesProps {
  placements: readonly LeafPlacement[];
  color?: SceneColorName;
}

/** Any number of linden leaves, merged into three paths. */
export function Leaves({ placements, color = 'leaf' }: LeavesProps) {
  const repeatPath = (path: string) =>
    placements.map(([x, y, angle, scale]) => transformPath(path, { x, y, angle, scale })).join('');
  return (
    <>
      <Stroke color={color} width={0.9} d={repeatPath(STEM_PATH)} />
      <Fill color={color} d={repeatPath(BLADE_PATH)} />
      <Stroke color="light" width={0.45} opacity={0.4} d={repeatPath(VEINS_PATH)} />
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

export function Wildflowers({ color = 'light', ...placement }: ColoredPlacement) {
  return (
    <Group {...placement}>
      <Stroke
        color="deep"
        width={0.8}
        d="M0 0q1-16-2-30M-5 0q-2-12-8-20M5 0q1-13 7-23M15 0q1-6 5-11M0-9l4-6M-7-8l-6-2"
      />
      <Stroke
        color={color}
        width={2.8}
        d="M-2-32h.1M-5-30h.1M1-30.5h.1M-14-22h.1M-16-19h.1M-11-22h.1M13-25h.1M10-25h.1M15-22h.1M21-12h.1"
      />
    </Group>
  );
}

/** A five-petalled flower head centered on its origin. */
export function Blossom({ color = 'paper', ...placement }: ColoredPlacement) {
  return (
    <Group {...placement}>
      <Fill
        color={color}
        d="M-2-3C-9-13 8-14 2.5-3 11-12 16 3 4 1.5 15 7 2 16 0 4-2 16-15 6-4 1-16 3-11-12-2-3z"
      />
      <Oval color="gold" x={0} y={0} rx={2.4} />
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
