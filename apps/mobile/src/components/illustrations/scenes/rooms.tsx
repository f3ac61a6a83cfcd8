import {
  Bed,
  Boots,
  Bouquet,
  Chair,
  Cup,
  Curtain,
  Fill,
  Flock,
  Floor,
  Glow,
  Gradient,
  Grove,
  Lamp,
  LeafShadow,
  Leaves,
  Moon,
  Oval,
  Picture,
  Pot,
  Shadow,
  SideTable,
  Sock,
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
      <WindowLight x={130} y={0} />
      <Floor y={140} />
      <Picture x={58} y={58} />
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
      <LeafShadow x={330} y={0} mirrored />
      <Window x={160} y={142} scale={1.15}>
        <SunOrMoon x={8} y={-66} scale={0.6} />
      </Window>
      <Fill color="cloud" opacity={0.4} d="M217 27l-18-7v130l18-9z" />
      <Stroke color="paper" width={2.8} d="M217 27l-18-7v130l18-9z" />
      <Stroke color="gold" width={2.4} d="M198 82v9" />
      <Vase x={176} y={139} scale={0.55} color="accent" />
      <Gradient
        color="paper"
        to="decor"
        opacity={0.85}
        d="M84 14h44c0 50 4 84 30 110-14 14-22 8-32 20s-22 2-34 12C82 110 84 60 84 14z"
      />
      <Stroke
        color="mid"
        opacity={0.4}
        d="M96 16q-2 80 12 132M108 16q0 74 20 124M119 16q2 70 24 114"
      />
      <Stroke color="woodShade" width={2.6} d="M76 14h168" />
    </>
  );
}

export function FacingChairs() {
  return (
    <>
      <Wall />
      <Picture x={52} y={56} scale={0.85} />
      <Floor y={136} />
      <Window x={160} y={100} scale={0.78}>
        <SunOrMoon x={-6} y={-68} scale={0.6} />
      </Window>
      <Oval color="paper" opacity={0.25} x={160} y={156} rx={112} ry={14} />
      <Chair x={104} y={154} />
      <Chair x={216} y={154} color="leaf" mirrored />
      <Fill color="woodShade" d="M142 124h36v3h-16v21l9 4h-22l9-4v-21h-16z" />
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

      <Window x={56} y={100} scale={0.7}>
        <Moon x={4} y={-68} />
      </Window>
      <Curtain x={18} y={24} scale={0.64} />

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
      <LeafShadow x={-10} y={20} />
      <Picture x={290} y={70} scale={0.75} />
      <Window x={160} y={142} scale={1.25}>
        <SunOrMoon x={6} y={-58} scale={0.7} />

        <Flock x={-12} y={-78} scale={0.7} />
      </Window>
      <Gradient color="light" opacity={0.3} d="M98 146h124l30 34H68z" />
      <Curtain x={92} y={10} scale={1.1} />
      <Curtain x={228} y={10} scale={1.1} mirrored />
      <Stroke color="woodShade" width={3} d="M60 10h200" />
      <Sprig x={144} y={118} />
      <Pot x={144} y={139} scale={0.9} />
    </>
  );
}

export function CoatAndRing() {
  return (
    <>
      <Wall />
      <WindowLight x={170} y={0} mirrored />
      <Stroke color="wood" width={7} d="M36 32h112" />
      <Stroke color="woodShade" width={5} d="M58 32h.1M116 32h.1" />
      <Fill color="decor" d="M54 31q4-3 8 0 6 30 7 66H58v16H45q1-50 9-82z" />
      <Fill color="deep" opacity={0.2} d="M58 34v79h-3q-1-44 3-79z" />
      <Stroke
        color="paper"
        width={1}
        d="M46 104h11M46 108h11M59 88h9M59 92h9M47 114v4M51 114v4M55 114v4M61 98v4M66 98v4"
      />
      <Fill color="deep" opacity={0.12} d="M120 38q28 18 30 46l4 80h-52z" />
      <Gradient
        color="accent"
        to="leafShade"
        d="M111 37q5-5 10 0l4 7q13 9 16 26l6 56-8 2 4 30q-26 7-54 0l4-30-8-2 6-56q3-17 16-26z"
      />
      <Fill color="deep" opacity={0.45} d="M110 41q6-4 12 0l-6 28z" />
      <Stroke
        color="deep"
        opacity={0.4}
        width={1}
        d="M107 45l-4 14 6 2-3 5 10 10 10-10-3-5 6-2-4-14M116 70v90M98 76l-5 52M134 76l5 52M99 118l10 2M123 120l10-2"
      />
      <Stroke color="gold" width={2.6} d="M120 88h.1M120 102h.1" />
      <SideTable x={214} y={212} scale={2} />
      <Shadow x={208} y={132} rx={18} />
      <Fill color="paperShade" d="M180 118h52q-5 14-26 14t-26-14z" />
      <Oval color="paper" x={206} y={118} rx={26} ry={7} />
      <Oval color="leafShade" x={206} y={118} rx={22} ry={5} />
      <Glow x={206} y={110} rx={34} opacity={0.6} />
      <Stroke color="decor" width={2.8} d="M199 113a7 7 0 0 0 14 0 7 7 0 0 0-14 0z" />
      <Stroke color="gold" width={1.8} d="M198.7 112.6a7 7 0 0 0 14 0 7 7 0 0 0-14 0z" />
    </>
  );
}

export function BootsInHall() {
  return (
    <>
      <Wall />
      <WindowLight x={176} y={2} />
      <Picture x={232} y={52} angle={3} />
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
        <Moon x={6} y={-72} />
        <Stroke color="light" d="M-30-84h.1M-16-72h.1M-34-50h.1M14-48h.1" />
      </Window>
      <Curtain x={132} y={16} scale={0.66} color="horizon" />
      <Curtain x={220} y={16} scale={0.66} color="horizon" mirrored />
      <Bed x={172} y={160} color="cloud" />

      <SideTable x={76} y={160} scale={0.85} />
      <Lamp x={76} y={126} scale={0.6} />
    </>
  );
}

export function CatAtWindow() {
  return (
    <>
      <Wall />
      <Window x={160} y={146} scale={1.25}>
        <Glow x={0} y={-28} rx={50} ry={30} />
        <Moon x={-8} y={-76} scale={0.6} />
        <Stroke color="light" d="M30-86h.1M14-74h.1M38-70h.1" />
      </Window>
      <Curtain x={84} y={8} scale={1.15} color="horizon" />
      <Curtain x={236} y={8} scale={1.15} color="horizon" mirrored />
      <Lamp x={136} y={143} scale={0.62} />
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
      <WindowLight x={150} y={0} />
      <Table y={146} />
      <Fill color="deep" opacity={0.13} d="M97 31h72v104H97z" />
      <Fill color="paper" d="M94 28h72v96l-8 8H94z" />
      <Gradient color="zenith" to="horizon" d="M99 33h62v44H99z" />
      <Fill color="leafLight" d="M99 66q30-10 62 0v12H99z" />
      <Grove x={130} y={68} color="leaf" scale={0.85} />
      <Stroke
        color="paperShade"
        width={0.8}
        d="M100 85h60M100 95h60M100 105h60M100 115h60M100 125h54M110 85v40M120 85v40M130 85v40M140 85v40M150 85v40"
      />
      <Stroke color="decor" width={1.6} d="M138 103c-14-3-15 14-3 14 10 0 10-13 0-15" />
      <Stroke color="deep" width={2.4} d="M130 30.5h.1M135 110h.1" />
      <Bouquet x={208} y={156} scale={1.15} color="accent" />
    </>
  );
}

export function FeetUp() {
  return (
    <>
      <Wall />
      <Window x={160} y={112} scale={1.3}>
        <SunOrMoon x={-12} y={-60} scale={0.5} />
      </Window>
      <Curtain x={80} y={-20} />
      <Curtain x={240} y={-20} mirrored />
      <Floor y={138} />
      <SideTable x={284} y={166} scale={1.2} />
      <Cup x={282} y={118} scale={0.7} />
      <Gradient color="wood" to="woodShade" d="M96 142c0-22 128-22 128 0v26H96z" />
      <Sock x={160} y={146} angle={-30} />
      <Sock x={166} y={142} angle={14} mirrored />
      <Gradient
        color="leaf"
        to="leafShade"
        d="M60 180c26-12 40-36 66-41q20-4 34 2 16-6 34-2c26 6 40 30 66 41z"
      />
      <Stroke
        color="paper"
        opacity={0.3}
        d="M130 139q-14 16-24 41M148 139q-6 18-8 41M172 139q6 18 8 41M190 139q14 16 24 41M102 152q30-8 58 1 28-9 58-1M84 166q38-8 76 2 38-10 76-2"
      />
    </>
  );
}
