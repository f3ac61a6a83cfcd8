import { Fill, Gradient, Group, type ColoredPlacement, type Placement } from './primitives';

const CROWN_PATH =
  'M52-58q2 2 0 5q2 4-2 5q0 4-5 4q0 3-3 3q2 2-1 4q2 3-1 5q0 6-6 6q-4 4-8 0q-4 3-7-1q-4 5-9 1q-2 4-7 2q-2 4-6 1q-4 6-10 2q-4 2-6-2q-4 2-6-3q-6 0-6-6q-2 2-4-1q-5 2-7-3q-5 2-7-3q-3 0-3-3q-2-4 2-6q-2-2 1-4q0-4 5-4q-4-4 0-7q-4-2-2-7q-4-4 0-7q0-4 4-5q0-6 6-5q3-5 8-2q1-5 6-4q-2-4 3-6q1-3 4-2q0-6 5-6q4-2 7 2q4-1 5 3q4 0 5 4q3-4 7-1q4-4 7 0q4-2 6 2q4-2 5 2q6 3 3 9q4 2 2 7q4 2 2 6q4 0 4 3q5 0 5 5q6 2 4 7z';
const LOWER_FOLIAGE_PATH =
  'M-17-43q2 1 1 3q0 5-5 5q-3 4-7 1q-6 5-11-1q-3 2-5-1q-4 2-6-2q-2-2 0-5q0-4 3-4q0-5 5-5q0-4 5-4q4-4 8 0q5-1 6 4q3 0 3 3q4 2 3 6zM50-45q2 2 0 5q-2 4-5 2q-2 4-6 1q-4 4-8 1q-6 4-10-2q-2 0-3-2q-2-2 0-5q-1-4 3-5q0-5 5-5q0-4 5-4q3-2 5 1q6-2 7 4q4 0 4 5q4 0 3 4zM41-69q2 2-1 4q0 3-3 3q-1 4-5 3q-6 6-12 0q-5 2-7-3q-3 1-4-2q-4-1-3-5q-3-3 0-6q0-3 3-3q2-6 8-4q2-4 6-2q2-2 5 0q6-2 8 3q5 1 4 6q4 2 1 6z';
const UPPER_FOLIAGE_PATH =
  'M19-86q2 2 1 4q0 2-2 3q0 4-5 4q-4 6-10 1q-4 4-8 0q-4 2-6-1q-6 4-9-2q-4 1-5-3q-4 0-3-4q-2-4 2-5q0-6 5-6q1-3 4-2q1-5 6-4q2-4 6-1q2-4 7-2q4-2 5 2q6-1 7 5q4 2 2 6q4 1 3 5z';
const SIDE_FOLIAGE_PATH =
  'M-8-66q3 2 1 5q1 2-1 3q-2 6-8 3q-4 4-8 0q-5 3-8-2q-4 2-7-2q-4 2-6-3q-2-2 0-5q0-4 3-4q0-6 6-5q1-4 5-3q1-4 5-3q4-3 7 1q6-1 7 5q4 1 3 5q3 2 1 5zM30-61q0 3-3 3q-2 4-6 3q-2 4-6 1q-4 4-7 0q-5 1-6-4q-2-2 0-3q-2-4 1-6q0-4 4-5q4-4 8-1q4-2 5 2q4-1 5 3q6 1 5 7z';
const INNER_LEAVES_PATH =
  'M13-69q2 2 0 4-2-2 0-4zM-11-62q3 0 3 3-3 0-3-3zM2-78q3 0 3 3-3 0-3-3zM12-55q3 0 3 3-3 0-3-3zM-18-69q0 3-3 3 0-3 3-3zM15-72q3 0 3 3-3 0-3-3zM-4-49q3 0 3 3-3 0-3-3zM-10-81q2 2 0 4-2-2 0-4zM19-59q2 2 0 4-2-2 0-4zM-22-58q0 3-3 3 0-3 3-3zM11-85q0 3-3 3 0-3 3-3zM9-50q3 0 3 3-3 0-3-3zM-18-77q2 2 0 4-2-2 0-4zM27-69q0 3-3 3 0-3 3-3zM-17-47q0 3-3 3 0-3 3-3zM-4-89q3 0 3 3-3 0-3-3zM21-50q0 3-3 3 0-3 3-3zM-27-65q0 3-3 3 0-3 3-3zM18-84q3 0 3 3-3 0-3-3zM-4-46q2 2 0 4-2-2 0-4zM-15-85q0 3-3 3 0-3 3-3zM34-62q0 3-3 3 0-3 3-3zM-30-50q2 2 0 4-2-2 0-4zM8-94q3 0 3 3-3 0-3-3zM16-46q3 0 3 3-3 0-3-3zM-32-73q2 2 0 4-2-2 0-4zM29-77q2 2 0 4-2-2 0-4zM-17-41q3 0 3 3-3 0-3-3zM-9-96q0 3-3 3 0-3 3-3zM31-55q2 2 0 4-2-2 0-4zM-37-57q2 2 0 4-2-2 0-4zM15-94q0 3-3 3 0-3 3-3zM10-35q2 2 0 4-2-2 0-4zM-30-87q3 0 3 3-3 0-3-3zM39-69q2 2 0 4-2-2 0-4zM-30-46q0 3-3 3 0-3 3-3zM0-101q3 0 3 3-3 0-3-3zM28-41q2 2 0 4-2-2 0-4zM-40-69q0 3-3 3 0-3 3-3zM28-88q0 3-3 3 0-3 3-3zM-6-35q2 2 0 4-2-2 0-4zM-22-93q3 0 3 3-3 0-3-3zM40-60q2 2 0 4-2-2 0-4zM-39-53q2 2 0 4-2-2 0-4z';
const OUTER_LEAVES_PATH =
  'M-48-37q2 2 0 4-2-2 0-4zM-55-50q0 3-3 3 0-3 3-3zM-53-66q2 2 0 4-2-2 0-4zM-48-78q2 2 0 4-2-2 0-4zM-38-92q0 3-3 3 0-3 3-3zM-32-98q3 0 3 3-3 0-3-3zM-15-107q2 2 0 4-2-2 0-4zM-8-109q0 3-3 3 0-3 3-3zM9-109q0 3-3 3 0-3 3-3zM20-105q2 2 0 4-2-2 0-4zM36-94q0 3-3 3 0-3 3-3zM44-84q3 0 3 3-3 0-3-3zM53-68q3 0 3 3-3 0-3-3zM55-59q2 2 0 4-2-2 0-4zM55-46q0 3-3 3 0-3 3-3zM48-37q0 3-3 3 0-3 3-3z';

const FOLIAGE_COLORS = {
  summer: ['leafLight', 'leaf', 'leafShade'],
  autumn: ['light', 'gold', 'accent'],
} as const;

/** A mature linden, 108 units tall. */
export function Tree({
  season = 'summer',
  ...placement
}: Placement & { season?: keyof typeof FOLIAGE_COLORS }) {
  const [highlight, base, shade] = FOLIAGE_COLORS[season];
  return (
    <Group {...placement}>
      <Gradient color={base} to={shade} d={CROWN_PATH} />
      <Fill color={base} opacity={0.8} d={OUTER_LEAVES_PATH} />
      <Fill
        color="deep"
        d="M-10 1q6-4 6.5-16v-10Q-6-36-18-52q10 10 15 18 2-16-5-36Q-2-58 0-46q2-8 8-14Q2-46 3-32q5-9 16-16Q7-36 4-25q-1 21 7 26z"
      />
      <Gradient color={base} to={shade} d={LOWER_FOLIAGE_PATH} />
      <Gradient color={highlight} opacity={0.9} d={UPPER_FOLIAGE_PATH} />
      <Gradient color={highlight} opacity={0.75} d={SIDE_FOLIAGE_PATH} />
      <Fill color={highlight} opacity={0.55} d={INNER_LEAVES_PATH} />
    </Group>
  );
}

/** A distant stand of trees in silhouette. */
export function Grove({ color = 'mid', ...placement }: ColoredPlacement) {
  return (
    <Group {...placement}>
      <Gradient
        color={color}
        d="M-44 8q2-11 16-12-2-9 5-10 2-8 8-4 6 0 5 8h18q-1-6 5-7 6-2 8 5 6 1 4 7 14 1 20 13z"
      />
      <Fill
        color={color}
        d="M-1 2v-7q-9 1-10-5-3-5 1-9 0-6 5-7 4-5 8-1 6 1 6 7 5 4 2 9 0 7-10 6v7zM17.5 2v-4c-8 0-5-16 .5-16s8 16 .5 16v4z"
      />
    </Group>
  );
}
