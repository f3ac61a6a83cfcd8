import type { BodyRegion } from '@linden/shared';

type Point = readonly [x: number, y: number];

/** The figure is symmetric about x = 0. */
export const BODY_VIEW_BOX = '-110 -20 220 450';

// prettier-ignore
const RIGHT_HALF_POINTS: readonly Point[] = [
  // Head and neck
  [8, 2], [19.5, 12], [22, 29], [19, 43], [14.5, 52], [10.5, 57], [10.5, 66],
  // Shoulder and outer arm
  [14, 72], [28, 78], [42, 81], [50, 91], [52, 108], [55, 128], [58, 146], [65, 164], [69, 186],
  // Hand
  [72, 202], [79, 208], [86, 219], [83, 222], [77.5, 215], [81, 228], [81, 240], [75, 243],
  [68, 234], [64, 220], [63, 206],
  // Inner arm
  [56, 188], [47, 168], [43, 150], [38, 132], [36, 113],
  // Torso
  [34, 113], [33, 132], [30, 153], [32, 171], [38, 192],
  // Outer leg
  [40, 216], [37, 246], [31, 276], [30, 292], [32, 314], [27, 344], [21, 372],
  // Foot
  [22, 382], [31, 394], [30, 401], [17, 401], [8, 400], [8.5, 385],
  // Inner leg
  [10, 372], [8, 346], [6, 318], [9, 294], [7, 276], [4.5, 246], [3, 220], [2, 210],
];

function formatMidpoint([startX, startY]: Point, [endX, endY]: Point): string {
  return `${(startX + endX) / 2} ${(startY + endY) / 2}`;
}

/** Returns a closed quadratic B-spline, which has no corners. */
function createSmoothPath(controlPoints: readonly Point[]): string {
  const commands = [...controlPoints, ...controlPoints.slice(0, 1)].map((point, index) => {
    const nextPoint = controlPoints[(index + 1) % controlPoints.length] ?? point;
    const midpoint = formatMidpoint(point, nextPoint);
    return index === 0 ? `M${midpoint}` : `Q${point.join(' ')} ${midpoint}`;
  });
  return `${commands.join('')}Z`;
}

export const BODY_PATH = createSmoothPath([
  ...RIGHT_HALF_POINTS,
  ...RIGHT_HALF_POINTS.map(([x, y]): Point => [-x, y]).reverse(),
]);

/** The spine and shoulder blades. Without them, a glow on the back reads as the chest. */
export const BACK_DETAIL_PATH = 'M0 80V176M11 97Q10 117 23 124M-11 97Q-10 117-23 124';

interface GlowEllipse {
  cx: number;
  cy: number;
  rx: number;
  ry: number;
}

function createMirroredPair(ellipse: GlowEllipse): GlowEllipse[] {
  return [ellipse, { ...ellipse, cx: -ellipse.cx }];
}

export const REGION_ELLIPSES: Record<BodyRegion, readonly GlowEllipse[]> = {
  feet: createMirroredPair({ cx: 18, cy: 390, rx: 38, ry: 38 }),
  legs: createMirroredPair({ cx: 20, cy: 288, rx: 42, ry: 105 }),
  back: [{ cx: 0, cy: 140, rx: 48, ry: 78 }],
  hands: createMirroredPair({ cx: 74, cy: 222, rx: 35, ry: 42 }),
  shoulders: [{ cx: 0, cy: 84, rx: 92, ry: 30 }],
  face: [{ cx: 0, cy: 31, rx: 44, ry: 48 }],
};
