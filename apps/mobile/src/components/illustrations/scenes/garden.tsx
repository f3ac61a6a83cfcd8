import {
  Bird,
  Blossom,
  Bough,
  Bramble,
  Cloud,
  Fill,
  Flock,
  Floor,
  Glow,
  Gradient,
  Grass,
  Group,
  Grove,
  Hills,
  Leaves,
  Oval,
  Pot,
  Rain,
  Ripples,
  Shadow,
  Sky,
  Sprig,
  Stroke,
  SunOrMoon,
  Table,
  Wall,
  Wildflowers,
  WindowLight,
} from '../parts';

export function WateredSeedlings() {
  return (
    <>
      <Sky />
      <SunOrMoon x={216} y={46} />

      <Hills y={108} />

      <Fill color="mid" d="M0 122q160-14 320-4v62H0z" />
      <Gradient color="near" to="deep" d="M0 142q160-14 320-2v50H0z" />
      <Glow x={200} y={120} rx={60} ry={40} opacity={0.7} />
      <Shadow x={120} y={149} rx={36} />
      <Stroke color="accent" width={3.6} d="M98 108c-26-6-24 32-2 30M102 102c0-24 30-24 30 0" />
      <Fill
        color="accent"
        d="M98 102q19-5 38 0l2 24 24-28-1-6 5-4 10 13-5 4-5-3-27 38v7q-22 5-44 0z"
      />
      <Fill color="deep" opacity={0.2} d="M98 102q19-5 38 0l3 45-14 2 1-44q-16 1-28-3z" />
      <Stroke color="paper" opacity={0.45} d="M98 114q19 4 38 0M97 138q20 4 41 0" />
      <Sprig x={198} y={150} scale={1.45} />
      <Sprig x={246} y={150} scale={0.95} mirrored />
      <Wildflowers x={44} y={160} />
      <Wildflowers x={282} y={172} color="gold" scale={1.2} />
      <Bough x={-6} y={10} scale={0.9} />
    </>
  );
}

export function RoseAmongThorns() {
  return (
    <>
      <Sky />
      <Hills y={164} />
      <Glow x={164} y={84} rx={96} opacity={0.9} />
      <Bramble x={20} y={190} scale={1.2} angle={-10} color="far" />
      <Bramble x={310} y={180} scale={1.15} color="far" mirrored />
      <Bramble x={50} y={196} scale={1.1} angle={-6} />
      <Bramble x={-10} y={160} angle={46} scale={0.9} />
      <Bramble x={286} y={200} mirrored />
      <Bramble x={336} y={170} angle={-48} scale={0.9} mirrored />
      <Stroke
        color="leafShade"
        width={2}
        d="M140 182q0-56 22-94M143 146q22-6 42-26M147 126l-16-8"
      />
      <Fill color="leafShade" d="M160 138q18-4 28 10-20 6-28-10zM150 96q-24 6-34-12 20-8 34 12z" />
      <Fill
        color="leaf"
        d="M135 120q-20 6-28-10 20-6 28 10zM178 78q6-22 28-20-4 22-28 20zM141 156q-20 0-24-16 20-2 24 16z"
      />
      <Fill color="petalShade" d="M183 122q-2-14 15-16 2 16-15 16z" />
      <Fill color="leaf" d="M181 124l2-11 3 7 8 1z" />
      <Blossom x={162} y={82} scale={2.3} angle={14} />
    </>
  );
}

export function UmbrellaOverFlower() {
  return (
    <>
      <Sky />
      <Hills y={128} mirrored />
      <Rain x={160} y={-24} scale={1.1} color="mid" />
      <Grove x={262} y={136} scale={1.2} />
      <Rain x={50} y={20} scale={1.5} color="mid" />
      <Rain x={272} y={14} scale={1.5} color="mid" />
      <Gradient color="mid" to="near" d="M0 140q160-10 320 0v40H0z" />
      <Glow x={150} y={124} rx={60} />
      <Group x={154} y={98} angle={-36}>
        <Stroke color="deep" width={2} d="M0-50V62c0 9 12 9 12 1" />
        <Fill
          color="accent"
          d="M-66 0C-60-58 60-58 66 0Q50-11 33 0 16-11 0 0q-16-11-33 0-17-11-33 0z"
        />
        <Fill color="paper" opacity={0.3} d="M0-44Q-30-36-33 0-16-11 0 0z" />
        <Fill color="deep" opacity={0.15} d="M0-44Q60-40 66 0 50-11 33 0 30-36 0-44z" />
      </Group>
      <Stroke color="leafShade" width={1.5} d="M146 142q-2-8 0-16" />
      <Fill color="leaf" d="M146 140q2-8 11-7-2 8-11 7z" />
      <Blossom x={143} y={123} scale={0.85} />
      <Pot x={146} y={158} scale={0.75} color="wood" />
      <Ripples x={62} y={158} scale={0.8} />
      <Ripples x={258} y={154} scale={0.7} />
    </>
  );
}

export function BirdsOnBranch() {
  return (
    <>
      <Sky />
      <SunOrMoon x={190} y={52} />
      <Cloud x={264} y={84} />
      <Hills y={166} />
      <Grove x={262} y={178} scale={1.2} />
      <Fill color="woodShade" d="M0 108c70-6 130 18 246 4v1.5C140 130 70 104 0 117z" />
      <Bird x={30} y={108} color="far" mirrored />
      <Bird x={62} y={109} color="far" mirrored />
      <Bird x={142} y={116} scale={1.7} />
      <Bird x={204} y={116} scale={1.45} color="paper" mirrored />
      <Leaves
        placements={[
          [248, 112, 75, 1.3],
          [100, 121, 160, 1.3],
          [20, 119, 170, 1.4],
          [222, 120, 150, 1.1],
        ]}
      />
      <Leaves
        color="leafShade"
        placements={[
          [78, 118, 200, 1.1],
          [176, 123, 165, 1],
        ]}
      />
      <Bough x={-6} y={14} />
    </>
  );
}

export function FirstBlossom() {
  return (
    <>
      <Sky />
      <Glow x={170} y={84} rx={100} opacity={0.7} />
      <Hills y={168} mirrored />
      <Cloud x={262} y={128} />
      <Flock x={262} y={56} />
      <Fill
        color="deep"
        d="M0 150c50-8 72-34 112-46q20-24 22-58h2q2 28-14 54c40-8 70-24 104-52l1 2q-24 22-50 36 20 14 48 16v2q-32 0-54-15l-54 21C78 126 56 156 0 164z"
      />
      <Leaves
        color="leafLight"
        placements={[
          [198, 66, -10, 1.1],
          [142, 106, 160, 1.2],
          [88, 112, -30, 1],
        ]}
      />
      <Fill
        color="petalShade"
        d="M135 48q-8-5 0-13 8 8 0 13zM225 50q-1-10 10-10 1 11-10 10zM224 103q6-8 13 0-7 8-13 0zM60 132q-8-4-2-12 9 6 2 12z"
      />
      <Blossom x={162} y={90} scale={1.65} />
      <Blossom x={126} y={74} scale={1.15} angle={30} />
      <Blossom x={204} y={102} angle={50} />
      <Blossom x={190} y={70} scale={0.85} />
      <Blossom x={100} y={116} scale={0.9} angle={20} />
    </>
  );
}

export function BasketAtDoor() {
  return (
    <>
      <Wall />
      <Stroke color="far" opacity={0.5} d="M0 30h320M0 54h320M0 78h320M0 102h320M0 126h320" />
      <Floor y={146} />
      <Fill color="paper" d="M104 0h104v140H104z" />
      <Fill color="accent" d="M111 0h90v138h-90z" />
      <Gradient color="glow" to="gold" d="M124 10h29v48h-29zM159 10h29v48h-29z" />
      <Fill color="deep" opacity={0.16} d="M124 76h29v48h-29zM159 76h29v48h-29z" />
      <Oval color="gold" x={194} y={70} rx={3} />
      <Fill color="paperShade" d="M96 138h120l10 16v8H86v-8z" />
      <Shadow x={164} y={152} rx={36} />
      <Stroke color="gold" width={12} d="M168 124l14-22" />
      <Sprig x={146} y={126} scale={0.75} angle={-20} />
      <Stroke color="woodShade" width={3} d="M136 124c0-44 48-44 48 0" />
      <Gradient color="wood" to="woodShade" d="M128 122h64l-6 25q-1 5-7 5h-38q-6 0-7-5z" />
      <Stroke color="woodShade" d="M131 131h58M133 138h54M135 145h50" />
      <Fill color="paper" d="M128 121q20-5 40 0l-18 19z" />
      <Grass x={248} y={130} color="leafShade" scale={1.3} />
      <Pot x={248} y={156} color="decor" scale={1.1} />
      <Bough x={-4} y={14} />
    </>
  );
}

export function SeedlingOnSill() {
  return (
    <>
      <Wall />
      <WindowLight x={150} y={8} scale={1.1} />
      <Table y={138} />
      <Glow x={160} y={80} rx={60} opacity={0.5} />
      <Sprig x={160} y={112} scale={1.5} />
      <Pot x={160} y={150} scale={1.55} />
      <Sprig x={104} y={126} scale={0.55} mirrored />
      <Pot x={104} y={146} scale={0.9} color="paper" />
      <Group x={216} y={148} angle={7}>
        <Fill color="paper" d="M-14-38h28V0h-28z" />
        <Stroke color="leaf" d="M-8-32H8M0-14v9" />
        <Blossom x={0} y={-20} scale={0.7} />
      </Group>
    </>
  );
}
