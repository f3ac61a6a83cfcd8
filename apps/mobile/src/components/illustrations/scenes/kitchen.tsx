import {
  Bouquet,
  Cup,
  Curtain,
  Fill,
  Floor,
  Glow,
  Gradient,
  Grass,
  Lamp,
  LeafShadow,
  Oval,
  Picture,
  Pot,
  Shadow,
  Shelf,
  SideTable,
  Steam,
  Stroke,
  SunOrMoon,
  Table,
  Teapot,
  Vase,
  Wall,
  Window,
  WindowLight,
} from '../parts';

export function TwoCups() {
  return (
    <>
      <Wall />
      <Window x={160} y={108} scale={1.5}>
        <SunOrMoon x={8} y={-50} scale={0.5} />
      </Window>
      <Curtain x={66} y={-20} />
      <Curtain x={254} y={-20} mirrored />
      <Table y={122} />
      <Glow x={130} y={136} rx={70} ry={24} opacity={0.6} />
      <Cup x={128} y={150} scale={1.6} color="accent" mirrored />
      <Steam x={128} y={112} scale={1.4} />
      <Cup x={196} y={144} scale={1.4} />
    </>
  );
}

export function SoupUnderLamp() {
  return (
    <>
      <Wall />
      <Table y={124} />
      <Lamp x={224} y={130} scale={1.4} color="decor" />
      <Fill color="paper" opacity={0.8} d="M88 132h124l14 30H72z" />
      <Shadow x={146} y={151} rx={38} />
      <Stroke color="paperShade" width={3} d="M156 118l28-18" />
      <Gradient
        color="accent"
        to="leafShade"
        d="M106 118h72c0 16-10 26-22 30v3h-28v-3c-12-4-22-14-22-30z"
      />
      <Oval color="paper" x={142} y={118} rx={36} ry={7} />
      <Oval color="gold" x={142} y={119} rx={32} ry={5} />
      <Stroke color="leaf" width={1.5} d="M132 118l3 1M144 120l3-1M151 117h2" />
      <Steam x={142} y={110} scale={1.4} />
      <Gradient color="gold" to="woodShade" d="M182 150c-4-22 42-22 38 0 0 8-38 8-38 0z" />
      <Stroke color="light" width={1.8} d="M191 144l4-5M199 144l4-6M207 145l4-5" />
      <Picture x={62} y={58} />
    </>
  );
}

export function RadioOnShelf() {
  return (
    <>
      <Wall />
      <WindowLight x={180} y={0} mirrored />
      <Glow x={150} y={96} rx={90} opacity={0.6} />
      <Shelf x={160} y={134} scale={1.25} />
      <Stroke color="deep" width={1.5} d="M104 78l40-36M102 132v2M166 132v2" />
      <Gradient
        color="wood"
        to="woodShade"
        d="M102 76h64q12 0 12 12v38q0 6-6 6H96q-6 0-6-6V88q0-12 12-12z"
      />
      <Fill color="paper" d="M103 82h62q7 0 7 7v37H96V89q0-7 7-7z" />
      <Stroke
        color="woodShade"
        width={1.6}
        d="M103 91h30M103 97h30M103 103h30M103 109h30M103 115h30M103 121h30"
      />
      <Stroke color="gold" width={11} d="M146 95h15" />
      <Stroke color="deep" width={8} d="M146 115h.1M161 115h.1" />
      <Stroke color="deep" d="M156 91v8" />
      <Stroke color="gold" width={1.6} d="M82 92q-5 10 0 20M74 86q-8 16 0 32" />
      <Cup x={208} y={134} scale={1.2} color="accent" />
      <Steam x={208} y={104} scale={1.1} />
      <Grass x={262} y={116} color="leaf" />
      <Pot x={262} y={134} scale={0.8} color="paper" />
    </>
  );
}

export function BreakfastTray() {
  return (
    <>
      <Wall />
      <WindowLight x={190} y={0} mirrored />
      <Floor y={150} />
      <SideTable x={34} y={160} scale={1.2} />
      <Lamp x={34} y={112} scale={0.8} />
      <Fill color="woodShade" d="M78 120V52q82-44 164 0v68z" />
      <Gradient
        color="paper"
        to="paperShade"
        d="M100 58q60-10 120 0-4 8 0 26t0 28H100q-4-10 0-28t0-26z"
      />
      <Gradient color="accent" to="leafShade" d="M72 106q88-16 176 0 26 24 36 74H36q10-50 36-74z" />
      <Fill color="paper" d="M72 104q88-14 176 0l11 15q-99-14-198 0z" />
      <Shadow x={162} y={155} rx={78} />
      <Fill color="wood" d="M102 124h116l14 26H88z" />
      <Stroke color="woodShade" width={4} d="M88 151h144" />
      <Oval color="paper" x={134} y={139} rx={29} ry={7} />
      <Fill color="woodShade" d="M119 139v-20c-8-14 38-14 30 0v20z" />
      <Fill color="glow" d="M122 137v-19c-6-9 30-9 24 0v19z" />
      <Fill color="gold" d="M129 121l9-1 1 8-9 1z" />
      <Cup x={190} y={143} scale={1.1} color="decor" />
      <Steam x={190} y={116} />
    </>
  );
}

export function FlowersAndCards() {
  return (
    <>
      <Wall />
      <WindowLight x={150} y={0} />
      <Shelf x={160} y={142} scale={1.25} />
      <Bouquet x={158} y={142} scale={1.4} color="decor" />
      <Fill color="paperShade" d="M104 106l20 4v32h-20zM214 112l20 3v27h-20zM62 118l14 3v21H62z" />
      <Fill color="paper" d="M90 110l26-5v37H90zM202 115l24-4v31h-24zM50 120l20-3v25H50z" />
      <Grass x={103} y={134} scale={0.55} color="leaf" />
      <Stroke color="decor" d="M208 124h12M208 130h9M55 130h10" />
    </>
  );
}

export function PearAndTea() {
  return (
    <>
      <Wall />
      <WindowLight x={130} y={2} />
      <Table y={126} />
      <Fill color="paper" opacity={0.85} d="M98 126h120l22 54H78z" />
      <Stroke color="mid" opacity={0.5} d="M104 127l-17 53M212 127l19 53" />
      <Vase x={264} y={134} />
      <Teapot x={160} y={136} scale={1.6} />
      <Cup x={104} y={150} scale={1.15} color="accent" mirrored />
      <Steam x={104} y={121} />

      <Shadow x={208} y={152} rx={19} />
      <Gradient
        color="leafLight"
        to="gold"
        d="M204 110c9 0 7 12 13 20 9 14 0 23-13 23s-21-10-13-23c6-8 4-20 13-20z"
      />
      <Stroke color="woodShade" width={1.6} d="M204 111q0-6 4-9" />
    </>
  );
}

export function TelephoneByLamp() {
  return (
    <>
      <Wall />
      <LeafShadow x={-6} y={0} />
      <Picture x={62} y={62} />
      <Table y={134} />
      <Lamp x={204} y={142} scale={1.7} color="leaf" />
      <Shadow x={134} y={150} rx={40} />
      <Fill
        color="accent"
        d="M116 112h6v-6h16v6h6c4 14 16 20 16 32q0 6-6 6h-48q-6 0-6-6c0-12 12-18 16-32zM94 110c0-22 72-22 72 0q0 5-5 5h-9q-5 0-5-5v-6q-17-5-34 0v6q0 5-5 5h-9q-5 0-5-5z"
      />
      <Fill
        color="deep"
        opacity={0.2}
        d="M100 144h60q0 6-6 6h-48q-6 0-6-6zM94 110h19q0 5-5 5h-9q-5 0-5-5zM147 110h19q0 5-5 5h-9q-5 0-5-5z"
      />
      <Oval color="paper" x={130} y={128} rx={12.5} />
      <Stroke
        color="woodShade"
        width={3.2}
        d="M130 120h.1M124 122h.1M122 128h.1M124 134h.1M130 136h.1M136 122h.1M138 128h.1"
      />
    </>
  );
}
