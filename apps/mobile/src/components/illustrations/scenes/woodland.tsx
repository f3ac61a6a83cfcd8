import {
  Bench,
  Cloud,
  Cottage,
  Fill,
  Glow,
  Gradient,
  Grass,
  Grove,
  Hills,
  Leaves,
  Moon,
  Oval,
  Rain,
  Ripples,
  Shadow,
  Shower,
  Sky,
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
      <SunOrMoon x={228} y={50} scale={0.85} />
      <Cloud x={62} y={52} />
      <Hills y={108} />
      <Grove x={52} y={115} />
      <Grove x={276} y={117} scale={0.7} />
      <Fill color="near" d="M0 124q160-18 320 0v56H0z" />
      <Gradient color="far" to="mid" d="M0 131q80-10 160-8t160 9v48H0z" />
      <Fill color="near" opacity={0.3} d="M0 146q70-8 150 6t170-6v34H0z" />
      <Fill color="near" opacity={0.45} d="M0 164q80 12 170 6t150-6v16H0z" />
      <Glow x={160} y={140} rx={100} ry={36} opacity={0.6} />
      <Fill
        color="deep"
        d="M152 118c-12 14-40 12-66 26 28-11 50-8 67-19-4 14-21 21-29 37 12-15 27-21 34-35 3 14-4 27 1 43-2-16 5-28 3-43 8 14 24 19 34 35-7-18-23-23-29-37 18 11 40 8 66 20-24-16-54-12-65-27z"
      />
      <Stroke
        color="deep"
        width={0.6}
        d="M124 133q-6 12-20 19M142 143q2 10-3 21M196 133q8 12 22 20M180 144q-3 10 1 21M108 136q-14-4-28 0M212 136q14-4 28 0M114 145q1 6-2 11M208 146q-1 6 2 11"
      />
      <Tree x={160} y={119} scale={0.9} />
    </>
  );
}

export function RainAndSun() {
  return (
    <>
      <Sky />
      <SunOrMoon x={232} y={50} />
      <Hills y={126} />
      <Shower x={70} y={52} />
      <Grove x={282} y={134} />
      <Gradient color="mid" to="near" d="M0 152q160-36 320 0v28H0z" />
      <Shadow x={152} y={145} rx={38} />
      <Tree x={160} y={144} scale={1.02} mirrored />
      <Oval color="horizon" opacity={0.6} x={84} y={154} rx={26} ry={4} />
      <Ripples x={84} y={153} scale={0.5} />
      <Wildflowers x={222} y={164} />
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
      <Tree x={146} y={152} scale={1.32} angle={6} />
      <Tree x={188} y={154} scale={0.3} mirrored />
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
      <Stroke color="wood" width={5} d="M148 154l6-60" />
      <Stroke color="deep" width={2.6} d="M163 154q-5-44 2-102" />
      <Stroke color="deep" d="M162 92l22-16M163 78l-18-16M164 66l14-12" />
      <Stroke color="accent" width={3.4} d="M151 108l12 1" />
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

export function TwoCottages() {
  return (
    <>
      <Sky />
      <SunOrMoon x={150} y={46} scale={0.85} />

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
      <Stroke color="paper" width={4.5} d="M120 158v-36M202 158v-36M60 158v-33M262 158v-33" />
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
      <Grove x={286} y={118} color="leaf" scale={1.3} />
      <Cottage x={240} y={120} scale={0.85} />
      <Tree x={70} y={158} scale={1.3} />
      <Glow x={150} y={156} rx={56} ry={14} />
      <StreetLamp x={134} y={154} scale={1.25} />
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
