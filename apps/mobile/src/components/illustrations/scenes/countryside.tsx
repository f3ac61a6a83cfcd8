import {
  Bough,
  Cloud,
  Cottage,
  Cup,
  Fill,
  Glow,
  Gradient,
  Grass,
  Grove,
  Hills,
  Shadow,
  Sky,
  Steam,
  Stroke,
  SunOrMoon,
  Table,
  Teapot,
  Tree,
  Wildflowers,
} from '../parts';

export function HillsideVillage() {
  return (
    <>
      <Sky />
      <SunOrMoon x={86} y={42} scale={0.8} />
      <Cloud x={240} y={36} />
      <Hills y={96} />
      <Gradient color="mid" to="far" d="M0 122c80-4 110-46 186-46q76 0 134 26v78H0z" />
      <Grove x={236} y={84} color="near" scale={0.8} />
      <Cottage x={160} y={82} scale={0.55} />
      <Cottage x={198} y={81} scale={0.6} mirrored />
      <Gradient color="near" to="mid" d="M0 116c60-12 110 0 170 4s100-12 150-6v66H0z" />
      <Cottage x={92} y={116} scale={0.85} />
      <Tree x={52} y={116} scale={0.42} />
      <Cottage x={228} y={121} scale={0.9} mirrored />
      <Gradient color="near" to="deep" d="M0 166c90-20 190-22 320-4v18H0z" />
      <Cottage x={156} y={156} scale={1.35} />
      <Tree x={284} y={164} scale={0.68} />
      <Wildflowers x={70} y={178} />
    </>
  );
}

export function HammockBetweenTrees() {
  return (
    <>
      <Sky />
      <SunOrMoon x={160} y={52} />
      <Hills y={124} mirrored />
      <Gradient color="mid" to="near" d="M0 150q160-20 320 0v30H0z" />
      <Glow x={160} y={132} rx={84} ry={40} opacity={0.7} />
      <Shadow x={160} y={160} rx={54} />
      <Tree x={62} y={160} scale={1.36} />
      <Tree x={258} y={160} scale={1.3} mirrored />
      <Stroke color="paperShade" d="M64 120l40 2M256 120l-40 2" />
      <Fill color="paper" d="M112 125q-2-14 14-13 16 2 20 19z" />
      <Fill color="accent" d="M100 120q60 18 120 0-24 30-60 30t-60-30z" />
      <Stroke color="paper" opacity={0.5} d="M108 125q52 20 104 0M116 132q44 22 88 0" />
      <Fill color="decor" d="M168 128l26-3 2 28q-14 4-27 2z" />
      <Wildflowers x={290} y={180} />
      <Grass x={28} y={184} />
    </>
  );
}

export function BranchingPaths() {
  return (
    <>
      <Sky />
      <SunOrMoon x={232} y={48} scale={0.8} />
      <Cloud x={74} y={44} />
      <Hills y={100} />
      <Gradient color="mid" to="near" d="M0 108q160-18 320 0v72H0z" />
      <Gradient
        color="horizon"
        to="far"
        d="M112 180c34-26 4-40-26-52-22-8-30-16-26-25h8c4 18 70 20 92 42 20-22 78-22 78-44h9c10 30-72 34-41 79z"
      />
      <Cottage x={250} y={102} scale={0.55} />
      <Tree x={48} y={106} scale={0.42} />
      <Shadow x={162} y={134} rx={18} />
      <Stroke color="woodShade" width={5} d="M160 133V52" />
      <Fill color="paper" d="M156 58h40l8 7-8 7h-40z" />
      <Fill color="accent" d="M164 77h-40l-8 7 8 7h40z" />
      <Fill color="gold" d="M156 96h30l7 6-7 6h-30z" />
      <Grass x={166} y={135} scale={0.45} />
      <Wildflowers x={262} y={176} scale={1.1} />
      <Grass x={52} y={184} />
    </>
  );
}

export function TeaUnderBoughs() {
  return (
    <>
      <Sky />
      <SunOrMoon x={160} y={44} scale={0.8} />
      <Hills y={112} />
      <Grove x={52} y={116} />
      <Grove x={276} y={116} scale={0.8} mirrored />
      <Bough x={0} y={4} />
      <Bough x={320} y={0} mirrored />
      <Table y={122} />
      <Fill color="paper" opacity={0.8} d="M76 122h168l34 58H42z" />
      <Teapot x={164} y={142} scale={1.6} color="accent" />
      <Cup x={84} y={142} color="decor" mirrored />
      <Cup x={240} y={142} color="leaf" />
      <Cup x={122} y={170} scale={1.1} color="gold" mirrored />
      <Cup x={204} y={170} scale={0.85} color="petalShade" />
      <Steam x={84} y={118} scale={0.7} />
      <Steam x={240} y={118} scale={0.7} />
    </>
  );
}
