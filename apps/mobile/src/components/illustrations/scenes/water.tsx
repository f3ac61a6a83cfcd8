import {
  Bird,
  Bough,
  Cloud,
  Fill,
  Flock,
  Glow,
  Gradient,
  Grass,
  Grove,
  Hills,
  Leaves,
  Oval,
  Rain,
  Ripples,
  Shadow,
  Sky,
  Stroke,
  SunOrMoon,
  Tree,
  Water,
  Wildflowers,
} from '../parts';

export function LakesideLinden() {
  return (
    <>
      <Sky />
      <SunOrMoon x={208} y={68} />
      <Cloud x={50} y={50} />
      <Cloud x={270} y={62} scale={0.7} mirrored />
      <Flock x={236} y={42} />
      <Hills y={112} />
      <Water y={112} />
      <Fill color="mid" d="M228 114q40-12 92-10v12z" />
      <Grove x={286} y={106} scale={0.7} />
      <Stroke
        color="light"
        opacity={0.8}
        d="M198 118h20M192 124h26M203 130h22M200 138h14M208 146h10"
      />
      <Gradient color="mid" to="near" d="M0 128c50-8 110 0 152 14s40 26 92 38H0z" />
      <Shadow x={124} y={149} rx={38} />
      <Tree x={128} y={148} scale={1.12} />
      <Fill color="deep" d="M0 158q60-2 124 22H0z" />
      <Wildflowers x={40} y={168} />
      <Grass x={296} y={182} />
    </>
  );
}

export function LeavesOnStream() {
  return (
    <>
      <Sky />
      <SunOrMoon x={206} y={40} scale={0.8} />
      <Cloud x={96} y={36} scale={0.8} />
      <Hills y={76} />
      <Gradient color="far" to="near" d="M0 76q90-8 170 0t150-4v108H0z" />
      <Gradient
        color="horizon"
        to="far"
        d="M170 76h14c-34 10 44 14 44 36 0 20-12 30 50 68H60c-6-44 108-52 112-70 3-14-56-22-2-34z"
      />
      <Grove x={82} y={90} color="near" scale={1.2} />
      <Grove x={252} y={84} scale={0.8} />
      <Fill
        color="near"
        d="M0 122q56-10 104 8-46 20-42 50H0zM320 124q-50-2-84 20 12 18 42 36h42z"
      />
      <Ripples x={152} y={152} scale={1.3} />
      <Ripples x={192} y={123} scale={0.7} />
      <Leaves
        color="gold"
        placements={[
          [140, 148, 72, 2],
          [186, 121, 60, 1.1],
          [184, 99, -60, 0.6],
        ]}
      />
      <Grass x={50} y={182} scale={1.4} />
      <Wildflowers x={282} y={176} scale={1.1} />
    </>
  );
}

export function WideSky() {
  return (
    <>
      <Sky />
      <SunOrMoon x={206} y={62} scale={1.25} />
      <Gradient color="mid" opacity={0.5} d="M76 64h88l-16 68H56z" />
      <Rain x={116} y={66} scale={0.9} />
      <Gradient
        color="cloud"
        to="far"
        d="M64 68c-14 0-13-18 1-18 0-14 16-20 26-13 6-20 38-20 44 1 13-4 24 4 23 14 18-2 20 16 6 16z"
      />
      <Cloud x={246} y={84} />
      <Flock x={236} y={40} />
      <Hills y={136} mirrored />
      <Water y={136} />
      <Fill color="near" d="M120 146q40-13 84 0-40 4-84 0z" />
      <Grove x={162} y={139} color="near" />
      <Stroke color="near" opacity={0.3} width={2} d="M140 152h44M150 157h26M156 162h12" />
      <Grass x={22} y={184} />
      <Grass x={44} y={186} scale={0.7} mirrored />
    </>
  );
}

export function LighthouseInSwell() {
  return (
    <>
      <Sky />
      <Cloud x={64} y={48} scale={1.3} />
      <Cloud x={272} y={66} />
      <Glow x={196} y={48} rx={64} />
      <Gradient color="far" to="mid" d="M0 100h320v80H0z" />
      <Fill color="near" d="M158 112q12-14 38-14t44 14z" />
      <Fill color="paper" d="M189 55h14l4 46h-22z" />
      <Fill color="accent" d="M188 66h16l.8 9h-17.6zM186.4 85h19.2l.8 9h-20.8z" />
      <Fill color="deep" d="M186 53h20v3h-20zM188 43l8-8 8 8z" />
      <Fill color="gold" d="M191 43h10v10h-10z" />
      <Gradient
        color="mid"
        to="near"
        d="M0 108c30-16 50 8 86 2s52-2 78 2 40-10 70-6 50 10 86-2v76H0z"
      />
      <Gradient
        color="mid"
        to="deep"
        d="M0 140c46 0 62-52 106-52 20 0 32 12 30 22-16-6-24 6-18 16 14 24 70 16 104 6s66 0 98 6v62H0z"
      />
      <Fill
        color="paper"
        d="M60 111c14-13 27-24 46-24 21 0 34 13 30 25-3 1-5-2-6-5-4 2-7 0-8-4-4 2-8 0-9-4-17-9-34-1-53 12z"
      />
      <Stroke
        color="paper"
        opacity={0.35}
        d="M62 126q20-22 40-20M78 130q10-14 24-15M138 144q34 8 74-3M246 118q16 2 30 0"
      />
      <Gradient color="near" to="deep" d="M0 160c50-18 84 10 140 4s110-30 180-8v24H0z" />
      <Stroke color="paper" opacity={0.6} d="M190 155q46-12 84-8" />
    </>
  );
}

export function Eddy() {
  return (
    <>
      <Gradient color="haze" to="mid" d="M0 0h320v180H0z" />
      <Fill
        color="near"
        opacity={0.16}
        d="M60 96C56 44 120 18 176 28s84 50 144 36v50c-56 4-74 44-150 46C110 162 64 138 60 96z"
      />
      <Oval color="near" opacity={0.2} x={154} y={93} rx={62} ry={43} />
      <Oval color="near" opacity={0.22} x={154} y={93} rx={30} ry={20} />
      <Stroke
        color="light"
        opacity={0.7}
        d="M156 94c-10 4-14-8-2-11 20-4 28 20 4 25-36 6-50-34-10-41 56-8 76 50 16 60-72 10-96-68-22-79 80-12 96 58 178 38"
      />
      <Stroke
        color="light"
        opacity={0.35}
        d="M70 80c-8 50 62 76 124 60q30-8 54-24M96 44q40-22 92-8M252 104q30 6 60-2M0 120q24 0 46 16"
      />
      <Leaves
        color="leafLight"
        placements={[
          [110, 98, -8, 1.3],
          [176, 122, 255, 1.4],
          [150, 64, 95, 1.2],
        ]}
      />
      <Leaves color="gold" placements={[[214, 68, 115, 1.8]]} />
      <Fill
        color="near"
        d="M0 146c20-12 44 0 44 16 20-6 36 4 36 18H0zM268 180c0-20 32-30 52-18v18z"
      />
      <Bough x={-8} y={6} scale={0.9} />
    </>
  );
}

export function AutumnReflection() {
  return (
    <>
      <Sky />
      <SunOrMoon x={88} y={60} scale={0.8} />
      <Flock x={252} y={48} />
      <Hills y={116} mirrored />
      <Water y={116} />
      <Fill color="near" d="M116 126q44-14 94-9t110-5v16q-110 4-204-2z" />
      <Grove x={276} y={116} color="near" scale={0.9} />
      <Tree x={178} y={121} scale={0.92} season="autumn" />
      <Stroke
        color="accent"
        opacity={0.45}
        width={3.4}
        d="M166 136h26M146 143h66M158 150h62M166 157h38M172 164h24"
      />
      <Ripples x={116} y={150} />
      <Leaves
        color="gold"
        placements={[
          [110, 148, 70, 1],
          [118, 88, 210, 0.55],
          [108, 112, 140, 0.6],
        ]}
      />
      <Grass x={26} y={182} scale={1.3} />
    </>
  );
}

export function StillPond() {
  return (
    <>
      <Sky />
      <SunOrMoon x={132} y={58} />
      <Hills y={96} />
      <Grove x={48} y={94} />
      <Water y={96} />
      <Ripples x={160} y={136} scale={1.9} />
      <Shadow x={162} y={140} rx={22} />
      <Leaves color="gold" placements={[[148, 130, 76, 2.1]]} />
      <Bough x={326} y={10} scale={1.3} mirrored />
      <Grass x={30} y={184} scale={1.6} />
      <Grass x={58} y={184} color="near" mirrored />
    </>
  );
}

export function PebblesInShallows() {
  return (
    <>
      <Sky />
      <SunOrMoon x={206} y={42} scale={0.8} />
      <Hills y={72} mirrored />
      <Water y={72} />
      <Ripples x={160} y={131} scale={2.9} />
      <Oval color="near" opacity={0.3} x={156} y={138} rx={58} ry={10} />
      <Gradient color="mid" to="deep" d="M112 126c-4-24 20-42 48-40s46 22 40 40c-18 8-70 8-88 0z" />
      <Stroke color="paper" opacity={0.6} d="M148 87q20 16 18 44M155 87q17 14 17 30" />
      <Gradient
        color="paper"
        to="paperShade"
        d="M176 136c-2-14 12-22 26-21s24 11 22 21c-10 5-38 5-48 0z"
      />
      <Gradient
        color="accent"
        to="woodShade"
        d="M98 138c0-10 10-16 20-15s18 7 17 15c-8 4-29 4-37 0z"
      />
      <Grass x={40} y={150} scale={1.7} color="near" />
      <Grass x={292} y={184} scale={1.6} mirrored />
    </>
  );
}

export function ClearingRain() {
  return (
    <>
      <Sky />
      <SunOrMoon x={164} y={54} scale={1.15} />
      <Gradient
        color="light"
        opacity={0.35}
        d="M150 60h8l-26 76H96zM162 60h6l12 76h-30zM172 60h6l56 76h-34z"
      />
      <Rain x={40} y={62} />
      <Gradient
        color="mid"
        to="far"
        d="M0 14c20-14 48-6 54 10 18-10 42-2 46 16 16-6 30 2 32 12 22-2 26 14 10 14H0z"
      />
      <Cloud x={226} y={68} scale={1.3} />
      <Hills y={122} />
      <Gradient color="mid" to="near" d="M0 126q140-12 320 0v54H0z" />
      <Grove x={228} y={122} color="near" />
      <Gradient
        color="horizon"
        to="far"
        d="M132 134c30-4 76 0 66 6s30 6 20 14-100 10-112 2 24-10 14-14 0-7 12-8zM50 142c14-4 44-2 36 3s-50 2-36-3z"
      />
      <Ripples x={172} y={151} scale={0.7} />
      <Bird x={146} y={148} scale={1.15} color="gold" />
      <Wildflowers x={270} y={178} scale={1.2} />
      <Grass x={24} y={184} />
    </>
  );
}
