import type { Placement } from './primitives';

const COORDINATE_PAIR_PATTERN = /(-?[\d.]+) (-?[\d.]+)/g;

/**
 * Scales, rotates and then translates `path`.
 * `path` must use only absolute commands whose arguments are "x y" pairs.
 */
export function transformPath(
  path: string,
  { x, y, scale = 1, angle = 0 }: Omit<Placement, 'mirrored'>
) {
  const radians = (angle * Math.PI) / 180;
  const scaledCosine = Math.cos(radians) * scale;
  const scaledSine = Math.sin(radians) * scale;
  return path.replace(COORDINATE_PAIR_PATTERN, (_pair, sourceX: string, sourceY: string) => {
    const targetX = x + Number(sourceX) * scaledCosine - Number(sourceY) * scaledSine;
    const targetY = y + Number(sourceX) * scaledSine + Number(sourceY) * scaledCosine;
    return `${targetX.toFixed(2)} ${targetY.toFixed(2)}`;
  });
}

export type CopyPlacement = readonly [x: number, y: number, angle: number, scale: number];

/** Joins one copy of `path` per placement, so that the copies share one native node. */
export function repeatPath(path: string, placements: readonly CopyPlacement[]) {
  return placements
    .map(([x, y, angle, scale]) => transformPath(path, { x, y, angle, scale }))
    .join('');
}
