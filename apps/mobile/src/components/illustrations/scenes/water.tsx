import {
  Bird,
  Bough,
  Cloud,
  Fill,
  FloatingLeaf,
  Flock,
  Glow,
  Gradient,
  Grass,
  Grove,
  Hills,
  Leaves,
  Oval,
  Ripples,
  Shadow,
  Shower,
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
      <SunOrMoon x={150} y={36} scale={0.7} />
      <Cloud x={250} y={42} scale={0.8} />
      <Hills y={76} />
      <Gradient color="far" to="near" d="M0 76q90-8 170 0t150-4v108H0z" />
      <Gradient
        color="horizon"
        to="far"
        d="M170 76h14c-34 10 44 14 44 36 0 20-12 30 50 68H60c-6-44 108-52 112-70 3-14-56-22-2-34z"
      />
      <Grove x={82} y={90} color="near" scale={1.2} />

      <Fill color="near" d="M0 126c40-4 74 18 88 54H0zM320 128c-36 0-62 20-72 52h72z" />

      <FloatingLeaf x={154} y={142} scale={1.5} />
      <FloatingLeaf x={197} y={119} scale={0.75} mirrored />
      <FloatingLeaf x={186} y={101} scale={0.42} />
      <Grass x={50} y={182} scale={1.4} />
      <Wildflowers x={282} y={176} scale={1.1} />
    </>
  );
}

export function WideSky() {
  return (
    <>
      <Sky />
      <SunOrMoon x={212} y={58} scale={1.15} />
      <Cloud x={262} y={88} />
      <Flock x={256} y={44} />
      <Hills y={134} mirrored />
      <Shower x={108} y={62} />
      <Water y={134} />
      <Fill color="near" d="M140 147q50-14 100-9t80-5v18q-110 2-180-4z" />

      <Tree x={196} y={141} scale={0.45} />
      <Stroke color="near" opacity={0.3} width={2} d="M178 155h38M184 161h26M190 167h12" />
      <Ripples x={92} y={152} scale={0.6} />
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
        to="far"
        d="M0 108c30-16 50 8 86 2s52-2 78 2 40-10 70-6 50 10 86-2v76H0z"
      />
      <Gradient
        color="near"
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
      <Stroke
        color="paper"
        opacity={0.8}
        width={1.6}
        d="M138 100h.1M142 108h.1M132 91h.1M139 117h.1M146 115h.1M123 86h.1"
      />
      <Gradient color="mid" to="deep" d="M0 160c50-18 84 10 140 4s110-30 180-8v24H0z" />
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
      <Gradient
        color="accent"
        opacity={0.7}
        d="M160 133q18-2 38 0-20 3-38 0zM140 139q38-4 78 0-40 4-78 0zM134 146q44-4 84 0-40 4-84 0zM148 153q36-4 72 0-36 4-72 0zM150 160q26-3 52 0-26 4-52 0zM164 168q16-3 32 0-16 9-32 0z"
      />
      <FloatingLeaf x={112} y={150} scale={0.8} />
      <Leaves
        color="gold"
        placements={[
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

      <FloatingLeaf x={160} y={134} scale={2} />
      <Bough x={326} y={10} scale={1.3} mirrored />
      <Grass x={30} y={184} scale={1.6} />
      <Grass x={58} y={184} color="near" mirrored />
    </>
  );
}

export function ClearingRain() {
  return (
    <>
      <Sky />
      <SunOrMoon x={196} y={62} scale={1.1} />
      <Cloud x={262} y={50} />
      <Hills y={116} mirrored />
      <Shower x={30} y={44} />
      <Gradient color="mid" to="near" d="M0 122q140-12 320 0v58H0z" />
      <Grove x={262} y={118} color="near" />
      <Gradient
        color="horizon"
        to="far"
        d="M112 138c24-7 86-6 106 0 14 5-2 8 6 13 6 10-88 16-120 7-26-7-8-15 8-20zM34 142c14-4 44-2 36 3s-50 2-36-3z"
      />
      <Ripples x={158} y={146} scale={1.2} />
      <Bird x={158} y={146} scale={2.1} color="gold" />
      <Stroke
        color="light"
        width={1.8}
        d="M126 126h.1M132 118h.1M190 130h.1M196 122h.1M200 134h.1"
      />
      <Wildflowers x={274} y={178} scale={1.2} />
      <Grass x={24} y={184} />
    </>
  );
}

export function HeronInMist() {
  return (
    <>
      <Sky />
      <SunOrMoon x={96} y={50} scale={0.85} />
      <Hills y={112} />
      <Grove x={60} y={108} color="far" scale={1.5} />
      <Grove x={270} y={110} color="far" scale={1.1} mirrored />
      <Water y={112} />
      <Gradient color="cloud" opacity={0.55} d="M0 92q50-8 110 2t210-4v26H0z" />
      <Gradient color="cloud" opacity={0.45} d="M0 110q80 4 160-3t160 1v28H0z" />
      <Ripples x={154} y={148} />
      <Stroke color="deep" width={1.3} d="M150 108l-2 20 2 20M156 108l2 19-1 21" />
      <Stroke color="deep" opacity={0.2} d="M150 153l-1 14M157 153v12" />
      <Fill
        color="paper"
        d="M174 46c-5-6-17-4-17 5 0 10 12 16 8 25-14-2-26 14-30 32 24 8 42-12 40-30-1-12-12-20-10-25l10-2z"
      />
      <Gradient color="decor" to="near" d="M165 77c-20-6-34 20-44 40l9-3-2 5c24-6 44-24 37-42z" />
      <Fill color="gold" d="M173 46l21 6-20-.5z" />
      <Stroke color="deep" width={1.4} d="M171 45q-12-5-23 5" />
      <Stroke color="paper" opacity={0.4} width={0.7} d="M158 88q-6 14-20 22M151 88q-6 10-15 16" />
      <Grass x={52} y={184} scale={2} color="near" />
      <Grass x={22} y={186} scale={1.7} mirrored />
      <Grass x={286} y={184} scale={1.4} color="near" />
    </>
  );
}
