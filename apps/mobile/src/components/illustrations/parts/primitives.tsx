import { useId, type ReactNode } from 'react';
import { Defs, Ellipse, G, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

import type { SceneColorName } from '@/theme/sceneColors';

import { useSceneTheme } from '../SceneContext';

/** Positions a part's origin in viewBox units. A standing part's origin is its bottom center. */
export interface Placement {
  x: number;
  y: number;
  scale?: number;
  /** Degrees clockwise. */
  angle?: number;
  mirrored?: boolean;
}

export interface ColoredPlacement extends Placement {
  color?: SceneColorName;
}

function formatTransform({ x, y, scale = 1, angle = 0, mirrored = false }: Placement) {
  return `translate(${x} ${y}) rotate(${angle}) scale(${mirrored ? -scale : scale} ${scale})`;
}

// useId's delimiters are invalid inside url(#id).
function useGradientId() {
  return useId().replace(/\W/g, '');
}

export function Group({ children, ...placement }: Placement & { children: ReactNode }) {
  return <G transform={formatTransform(placement)}>{children}</G>;
}

interface PathProps {
  d: string;
  color: SceneColorName;
  opacity?: number;
}

export function Fill({ d, color, opacity = 1 }: PathProps) {
  const { colors } = useSceneTheme();
  return <Path d={d} fill={colors[color]} fillOpacity={opacity} />;
}

/** A path filled from `color` at its top to `to` at its bottom, or to transparent without `to`. */
export function Gradient({ d, color, to, opacity = 1 }: PathProps & { to?: SceneColorName }) {
  const { colors } = useSceneTheme();
  const gradientId = useGradientId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0%" y1="0%" x2="0%" y2="100%">
          <Stop offset={0} stopColor={colors[color]} stopOpacity={opacity} />
          <Stop offset={1} stopColor={colors[to ?? color]} stopOpacity={to ? opacity : 0} />
        </LinearGradient>
      </Defs>
      <Path d={d} fill={`url(#${gradientId})`} />
    </>
  );
}

/** A round-capped line. A subpath of `h.1` renders as a dot of diameter `width`. */
export function Stroke({ d, color, width = 1.2, opacity = 1 }: PathProps & { width?: number }) {
  const { colors } = useSceneTheme();
  return (
    <Path
      d={d}
      fill="none"
      stroke={colors[color]}
      strokeWidth={width}
      strokeOpacity={opacity}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

interface EllipseProps {
  x: number;
  y: number;
  rx: number;
  ry?: number;
  opacity?: number;
}

export function Oval({
  x,
  y,
  rx,
  ry = rx,
  color,
  opacity = 1,
}: EllipseProps & { color: SceneColorName }) {
  const { colors } = useSceneTheme();
  return <Ellipse cx={x} cy={y} rx={rx} ry={ry} fill={colors[color]} fillOpacity={opacity} />;
}

export function Glow({ x, y, rx, ry = rx, opacity = 0.9 }: EllipseProps) {
  const { colors } = useSceneTheme();
  const gradientId = useGradientId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={colors.glow} stopOpacity={opacity} />
          <Stop offset={0.35} stopColor={colors.glow} stopOpacity={opacity * 0.48} />
          <Stop offset={0.7} stopColor={colors.glow} stopOpacity={opacity * 0.13} />
          <Stop offset={1} stopColor={colors.glow} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse cx={x} cy={y} rx={rx} ry={ry} fill={`url(#${gradientId})`} />
    </>
  );
}

export function Shadow({ x, y, rx }: Pick<EllipseProps, 'x' | 'y' | 'rx'>) {
  return <Oval x={x} y={y} rx={rx} ry={rx / 8} color="deep" opacity={0.2} />;
}
