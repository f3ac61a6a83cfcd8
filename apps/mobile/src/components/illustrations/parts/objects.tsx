import {
  Fill,
  Gradient,
  Group,
  Oval,
  Shadow,
  Stroke,
  type ColoredPlacement,
  type Placement,
} from './primitives';

export function Cup({ color = 'paper', ...placement }: ColoredPlacement) {
  return (
    <Group {...placement}>
      <Shadow x={2} y={0} rx={19} />
      <Stroke color={color} width={2.6} d="M12-18c12-3 11 12-2 12" />
      <Fill color={color} d="M-14-22a14 3.4 0 0 1 28 0C14-8 11 0 5 0H-5c-6 0-9-8-9-22z" />
      <Fill color="deep" opacity={0.12} d="M14-22C14-8 11 0 5 0H0q7-5 7-19z" />
      <Oval color="woodShade" x={0} y={-22} rx={12} ry={2.2} />
    </Group>
  );
}

export function Steam(placement: Placement) {
  // Drawn downward and rotated, so that the gradient fades toward the top.
  return (
    <Group {...placement} angle={180}>
      <Gradient
        color="paper"
        d="M2 0C-7 12 9 18 2 30-3 38 2 44 6 48 1 38 10 34 10 25 9 15-1 11 2 0zM-5 1c-8 9 2 14-4 27 12-11 1-18 4-27z"
      />
    </Group>
  );
}

/** A book lying flat, 10 units thick. */
export function Book({ color = 'decor', ...placement }: ColoredPlacement) {
  return (
    <Group {...placement}>
      <Fill color={color} d="M-26-10h55V0h-55c-5 0-5-10 0-10z" />
      <Fill color="paper" d="M-23-8h52q-2 3 0 6h-52c-3 0-3-6 0-6z" />
    </Group>
  );
}

/** A closed journal, 60 by 80 units, centered on its origin. */
export function Journal({ color = 'near', ...placement }: ColoredPlacement) {
  return (
    <Group {...placement}>
      <Fill color="deep" opacity={0.2} d="M-26-36h56q5 0 5 5v71q0 5-5 5h-56z" />
      <Fill color="paper" d="M-27-37h56q3 0 3 3v73q0 3-3 3h-56z" />
      <Fill color={color} d="M-27-40h53q4 0 4 4v72q0 4-4 4h-53v2q-3 0-3-4v-75q0-3 3-3z" />
      <Stroke color="paper" opacity={0.3} width={0.8} d="M-23-39v78M-17-33h41v66h-41z" />
    </Group>
  );
}

export function Envelope({ color = 'paper', ...placement }: ColoredPlacement) {
  return (
    <Group {...placement}>
      <Fill color="deep" opacity={0.15} d="M-26-16h56v36h-56z" />
      <Fill color={color} d="M-28-18h56v36h-56z" />
      <Stroke
        color="woodShade"
        opacity={0.4}
        width={0.7}
        d="M-28-18 0 4l28-22M-28 18-7-1M28 18 7-1"
      />
    </Group>
  );
}

export function Pen(placement: Placement) {
  return (
    <Group {...placement}>
      <Stroke color="deep" width={4.4} d="M0-28v48" />
      <Fill color="gold" d="M-2 21h4L0 31zM-2.2-10h4.4v2h-4.4z" />
    </Group>
  );
}

export function Glasses(placement: Placement) {
  return (
    <Group {...placement}>
      <Stroke color="paper" opacity={0.35} width={15} d="M-11 0h.1M11 0h.1" />
      <Stroke
        color="deep"
        width={1.2}
        d="M-3-1a8 8 0 1 0 0 .9q3-4 6 0A8 8 0 1 0 3-1M-19-2l12-12q3-2 5 1M19-2l9-11q3-2 4 2"
      />
    </Group>
  );
}

/** A cup and saucer seen from above. */
export function OverheadCup(placement: Placement) {
  return (
    <Group {...placement}>
      <Oval color="deep" opacity={0.16} x={2} y={3} rx={23} />
      <Oval color="paperShade" x={0} y={0} rx={23} />
      <Fill color="paper" d="M15 3a15 15 0 1 1 0-6h8a3 3 0 0 1 0 6z" />
      <Oval color="woodShade" x={0} y={0} rx={12} />
      <Stroke color="light" opacity={0.5} d="M-8-2q1-5 6-6" />
    </Group>
  );
}

export function Boots({ color = 'leafShade', ...placement }: ColoredPlacement) {
  return (
    <Group {...placement}>
      <Shadow x={8} y={0} rx={36} />
      <Fill
        color={color}
        d="M-24-58q12 3 24 0 0 18-2 32 0 9 14 12 9 2 9 12h-43q-2-10 0-20-3-18-2-36zM2-60q11 3 22 0 0 18-2 32 0 9 12 12 9 2 9 12H0z"
      />
      <Fill color="deep" opacity={0.32} d="M2-60h4L3-26q1 6 12 9 9 3 9 13h-4q-1-8-8-10L1-19z" />
      <Fill color="deep" d="M-23-4h44v4H-4l-2-2-2 2h-15zM21-6h22v4H21z" />
      <Stroke color="paper" opacity={0.45} width={1.5} d="M-23-52h22M4-54h19M-18-45l1 20" />
    </Group>
  );
}

export function Teapot({ color = 'decor', ...placement }: ColoredPlacement) {
  return (
    <Group {...placement}>
      <Shadow x={4} y={0} rx={24} />
      <Stroke color={color} width={3} d="M17-25c18-6 18 18 1 17" />
      <Fill
        color={color}
        d="M-12 0q-6-3-8-9c-10-2-7-15-15-19l5-2c6 3 5 10 10 10q3-9 11-12 2-4 7-4c-3-7 7-7 4 0q5 0 7 4C24-26 25-7 12 0z"
      />
      <Fill color="deep" opacity={0.15} d="M9-32C24-26 25-7 12 0H-2C14-4 18-20 6-30h-18l3-2z" />
      <Stroke color="paper" opacity={0.45} width={1.5} d="M-14-16q1-7 6-10" />
    </Group>
  );
}

/** A raised left foot in a wool sock, as its owner sees it. */
export function Sock(placement: Placement) {
  return (
    <Group {...placement}>
      <Fill color="accent" d="M-12 4c2-18-4-28-4-42C-16-54-4-66 5-64c12 2 10 18 8 30S11-12 13 4z" />
      <Fill
        color="paper"
        d="M-13-49C-9-59-2-65 5-64q9 2 9 13-14-3-27 2zM-12-10q12-4 24 0l1 14h-25z"
      />
      <Stroke color="paper" opacity={0.7} d="M-13-24l4-4 4 3 4-4 4 4 4-3 4 4M-12-18q12-4 23 0" />
    </Group>
  );
}
