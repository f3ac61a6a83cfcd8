import {
  Bench,
  Bough,
  Cloud,
  Cottage,
  Fill,
  Glow,
  Gradient,
  Grass,
  Grove,
  Hills,
  Lantern,
  Leaves,
  Moon,
  Oval,
  Rain,
  Shadow,
  Sky,
  Sprig,
  StreetLamp,
  Stroke,
  SunOrMoon,
  Tree,
  Wildflowers,
} from '../parts';

export function RootedLinden() {
  return (
    <>
      <Sky />
      <SunOrMoon x={236} y={62} />
      <Cloud x={62} y={48} />
      <Hills y={110} />
      <Grove x={48} y={118} />
      <Grove x={280} y={120} scale={0.7} />
      <Fill color="mid" d="M0 124q160-20 320 0v56H0z" />
      <Fill color="near" d="M0 134q80-14 160-12t160 14v44H0z" />
      <Gradient color="deep" to="deep" opacity={0.55} d="M0 156q80-16 170-6t150 0v30H0z" />
      <Glow x={160} y={132} rx={80} ry={36} opacity={0.3} />
      <Fill
        color="wood"
        d="M153 118c-12 14-40 12-66 26 28-10 50-7 66-18-4 14-20 20-28 36 12-15 27-20 33-34 3 14-3 26 2 42-1-16 5-28 3-42 8 14 24 18 34 34-7-18-23-23-29-36 18 11 40 7 66 19-24-16-54-12-67-27z"
      />
      <Stroke
        color="wood"
        width={0.7}
        d="M124 134q-6 12-20 18M142 144q2 10-3 20M196 134q8 12 22 19M180 145q-3 10 1 20M108 137q-14-4-28-1M212 137q14-4 28-1"
      />
      <Tree x={160} y={119} scale={0.95} />
    </>
  );
}

export function RainAndSun() {
  return (
    <>
      <Sky />
      <SunOrMoon x={232} y={56} />
      <Gradient color="mid" opacity={0.35} d="M40 52h80l-14 76H22z" />
      <Rain x={78} y={54} color="near" />
      <Gradient
        color="far"
        to="mid"
        d="M36 54c-12 0-10-15 1-15 1-12 14-16 23-10 7-15 32-14 36 3 11-2 18 3 19 10 14-1 15 12 4 12z"
      />
      <Hills y={126} />
      <Gradient color="mid" to="near" d="M0 152q160-36 320 0v28H0z" />
      <Shadow x={152} y={145} rx={38} />
      <Tree x={160} y={144} scale={1.02} mirrored />
      <Oval color="horizon" opacity={0.6} x={84} y={154} rx={24} ry={3} />
      <Wildflowers x={226} y={164} />
      <Wildflowers x={274} y={180} scale={1.2} mirrored />
      <Grass x={30} y={184} />
    </>
  );
}

export function ShelteredSapling() {
  return (
    <>
      <Sky />
      <Rain x={40} y={20} scale={1.3} color="mid" />
      <Rain x={280} y={30} scale={1.3} color="mid" />
      <Hills y={134} />
      <Gradient color="mid" to="near" d="M0 156q150-26 320-2v26H0z" />
      <Glow x={188} y={134} rx={56} opacity={1} />
      <Shadow x={150} y={155} rx={56} />
      <Tree x={142} y={154} scale={1.45} angle={5} />
      <Sprig x={188} y={154} scale={0.72} />
      <Grass x={40} y={184} />
      <Wildflowers x={276} y={182} />
    </>
  );
}

export function StakedSapling() {
  return (
    <>
      <Sky />
      <SunOrMoon x={224} y={64} />
      <Cloud x={66} y={56} />
      <Hills y={126} mirrored />
      <Grove x={56} y={134} />
      <Gradient color="mid" to="near" d="M0 134q150 0 320 12v34H0z" />
      <Fill color="deep" opacity={0.5} d="M126 156q32-14 66 0-32 6-66 0z" />
      <Stroke color="wood" width={5} d="M146 153V82" />
      <Stroke color="deep" width={2.6} d="M163 154q-5-44 2-102" />
      <Stroke color="deep" d="M162 92l22-16M163 78l-18-16M164 66l14-12" />
      <Stroke color="accent" width={4} d="M144 106l18 1M144 130h18" />
      <Leaves
        color="leafShade"
        placements={[
          [178, 85, 115, 1.2],
          [148, 70, -105, 1.2],
          [160, 54, -40, 1.2],
        ]}
      />
      <Leaves
        placements={[
          [186, 74, 55, 1.4],
          [142, 59, -50, 1.3],
          [168, 76, 30, 1],
        ]}
      />
      <Leaves
        color="leafLight"
        placements={[
          [166, 48, 5, 1.3],
          [180, 52, 55, 1.1],
        ]}
      />
      <Wildflowers x={232} y={174} />
      <Grass x={84} y={184} />
    </>
  );
}

export function LanternInMist() {
  return (
    <>
      <Sky />
      <Fill
        color="haze"
        d="M52 0h7l2 140H50zM128 0h5l1 50 16-22 2 2-18 28 1 82h-9zM190 0h6l2 140h-10zM268 0h6l2 140h-10z"
      />
      <Gradient
        color="mid"
        to="haze"
        d="M86 0h11l3 144H82l3-80-22-30 2-3 20 22zM222 0h11v40l20-24 3 3-22 34 3 91h-18z"
      />
      <Gradient color="haze" to="near" d="M0 130q160-14 320 0v50H0z" />
      <Cloud x={90} y={124} scale={1.7} />
      <Cloud x={250} y={110} scale={1.4} mirrored />
      <Fill
        color="near"
        d="M14 0h22q-2 110 8 164H6Q16 100 14 0zM288 0h20q-2 110 8 166h-38q10-50 9-100l-24-30 2-3 22 20z"
      />
      <Fill color="deep" d="M0 158q60-2 110 22H0zM320 158q-60 0-100 22h100z" />
      <Glow x={160} y={148} rx={64} ry={14} />
      <Lantern x={160} y={148} scale={1.55} />
      <Grass x={68} y={172} />
      <Bough x={26} y={4} scale={0.9} />
    </>
  );
}

export function TwoCottages() {
  return (
    <>
      <Sky />
      <SunOrMoon x={150} y={46} scale={0.85} />
      <Cloud x={256} y={42} />
      <Hills y={102} />
      <Gradient color="mid" to="far" d="M70 130c60-10 90-36 146-36q56 0 104 20v66H70z" />
      <Grove x={246} y={98} color="near" scale={0.8} />
      <Cottage x={208} y={96} scale={0.75} />
      <Fill
        color="light"
        opacity={0.6}
        d="M218 98h4c0 12-28 12-22 20s30 22-20 38l-26-10c50-10 44-16 38-25-6-12 24-13 26-23z"
      />
      <Gradient color="near" to="deep" d="M0 128c70-8 140 4 190 26q40 16 130 18v8H0z" />
      <Tree x={58} y={134} scale={0.7} />
      <Cottage x={116} y={137} scale={1.25} />
      <Wildflowers x={268} y={180} />
    </>
  );
}

export function OpenGate() {
  return (
    <>
      <Sky />
      <SunOrMoon x={92} y={50} scale={0.85} />
      <Cloud x={176} y={42} />
      <Hills y={98} />
      <Gradient color="mid" to="near" d="M0 112q160-24 320-4v72H0z" />
      <Gradient
        color="horizon"
        to="far"
        d="M186 100h8c-34 12 10 18-2 40q-6 16 10 40h-92c10-34 64-40 58-56-4-12-4-18 18-24z"
      />
      <Tree x={238} y={110} scale={0.6} />
      <Stroke
        color="paper"
        width={2.2}
        d="M122 122l30-8v28l-30 10 30-38M122 137l30-9M0 126l120-2M0 144h120M202 124l118 2M202 144h118"
      />
      <Stroke color="paper" width={4.5} d="M120 158v-42M202 158v-42M60 158v-38M262 158v-38" />
      <Wildflowers x={90} y={176} color="gold" />
      <Grass x={226} y={182} />
      <Grass x={24} y={184} />
    </>
  );
}

export function LamplitLane() {
  return (
    <>
      <Sky />
      <Moon x={216} y={38} scale={0.7} />
      <Hills y={112} />
      <Fill color="near" d="M0 118q160-12 320 0v62H0z" />
      <Gradient color="horizon" to="far" d="M184 112h8c-16 14 30 28 36 68H96c20-36 78-48 88-68z" />
      <Tree x={248} y={128} scale={0.7} />
      <Tree x={70} y={158} scale={1.3} />
      <Glow x={150} y={156} rx={56} ry={14} />
      <StreetLamp x={134} y={154} scale={1.25} />
      <StreetLamp x={204} y={126} scale={0.55} />
    </>
  );
}

export function QuietStreet() {
  return (
    <>
      <Sky />
      <Cloud x={160} y={30} />
      <Fill color="haze" d="M0 60h30V44h40v20h170V40h44v18h36v90H0z" />
      <Gradient
        color="far"
        to="haze"
        d="M8 140V66l24-18 24 18v74zM112 140V58l8-12h40l8 12v82zM226 140V70l22-20 22 20v70z"
      />
      <Gradient
        color="mid"
        to="far"
        d="M58 140V50h8V40h6v10h38v90zM170 140V62l27-22 27 22v78zM272 140V62h48v78z"
      />
      <Fill
        color="glow"
        opacity={0.85}
        d="M20 74h8v13h-8zM37 74h8v13h-8zM68 62h9v14h-9zM91 62h9v14h-9zM124 66h9v14h-9zM147 66h9v14h-9zM181 70h9v14h-9zM204 70h9v14h-9zM284 74h9v14h-9zM66 106h36v24H66zM181 100h9v14h-9zM204 100h9v14h-9z"
      />
      <Fill color="paper" d="M62 92h44l5 14H57z" />
      <Fill color="accent" d="M62 92h8l-3 14H57zM80 92h8l1 14H79zM98 92h8l5 14h-10z" />
      <Gradient color="mid" to="near" d="M0 138h320v42H0z" />
      <Glow x={160} y={150} rx={70} ry={22} opacity={0.6} />
      <Tree x={244} y={156} scale={1.1} />
      <Bench x={160} y={156} scale={1.3} />
      <StreetLamp x={38} y={158} scale={1.1} />
    </>
  );
}
