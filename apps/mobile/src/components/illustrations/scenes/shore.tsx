import {
  Bench,
  Bird,
  Bough,
  Cloud,
  Cottage,
  Fill,
  FloatingLeaf,
  Flock,
  Gradient,
  Grass,
  Group,
  Grove,
  Hills,
  Ripples,
  Shower,
  Sky,
  StreetLamp,
  Stroke,
  SunOrMoon,
  Tree,
  Water,
  Wildflowers,
  type Placement,
} from '../parts';

function SteppingStone(placement: Placement) {
  return (
    <Group {...placement}>
      <Ripples x={0} y={3} />
      <Fill color="deep" d="M-22-2v4c4 7 40 7 44 0v-4z" />
      <Gradient color="paper" to="far" d="M-22-2c0-9 16-10 24-9s20 2 20 9c-4 6-40 6-44 0z" />
    </Group>
  );
}

export function SteppingStones() {
  return (
    <>
      <Sky />
      <SunOrMoon x={146} y={34} scale={0.75} />
      <Hills y={82} mirrored />
      <Water y={82} />
      <Fill color="mid" d="M178 86q60-16 142-12v18z" />
      <Tree x={236} y={82} scale={0.56} />
      <Cloud x={70} y={84} scale={1.2} />
      <SteppingStone x={196} y={94} scale={0.4} />
      <SteppingStone x={174} y={104} scale={0.58} mirrored />
      <SteppingStone x={192} y={119} scale={0.8} />
      <SteppingStone x={160} y={138} scale={1.1} mirrored />
      <SteppingStone x={122} y={165} scale={1.5} />
      <Grass x={38} y={184} scale={1.3} />
      <Grass x={280} y={184} mirrored />
    </>
  );
}

export function ShelteredHarbor() {
  return (
    <>
      <Sky />
      <SunOrMoon x={236} y={54} />
      <Hills y={112} />
      <Shower x={48} y={44} scale={0.9} />
      <Water y={112} />
      <Fill color="near" d="M0 108h92q8 0 8 8v12H0z" />
      <Stroke color="deep" opacity={0.35} d="M0 118h98M22 109v9M58 109v9M40 118v9M78 118v9" />
      <StreetLamp x={86} y={109} scale={0.55} />
      <Ripples x={168} y={150} scale={1.7} />
      <Stroke color="deep" width={2} d="M168 132V40" />
      <Fill color="paper" d="M164 46q-8 44-38 78h38z" />
      <Fill color="paperShade" d="M172 58q22 30 30 66h-30z" />
      <Fill color="accent" d="M120 130h98q-8 20-26 22h-52q-16-4-20-22zM169 40l14 4-14 4z" />
      <Stroke color="paper" width={1.6} d="M124 136h89" />
      <Stroke color="deep" d="M217 131q22 22 44 6" />
      <Stroke color="woodShade" width={7} d="M262 128v52" />
    </>
  );
}

export function BenchByLake() {
  return (
    <>
      <Sky />
      <SunOrMoon x={168} y={56} />
      <Flock x={108} y={44} />
      <Hills y={100} mirrored />
      <Water y={100} />
      <Cottage x={72} y={99} scale={0.5} />
      <Stroke color="light" opacity={0.8} d="M156 106h24M150 112h30M68 104h10" />
      <Gradient color="near" to="deep" d="M0 156q150-26 320-8v32H0z" />
      <Bench x={152} y={162} scale={1.7} />
      <Bird x={172} y={112} scale={0.8} color="gold" mirrored />
      <StreetLamp x={236} y={158} scale={1.45} />
      <Wildflowers x={66} y={176} scale={1.1} />
    </>
  );
}

export function WaterfallAndPool() {
  return (
    <>
      <Sky />
      <SunOrMoon x={150} y={22} scale={0.55} />
      <Hills y={58} />
      <Gradient color="mid" to="near" d="M100 54h120v76H100z" />
      <Water y={124} />
      <Gradient color="haze" to="paper" d="M136 52h48q6 30 8 76h-64q2-46 8-76z" />
      <Stroke
        color="paper"
        opacity={0.8}
        width={1.6}
        d="M144 56l-3 34M158 54v22M172 58l2 40M181 56l2 18"
      />
      <Stroke color="far" d="M150 84l-1 34M164 90v30M182 96l1 24M138 100l-1 20" />
      <Gradient
        color="mid"
        to="deep"
        d="M0 44q70-8 126 2 12 2 12 12l-6 22q2 14-6 22l-4 28q-60 8-122 2z"
      />
      <Gradient
        color="mid"
        to="deep"
        d="M320 50q-70-12-126-4-12 2-12 12l6 26q8 8 6 20l6 26q60 8 120 2z"
      />
      <Stroke color="deep" opacity={0.3} d="M74 78h44M30 102h56M204 74h40M232 104h60" />
      <Tree x={84} y={46} scale={0.4} />
      <Grove x={246} y={44} color="near" />
      <Bough x={330} y={62} mirrored />
      <Grove x={62} y={126} color="leaf" scale={1.2} />
      <Stroke
        color="paper"
        width={9}
        d="M128 127h.1M139 129h.1M151 127h.1M162 130h.1M174 127h.1M185 129h.1M194 127h.1"
      />
      <Ripples x={160} y={136} scale={1.6} />
      <FloatingLeaf x={202} y={161} />
      <Grass x={54} y={184} scale={1.2} />
    </>
  );
}
