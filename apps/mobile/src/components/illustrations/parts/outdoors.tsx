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

/** Two distant ridges that stand on the horizon at `y`. */
export function Hills({ y, mirrored = false }: Pick<Placement, 'y' | 'mirrored'>) {
  return (
    <Group x={160} y={y} mirrored={mirrored}>
      <Fill color="haze" d="M-160-18c40-8 56 4 96 4S0-30 44-28s66 18 116 6V90h-320z" />
      <Gradient color="far" to="haze" d="M-160-30c50-12 84 24 150 26S100-20 160-14v50h-320z" />
    </Group>
  );
}

/** Still water from `y` to the bottom edge. */
export function Water({ y }: Pick<Placement, 'y'>) {
  return (
    <>
      <Gradient color="horizon" to="mid" d={`M0 ${y}h320V190H0z`} />
      <Stroke
        color="light"
        opacity={0.35}
        width={0.8}
        d={`M30 ${y + 8}h34m60 3h22m90-4h40m-190 15h30m90 3h44m-226 14h26m210 5h30`}
      />
    </>
  );
}

export function Ripples(placement: Placement) {
  return (
    <Group {...placement}>
      <Stroke
        color="light"
        opacity={0.6}
        width={0.7}
        d="M-9-3a15 3.6 0 1 0 18 0M-21-4a26 6.5 0 0 0 14 10.2M3 6.4A26 6.5 0 0 0 21-4M-37-1q-2 5 10 8M37-1q2 6-16 9"
      />
    </Group>
  );
}

export function Cottage(placement: Placement) {
  return (
    <Group {...placement}>
      <Glow x={0} y={-8} rx={40} opacity={0.6} />
      <Fill color="paperShade" d="M-4-17h26V2H-4z" />
      <Fill color="paper" d="M-20 2v-18l10-12L0-16V2z" />
      <Fill color="deep" d="M-10-30H8v-5h4v5h3l10 15H0l-10-12-11 12-1-1zM14-10h5V2h-5z" />
      <Fill color="gold" d="M-14-13h7v8h-7zM4-11h6v6H4z" />
    </Group>
  );
}

export function Bench(placement: Placement) {
  return (
    <Group {...placement}>
      <Shadow x={2} y={0} rx={32} />
      <Stroke color="deep" width={1.8} d="M-20 0v-28M20 0v-28M-26-12v-7h6M26-12v-7h-6" />
      <Stroke color="accent" width={3.6} d="M-23-27h46M-23-21h46M-26-12h52" />
    </Group>
  );
}

export function StreetLamp(placement: Placement) {
  return (
    <Group {...placement}>
      <Glow x={0} y={-64} rx={46} opacity={1} />
      <Fill color="deep" d="M-3 0l2-16v-42h-3l-4-13 8-6 8 6-4 13H1v42L3 0z" />
      <Fill color="light" d="M-6-70H6L3-59.5h-6z" />
    </Group>
  );
}

/** A perched songbird that faces right. */
export function Bird({ color = 'accent', ...placement }: ColoredPlacement) {
  return (
    <Group {...placement}>
      <Fill color={color} d="M10-18C13-8 7-2 0-2q-7 0-10-4z" />
      <Fill
        color="deep"
        d="M-22-2l12-8q7-4 9-10c2-6 10-6 11-1l4 1.5-4 1.5q-5-1-6 4-1 8-14 8L-20 0zM-2-3h1v4h-1zM2-3h1v4H2z"
      />
    </Group>
  );
}
