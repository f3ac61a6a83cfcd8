import { Leaves } from './plants';
import {
  Fill,
  Group,
  Oval,
  Shadow,
  Stroke,
  type ColoredPlacement,
  type Placement,
} from './primitives';
import { repeatPath } from './transformPath';

function buildPetalsPath(scale: number) {
  return repeatPath(
    'M0 0 C-7 -6 -7 -13 -2 -13 Q0 -12 1 -13 C7 -14 7 -6 0 0Z',
    [0, 70, 146, 214, 290].map((angle) => [0, 0, angle, scale])
  );
}

const OUTER_PETALS_PATH = buildPetalsPath(1);
const INNER_PETALS_PATH = buildPetalsPath(0.52);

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

/** An open wild rose, 26 units across, centered on its origin. */
export function Blossom(placement: Placement) {
  return (
    <Group {...placement}>
      <Stroke color="petalShade" width={0.9} d={OUTER_PETALS_PATH} />
      <Fill color="petal" d={OUTER_PETALS_PATH} />
      <Fill color="petalShade" opacity={0.7} d={INNER_PETALS_PATH} />
      <Oval color="gold" x={0} y={0} rx={1.9} />
      <Stroke
        color="woodShade"
        width={0.8}
        d="M0-3.2h.1M2.3-2.2h.1M3.3.2h.1M2 2.6h.1M-.4 3.3h.1M-2.6 2h.1M-3.2-.4h.1M-2-2.4h.1"
      />
    </Group>
  );
}

/** A jug of wild roses, 84 units tall. */
export function Bouquet({ color = 'paper', ...placement }: ColoredPlacement) {
  return (
    <Group {...placement}>
      <Shadow x={4} y={1.5} rx={17} />
      <Stroke
        color="leafShade"
        width={0.9}
        d="M-2-30q-2-14-14-26M0-30l2-38M2-30q4-14 16-22M-2-34q-8-30-16-42M3-34q10-26 22-36"
      />
      <Leaves
        color="leafShade"
        placements={[
          [-9, -41, -100, 0.9],
          [8, -40, 105, 0.8],
          [-1, -47, 0, 1],
        ]}
      />
      <Leaves
        placements={[
          [-22, -54, -80, 0.85],
          [11, -64, 45, 0.8],
          [-9, -65, -30, 0.7],
        ]}
      />
      <Fill color="petalShade" d="M-17 -74q-7-1-4-9 8 3 4 9zM24-69q-3-7 5-9 2 8-5 9z" />
      <Blossom x={-14} y={-55} scale={0.85} />
      <Blossom x={2} y={-69} scale={0.8} angle={20} />
      <Blossom x={15} y={-51} scale={0.9} angle={40} />
      <Stroke color={color} width={2.6} d="M9-28c14-2 13 16 3 18" />
      <Fill color={color} d="M-13-35 10-34C7-23 19-14 11 0h-22c-8-14 5-23-2-35z" />
      <Fill color="deep" opacity={0.12} d="M5-34h5C7-23 19-14 11 0H3c10-12 0-22 2-34z" />
    </Group>
  );
}

/** A thorny cane that arches up and to the right. */
export function Bramble({ color = 'near', ...placement }: ColoredPlacement) {
  return (
    <Group {...placement}>
      <Fill color={color} d="M-2 0C-10-70 14-128 78-134 16-125-6-70 2 0z" />
      <Fill
        color={color}
        d="M-2-24l-8-5 8-2zM0-60q-18-2-20-18 18 2 20 18zM9-84q10-12 25-5-12 12-25 5zM41-121q-3-15 10-22 4 14-10 22zM76-134q10-8 21 0-11 7-21 0zM-1-48l8-1-7-6zM4-72l-6-8 8 2zM14-94l9 1-6-6zM31-114l-1-9 6 5zM52-127l7 4-1-7z"
      />
    </Group>
  );
}
