import { useSceneTheme } from '../SceneContext';
import {
  Fill,
  Glow,
  Gradient,
  Group,
  Oval,
  Stroke,
  type ColoredPlacement,
  type Placement,
} from './primitives';

export function Sky() {
  const { isDark } = useSceneTheme();
  return (
    <>
      <Fill color="horizon" d="M0 120h320v60H0z" />
      <Gradient color="zenith" to="horizon" d="M0 0h320v124H0z" />
      {isDark && (
        <Stroke
          color="light"
          opacity={0.6}
          width={1.1}
          d="M14 30h.1M40 13h.1M72 8h.1M122 17h.1M143 7h.1M187 17h.1M214 9h.1M238 24h.1M278 12h.1M306 28h.1"
        />
      )}
    </>
  );
}

/** The sun in a light scene, a crescent moon in a dark one. */
export function SunOrMoon(placement: Placement) {
  const { isDark } = useSceneTheme();
  return isDark ? (
    <Moon {...placement} />
  ) : (
    <Group {...placement}>
      <Glow x={0} y={0} rx={70} opacity={1} />
      <Oval x={0} y={0} rx={15} color="light" />
    </Group>
  );
}

export function Moon(placement: Placement) {
  return (
    <Group {...placement}>
      <Glow x={-2} y={2} rx={44} opacity={0.3} />
      <Fill color="light" d="M0-11A11 11 0 1 0 10.5 3.5 9.2 9.2 0 0 1 0-11z" />
    </Group>
  );
}

export function Cloud(placement: Placement) {
  const { isDark } = useSceneTheme();
  return (
    <Group {...placement}>
      <Gradient
        color="cloud"
        opacity={isDark ? 0.4 : 0.9}
        d="M-58 4q8-8 24-8 5-8 16-7 7-10 18-7 7 1 10 8 10-2 16 4Q46-6 60 4z"
      />
    </Group>
  );
}

/** A cloud with rain falling 72 units below its origin. */
export function Shower(placement: Placement) {
  return (
    <Group {...placement}>
      <Gradient color="near" opacity={0.28} d="M-42-4h86L28 74h-90z" />
      <Rain x={-2} y={2} scale={0.9} />
      <Fill
        color="cloud"
        opacity={0.35}
        d="M-84-6q6-12 22-11 4-14 20-13l50-8q16-4 22 10 16-2 20 12 18-1 26 10z"
      />
      <Gradient
        color="cloud"
        to="far"
        d="M-66 0q2-11 16-10 1-14 17-13 4-15 20-15 14 0 19 13 14-3 19 10 20-2 27 14Q0 5-66 0z"
      />
    </Group>
  );
}

export function Flock(placement: Placement) {
  return (
    <Group {...placement}>
      <Fill
        color="near"
        d="M-7-2q5-1 7 2 3-4 8-3-5 1-8 5-3-3-7-4zM11-10q4-1 5 1 2-3 6-2-4 1-6 4-2-3-5-3z"
      />
    </Group>
  );
}

/** A patch of rain, about 80 units wide and 70 tall, below its origin. */
export function Rain({ color = 'cloud', ...placement }: ColoredPlacement) {
  return (
    <Group {...placement}>
      <Stroke
        color={color}
        opacity={0.7}
        width={0.9}
        d="M-30 4l-2 8M-12 1l-2 8M6 8l-2 8M24 2l-2 8M38 12l-2 8M-38 26l-2 8M-21 21l-2 8M-4 30l-2 8M16 24l-2 8M31 35l-2 8M-31 46l-2 8M-15 52l-2 8M7 49l-2 8M22 59l-2 8M-43 60l-2 8"
      />
    </Group>
  );
}
