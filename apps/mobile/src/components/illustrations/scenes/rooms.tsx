import {
  Bed,
  Boots,
  Chair,
  Cloud,
  Cup,
  Curtain,
  Fill,
  Flock,
  Floor,
  Glow,
  Gradient,
  Lamp,
  Lantern,
  Leaves,
  Moon,
  Oval,
  Pot,
  Shadow,
  SideTable,
  Sprig,
  Stroke,
  SunOrMoon,
  Table,
  Vase,
  Wall,
  Window,
  WindowLight,
} from '../parts';

export function ArmchairAndBlanket() {
  return (
    <>
      <Wall />
      <Floor y={140} />
      <Window x={36} y={102} scale={0.75} />
      <Oval color="paper" opacity={0.25} x={164} y={158} rx={104} ry={13} />
      <SideTable x={222} y={154} />
      <Lamp x={222} y={114} />
      <Shadow x={144} y={156} rx={50} />
      <Stroke color="woodShade" width={4} d="M112 142l-3 14M170 142l3 14" />
      <Gradient color="accent" to="leafShade" d="M106 120V74c0-32 70-32 70 0v46z" />
      <Fill
        color="leafShade"
        d="M94 106c-2-16 20-16 20 0v14h54v-14c0-16 22-16 20 0l-4 30q-1 8-9 8h-68q-8 0-9-8z"
      />
      <Stroke color="accent" width={12} d="M119 123h44" />
      <Fill color="gold" d="M118 90q15 2 28-2-1 14 3 27-15 0-28 3 1-15-3-28z" />
      <Gradient
        color="paper"
        to="paperShade"
        d="M146 50c20 0 32 8 32 26v16q13 0 13 14l-2 32q-12 4-24 0c2-24-6-30-10-46s0-30-9-42z"
      />
      <Stroke
        color="mid"
        d="M166 128q12 3 23 0M166 123q12 3 23 0M167 140v4M172 141v4M177 141v4M182 141v4M187 140v4"
      />
    </>
  );
}

export function WindowAjar() {
  return (
    <>
      <Wall />
      <Window x={160} y={140} scale={1.15}>
        <SunOrMoon x={24} y={-80} scale={0.6} />
      </Window>
      <Fill color="cloud" opacity={0.35} d="M217 69l-38 9v70l38-10z" />
      <Stroke color="paper" width={3} d="M217 69l-38 9v70l38-10z" />
      <Stroke color="gold" width={2} d="M179 110v8" />
      <Gradient
        color="paper"
        to="far"
        opacity={0.85}
        d="M84 16h44c0 50 8 84 36 112-14 14-26 6-36 18s-24 2-36 10C82 110 84 60 84 16z"
      />
      <Stroke
        color="mid"
        opacity={0.4}
        d="M96 18q-2 80 12 130M108 18q0 74 22 122M119 18q2 70 28 112"
      />
      <Stroke color="woodShade" width={2.6} d="M76 16h168" />
      <Leaves color="gold" placements={[[166, 104, -70, 0.8]]} />
      <Vase x={268} y={186} scale={1.4} color="near" />
    </>
  );
}

export function FacingChairs() {
  return (
    <>
      <Wall />
      <Floor y={136} />
      <Window x={160} y={100} scale={0.78}>
        <SunOrMoon x={-24} y={-80} scale={0.6} />
      </Window>
      <Oval color="paper" opacity={0.25} x={160} y={156} rx={112} ry={14} />
      <Chair x={104} y={154} />
      <Chair x={216} y={154} color="leaf" mirrored />
      <SideTable x={160} y={152} scale={0.7} />
      <Cup x={160} y={124} scale={0.45} />
      <Sprig x={284} y={124} scale={1.4} />
      <Pot x={284} y={148} color="paper" />
    </>
  );
}

export function BedsideLamp() {
  return (
    <>
      <Wall />
      <Floor y={152} />
      <Fill color="deep" d="M30 22h62v78H30z" />
      <Moon x={74} y={42} scale={0.7} />
      <Stroke color="paper" width={2.4} d="M30 22h62v78H30zM61 22v78M30 60h62M25 101h72" />
      <Bed x={288} y={166} scale={1.3} color="accent" />
      <SideTable x={148} y={168} scale={1.5} />
      <Lamp x={160} y={108} scale={1.2} />
      <Oval color="deep" x={130} y={97} rx={11} />
      <Oval color="paper" x={130} y={97} rx={9} />
      <Stroke color="deep" width={1.3} d="M130 90v7h5M124 105l-2 3M136 105l2 3" />
    </>
  );
}

export function CurtainsDrawnBack() {
  return (
    <>
      <Wall />
      <Window x={160} y={142} scale={1.25}>
        <SunOrMoon x={20} y={-46} scale={0.7} />
        <Cloud x={-12} y={-74} scale={0.6} />
        <Flock x={18} y={-78} scale={0.7} />
      </Window>
      <Gradient color="light" opacity={0.3} d="M98 146h124l30 34H68z" />
      <Curtain x={92} y={10} scale={1.1} />
      <Curtain x={228} y={10} scale={1.1} mirrored />
      <Stroke color="woodShade" width={3} d="M60 10h200" />
      <Sprig x={136} y={118} />
      <Pot x={136} y={139} scale={0.9} />
    </>
  );
}

export function CoatAndRing() {
  return (
    <>
      <Wall />
      <WindowLight x={196} y={8} />
      <Floor y={164} />
      <Stroke color="wood" width={7} d="M54 28h122" />
      <Stroke color="woodShade" width={5} d="M74 28h.1M122 28h.1M164 28h.1" />
      <Fill color="deep" opacity={0.12} d="M126 34q30 10 32 40l2 78h-52z" />
      <Gradient
        color="accent"
        to="leafShade"
        d="M116 33q6-5 12 0l4 7q14 4 17 20l5 58-8 2 2 26q-26 6-52 0l2-26-8-2 5-58q3-16 17-20z"
      />
      <Fill color="deep" opacity={0.45} d="M115 37q7-4 14 0l-7 26z" />
      <Stroke
        color="deep"
        opacity={0.45}
        d="M112 41l-5 12 7 2-3 5 11 10 11-10-3-5 7-2-5-12M122 64v84M102 68l-4 52M142 68l4 52M104 108l10 2M130 110l10-2"
      />
      <Stroke color="gold" width={2.6} d="M126 80h.1M126 94h.1" />
      <SideTable x={204} y={172} scale={1.4} />
      <Glow x={204} y={102} rx={38} />
      <Stroke color="gold" width={2.6} d="M204 95a7 7 0 1 0 .1 0" />
      <Gradient color="paper" to="paperShade" d="M184 107h40q-4 9-14 9h-12q-10 0-14-9z" />
    </>
  );
}

export function BootsInHall() {
  return (
    <>
      <Wall />
      <WindowLight x={176} y={2} />
      <Stroke
        color="far"
        opacity={0.6}
        d="M0 70h320M20 70v60M60 70v60M100 70v60M220 70v60M260 70v60M300 70v60"
      />
      <Floor y={134} />
      <Fill color="near" d="M78 140h166l16 22H62z" />
      <Boots x={122} y={152} scale={1.4} color="leaf" />
      <Boots x={212} y={154} scale={0.72} color="gold" mirrored />
      <Leaves color="leafLight" placements={[[256, 168, 70, 0.9]]} />
    </>
  );
}

export function MoonlitBed() {
  return (
    <>
      <Wall />
      <Floor y={144} />
      <Window x={176} y={98} scale={0.76}>
        <Moon x={24} y={-80} />
        <Stroke color="light" d="M-30-84h.1M-16-72h.1M-34-50h.1M14-48h.1" />
      </Window>
      <Curtain x={132} y={16} scale={0.66} color="horizon" />
      <Curtain x={220} y={16} scale={0.66} color="horizon" mirrored />
      <Bed x={172} y={160} color="cloud" />
      <Gradient color="light" opacity={0.09} d="M140 100h74l-10 62H96z" />
      <SideTable x={70} y={160} scale={0.85} />
      <Lamp x={70} y={126} scale={0.6} />
    </>
  );
}

export function CatAtWindow() {
  return (
    <>
      <Wall />
      <Window x={160} y={146} scale={1.25}>
        <Glow x={0} y={-28} rx={50} ry={30} />
        <Moon x={-26} y={-81} scale={0.6} />
        <Stroke color="light" d="M30-86h.1M14-74h.1M38-70h.1" />
      </Window>
      <Curtain x={84} y={8} scale={1.15} color="horizon" />
      <Curtain x={236} y={8} scale={1.15} color="horizon" mirrored />
      <Lantern x={132} y={143} />
      <Fill
        color="deep"
        d="M168 144c-8-14 0-30 7-38q-6-6-3-14l-1-11 8 6h8l8-6-1 12q2 7-3 13c12 10 18 26 10 38z"
      />
      <Stroke color="deep" width={5} d="M196 142c14 6 4 24-6 22" />
      <Stroke color="gold" opacity={0.6} width={0.9} d="M167 142c-6-14 1-28 8-36q-6-6-3-14l-1-11" />
    </>
  );
}

export function MarkedCalendar() {
  return (
    <>
      <Wall />
      <WindowLight x={220} y={4} />
      <Table y={148} />
      <Fill color="deep" opacity={0.13} d="M100 38h86v94h-86z" />
      <Fill color="paper" d="M96 34h86v84l-10 10H96z" />
      <Fill color="paperShade" d="M182 118h-10v10z" />
      <Fill color="accent" d="M96 34h86v22H96z" />
      <Stroke color="deep" width={2} d="M114 30v9M164 30v9" />
      <Stroke
        color="paperShade"
        width={5}
        d="M122 68h2M138 68h2M154 68h2M169 68h2M107 83h2M122 83h2M138 83h2M169 83h2M107 98h2M122 98h2M169 98h2M107 113h2M122 113h2M138 113h2"
      />
      <Oval color="gold" opacity={0.45} x={150} y={94} rx={13} />
      <Leaves placements={[[146, 99, 38, 1]]} />
      <Vase x={216} y={156} scale={1.25} color="near" />
    </>
  );
}
