import { Fill, Gradient, Group, Stroke, type ColoredPlacement, type Placement } from './primitives';

const FOLIAGE_COLORS = {
  summer: ['leafLight', 'leaf', 'leafShade'],
  autumn: ['glow', 'gold', 'accent'],
} as const;

/** A mature linden, 108 units tall. */
export function Tree({
  season = 'summer',
  ...placement
}: Placement & { season?: keyof typeof FOLIAGE_COLORS }) {
  const [highlight, base, shade] = FOLIAGE_COLORS[season];
  return (
    <Group {...placement}>
      <Gradient
        color={base}
        to={shade}
        d="M-30-27c-14 3-24-8-19-19-7-9-2-20 6-23-2-11 5-19 14-20 1-11 11-16 19-14 7-8 21-6 26 4 11 0 18 9 16 18 10 3 15 13 11 22 10 7 9 21-1 25-2 9-14 12-22 8-14 5-36 6-50-1z"
      />
      <Fill
        color="deep"
        d="M-10 1q6-4 6.5-16v-12q-3-9-23-21l1-1q14 7 22 15 1-16-6-34l1.5-.5Q-2-58 0-48q4-12 13-22l1 1Q3-53 3-33q8-9 24-15l.5 1Q9-37 4-26q-1 22 7 27z"
      />
      <Gradient
        color={highlight}
        opacity={0.9}
        d="M-43-69c-2-11 5-19 14-20 1-11 11-16 19-14 7-8 21-6 26 4 4 9-2 16-10 15 0 10-10 15-18 11-4 10-14 11-20 8-5 2-10 0-11-4zM6-62c0-9 8-14 15-11 8-4 17 2 16 10 7 4 6 16-3 18H12c-9-2-12-12-6-17zM-44-47c0-8 8-13 15-9 8-3 16 4 14 12l-6 14h-18c-7-4-9-11-5-17z"
      />
      <Stroke
        color={highlight}
        width={2.2}
        opacity={0.75}
        d="M20-87l1.5-1M25-80l2 .5M14-80l1-1.5M-5-66l1-1.5M-19-61l-2-1M37-41l2-1M30-34l2 1M21-33l1-1M-15-31l-2-1"
      />
    </Group>
  );
}

/** Three distant trees in silhouette. */
export function Grove({ color = 'mid', ...placement }: ColoredPlacement) {
  return (
    <Group {...placement}>
      <Fill
        color={color}
        d="M-.7 2v-7C-14-5-9-28 0-28S14-5 .7-5v7zM-16.5 2v-5c-10 0-6-16 .5-16s10 16 .5 16v5zM14.5 2v-4c-8 0-5-13 .5-13s8 13 .5 13v4z"
      />
    </Group>
  );
}
