import type { ReactNode } from 'react';

import {
  Cottage,
  Envelope,
  Fill,
  Flock,
  Gradient,
  Group,
  LeafShadow,
  Oval,
  Shelf,
  Stroke,
  Tree,
  Vase,
  Wall,
  WindowLight,
  type Placement,
} from '../parts';

export function KeysAndLetters() {
  return (
    <>
      <Wall />
      <WindowLight x={190} y={0} mirrored />
      <Envelope x={128} y={68} scale={1.2} angle={-10} color="paperShade" />
      <Envelope x={144} y={77} scale={1.25} />
      <Vase x={220} y={100} color="accent" />
      <Shelf x={160} y={100} />
      <Stroke color="deep" width={2} d="M136 107v9q0 5 5 5M184 107v9q0 5 5 5" />
      <Stroke color="paper" width={1.6} d="M138 118a7 7 0 1 0 .1 0M186 118a7 7 0 1 0 .1 0" />
      <Stroke color="gold" width={3.6} d="M138 130a6 6 0 1 0 .1 0M138 142v24h6M138 159h5" />
      <Fill color="accent" d="M186 130l13 12h-3v16h-20v-16h-3z" />
      <Fill color="light" d="M183 145h6v7h-6z" />
    </>
  );
}

/** A print that hangs from its origin. `children` are drawn relative to its horizon. */
function PeggedPhoto({ children, ...placement }: Placement & { children: ReactNode }) {
  return (
    <Group {...placement}>
      <Fill color="deep" opacity={0.15} d="M-31 4h68v82h-68z" />
      <Fill color="paper" d="M-34 0h68v82h-68z" />
      <Gradient color="zenith" to="horizon" d="M-29 6h58v58h-58z" />
      <Fill color="mid" d="M-29 54q29-8 58 0v12h-58z" />
      <Group x={0} y={56}>
        {children}
      </Group>
      <Stroke color="woodShade" width={4.5} d="M0-7V7" />
    </Group>
  );
}

export function PhotosOnLine() {
  return (
    <>
      <Wall />
      <LeafShadow x={-8} y={84} scale={1.2} />
      <Stroke color="deep" d="M0 26q160 52 320 0" />
      <PeggedPhoto x={82} y={46} angle={7}>
        <Cottage x={0} y={0} scale={0.8} />
      </PeggedPhoto>
      <PeggedPhoto x={160} y={53} angle={-2} scale={1.1}>
        <Tree x={0} y={2} scale={0.42} />
      </PeggedPhoto>
      <PeggedPhoto x={240} y={46} angle={-8}>
        <Oval color="gold" x={8} y={-24} rx={8} />
        <Fill color="paper" opacity={0.8} d="M2-6h4C0 0 10 4 8 10H-10C-6 2 0 0 2-6z" />
        <Flock x={-14} y={-30} scale={0.8} />
      </PeggedPhoto>
    </>
  );
}
