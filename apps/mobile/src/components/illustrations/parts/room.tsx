import type { ReactNode } from 'react';

import { useSceneTheme } from '../SceneContext';
import { LeafShadow } from './plants';
import {
  Fill,
  Glow,
  Gradient,
  Group,
  Shadow,
  Stroke,
  type ColoredPlacement,
  type Placement,
} from './primitives';

export function Wall() {
  const { isDark } = useSceneTheme();
  return (
    <>
      <Gradient color={isDark ? 'near' : 'haze'} to={isDark ? 'wall' : 'far'} d="M0 0h320v220H0z" />
      <Glow x={160} y={80} rx={190} ry={150} opacity={isDark ? 0.2 : 0.5} />
    </>
  );
}

/** The light that a window casts on a wall below its origin, with the shadow of a branch. */
export function WindowLight(placement: Placement) {
  const { isDark } = useSceneTheme();
  return (
    <Group {...placement}>
      <Gradient
        color="light"
        opacity={isDark ? 0.2 : 0.85}
        d="M-132-14h56L0 200h-66zM-69-14h56L74 200H8zM-6-14h24l92 214H82z"
      />
      <LeafShadow x={-140} y={-12} scale={1.25} />
    </Group>
  );
}

export function Floor({ y }: Pick<Placement, 'y'>) {
  return (
    <>
      <Gradient color="far" to="mid" d={`M0 ${y}h320V180H0z`} />
      <Fill color="paper" opacity={0.3} d={`M0 ${y}h320v-6H0z`} />
    </>
  );
}

/** A tabletop from `y` to the bottom edge. */
export function Table({ y }: Pick<Placement, 'y'>) {
  return (
    <>
      <Gradient color="wood" to="woodShade" d={`M0 ${y}h320V215H0z`} />
      <Stroke
        color="woodShade"
        opacity={0.35}
        width={0.7}
        d={`M0 ${y + 12}q40-2 84 0m150-3q40 2 86 0M20 ${y + 32}q60 3 110 0m70-4q60-3 120 1`}
      />
    </>
  );
}

export function Shelf(placement: Placement) {
  return (
    <Group {...placement}>
      <Gradient color="deep" opacity={0.2} d="M-100 6h200l12 22H-88z" />
      <Fill color="woodShade" d="M-78 5h5v17q-5 0-5-6zM73 5h5v17q-5 0-5-6z" />
      <Fill color="wood" d="M-102 0h204v4q0 3-3 3H-99q-3 0-3-3z" />
    </Group>
  );
}

/** A two-drawer cabinet whose top is 40 units above its origin. */
export function SideTable(placement: Placement) {
  return (
    <Group {...placement}>
      <Shadow x={2} y={0} rx={24} />
      <Fill color="woodShade" d="M-19-38h38v31h-2l-1 7h-2l-1-7h-26l-1 7h-2l-1-7h-2z" />
      <Fill color="wood" d="M-21-40h42v3h-42zM-16-34h32v11h-32zM-16-21h32v11h-32z" />
      <Stroke color="deep" width={2.2} d="M0-28.5h.1M0-15.5h.1" />
    </Group>
  );
}

/** A framed botanical print, 34 by 44 units, centered on its origin. */
export function Picture(placement: Placement) {
  return (
    <Group {...placement}>
      <Fill color="paper" opacity={0.8} d="M-17-22h34v44h-34z" />
      <Fill
        color="leaf"
        d="M-3 15Q-2 0 1-8q-3-5 3-9 3 6-2 9Q-1 0-2 15zM-2 9q-8 0-9-7 8 0 9 7zM-2 10q2-8 11-6-3 7-11 6zM-1 1q-7-1-7-9 7 2 7 9zM0 1q2-8 10-7Q8 1 0 1z"
      />
      <Stroke color="woodShade" width={1.6} d="M-17-22h34v44h-34z" />
    </Group>
  );
}

/** A window 100 units square. `children` are drawn in its sky, relative to the sill's center. */
export function Window({ children, ...placement }: Placement & { children?: ReactNode }) {
  return (
    <Group {...placement}>
      <Gradient color="zenith" to="horizon" d="M-50-100H50v84H-50z" />
      {children}
      <Fill color="far" d="M-50-28q24-12 52-1t48-3V0H-50z" />
      <Fill color="mid" d="M-50-8q26 0 54-10t46-4V0H-50z" />
      <Stroke color="paper" width={2.4} d="M-50 0v-100H50V0M-28 0v-100M28 0v-100" />
      <Stroke color="paper" width={1} d="M-50-67h22M28-67h22M-50-34h22M28-34h22" />
      <Stroke color="paper" width={5} d="M-56 0H56" />
    </Group>
  );
}

/** A left-hand curtain, drawn back, that hangs 140 units from its origin. */
export function Curtain({ color = 'decor', ...placement }: ColoredPlacement) {
  return (
    <Group {...placement}>
      <Fill
        color={color}
        d="M-20 0h46C26 44 14 78-2 94q8 20 8 46-7 3-13 0-7 3-14 0 0-26 4-46-5-44-3-94z"
      />
      <Fill
        color="deep"
        opacity={0.16}
        d="M-10 0h5q1 52-8 92zM8 0h6Q10 58-8 92 6 50 8 0zM-17 92H0l-2 4h-15zM-10 98l6 43-6-1z"
      />
    </Group>
  );
}

export function Lamp({ color = 'accent', ...placement }: ColoredPlacement) {
  return (
    <Group {...placement}>
      <Glow x={0} y={-40} rx={74} />
      <Fill color={color} d="M-1.5-34h3v7C13-22 14-7 6 0H-6c-8-7-7-22 4.5-27z" />
      <Fill color="deep" opacity={0.18} d="M1.5-27C13-22 14-7 6 0H0q10-12 1.5-27z" />
      <Gradient
        color="gold"
        to="light"
        d="M-11-60h22q2 0 2.5 2L22-33q-22 4-44 0l8.5-25q.5-2 2.5-2z"
      />
    </Group>
  );
}

/** An upholstered chair in profile that faces right. */
export function Chair({ color = 'accent', ...placement }: ColoredPlacement) {
  return (
    <Group {...placement}>
      <Shadow x={0} y={0} rx={32} />
      <Fill color={color} d="M-31-62c-2-9 10-12 13-3l8 32h29c9 0 9 13 0 13h-33q-7 0-9-8z" />
      <Stroke color="woodShade" width={2.8} d="M-22 0l8-20-4-22 36-1M13-43 19 0M-14-19h30" />
    </Group>
  );
}

/** A bed in profile, 150 units long, with its head on the left. */
export function Bed({ color = 'near', ...placement }: ColoredPlacement) {
  return (
    <Group {...placement}>
      <Shadow x={0} y={0} rx={80} />
      <Stroke color="woodShade" width={5} d="M-72 0v-64M74 0v-40M-72-14H74" />
      <Fill color="paperShade" d="M-69-34H70v18H-69z" />
      <Fill color="paper" d="M-68-53q26-3 38 16-20 7-37 2-4-9-1-18z" />
      <Fill color={color} d="M-30-40q30-6 56-2t38 1q8 1 8 10V-8Q20-3-32-8z" />
      <Fill color="paper" d="M-32-40q8-4 19-3-5 18-2 37l-20-1q-3-18 3-33z" />
      <Stroke
        color="paper"
        opacity={0.25}
        width={0.8}
        d="M4-42Q0-24 3-7M24-41q-3 18 0 34M44-39q-2 16 0 31M60-39q0 16 1 30M-14-30q44 3 85 0M-14-18q44 3 85 0"
      />
    </Group>
  );
}
