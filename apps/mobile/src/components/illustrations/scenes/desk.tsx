import {
  Book,
  Bough,
  Cup,
  Envelope,
  Fill,
  Glasses,
  Gradient,
  Group,
  Journal,
  Lamp,
  Leaves,
  Oval,
  OverheadCup,
  Pen,
  Picture,
  Shadow,
  Shelf,
  Stroke,
  Table,
  Vase,
  Wall,
  WindowLight,
} from '../parts';

export function OneOpenEnvelope() {
  return (
    <>
      <Wall />
      <WindowLight x={170} y={0} scale={1.15} mirrored />
      <Envelope x={52} y={112} angle={-14} scale={1.2} color="wood" />
      <Envelope x={54} y={92} angle={6} scale={1.2} color="paperShade" />
      <Envelope x={48} y={72} angle={-6} scale={1.1} />
      <Group x={160} y={112} angle={-4}>
        <Fill color="deep" opacity={0.16} d="M-41-18h88v56h-88z" />
        <Fill color="woodShade" d="M-44-22 0-54l44 32v54h-88z" />
        <Fill color="paper" d="M-34-68h68v84h-68z" />
        <Stroke color="mid" width={1.8} d="M-24-54h20M-24-42h48M-24-33h48M-24-24h32" />
        <Fill color="wood" d="M-44-22 0 8l44-30v56h-88z" />
        <Stroke color="woodShade" width={0.8} d="M-43 33-8 3M43 33 8 3" />
      </Group>
      <OverheadCup x={262} y={62} angle={30} />
      <Pen x={228} y={122} angle={16} />
    </>
  );
}

export function FilesAndGlasses() {
  return (
    <>
      <Wall />
      <WindowLight x={140} y={0} />
      <Table y={136} />
      <Shadow x={140} y={146} rx={56} />
      <Fill color="decor" d="M90 58h23v88H90z" />
      <Fill color="accent" d="M115 58h23v88h-23z" />
      <Fill color="leaf" d="M140 66h21v80h-21z" />
      <Fill color="paper" d="M95 68h13v32H95zM120 68h13v32h-13zM145 75h11v28h-11z" />
      <Stroke color="deep" opacity={0.45} width={8} d="M101.5 130h.1M126.5 130h.1M150.5 130h.1" />
      <Stroke color="mid" d="M98 76h7M98 82h7M123 76h7M123 82h7M148 83h5" />
      <Book x={200} y={150} scale={1.15} />
      <Book x={198} y={139} color="gold" />
      <Glasses x={196} y={120} />
      <Lamp x={272} y={144} scale={1.2} />
    </>
  );
}

export function ToolboxAndManual() {
  return (
    <>
      <Wall />
      <WindowLight x={180} y={0} mirrored />
      <Table y={130} />
      <Shadow x={146} y={146} rx={60} />
      <Fill color="leafShade" d="M92 104l6-30h88l6 30zM128 74v-8h28v8h-3v-5h-22v5z" />
      <Stroke color="wood" width={6} d="M128 110l-7-48" />
      <Fill color="decor" d="M104 58l24-4q12 0 16 10-8-5-15-1l-23 5z" />
      <Stroke color="paperShade" width={2.5} d="M146 110V96" />
      <Stroke color="gold" width={7} d="M146 96V86" />
      <Fill color="paper" d="M160 110l4-16c-6-6-2-14 3-15l-1 8 6 2 3-8c5 5 2 13-5 15l-4 14z" />
      <Gradient color="accent" to="leafShade" d="M92 104h100v37q0 5-5 5H97q-5 0-5-5z" />
      <Stroke color="deep" opacity={0.3} d="M92 116h100" />
      <Fill color="gold" d="M137 112h10v11h-10z" />
      <Fill color="near" d="M168 160l10-18h66l12 18z" />
      <Fill color="paper" d="M171 157l10-21q16-5 30 2 14-7 30-2l12 21q-22-5-41 1-20-6-41-1z" />
      <Stroke
        color="mid"
        width={0.8}
        d="M211 139l1 18M186 141q9-2 19 1M183 147q11-2 22 1M218 142q9-3 19-1M218 148q11-3 22-1"
      />
      <Cup x={52} y={146} mirrored />
    </>
  );
}

export function OpenJournal() {
  return (
    <>
      <Wall />
      <WindowLight x={170} y={0} scale={1.15} />
      <Group x={158} y={90} angle={-5}>
        <Fill color="deep" opacity={0.16} d="M-69-43H76v98H-69z" />
        <Fill color="near" d="M-69-48H69q4 0 4 4v90q0 4-4 4H-69q-4 0-4-4v-90q0-4 4-4z" />
        <Fill color="paper" d="M-68-46q40-7 68 1 28-8 68-1v91q-40-5-68 2-28-7-68-2z" />
        <Fill color="paperShade" opacity={0.6} d="M0-45q4-1 9-2v92l-9 2z" />
        <Stroke color="paperShade" d="M16-26h42M16-13h42M16 0h42M16 13h42M16 26h42" />
        <Fill color="accent" d="M-2-45h3l2 108-4-4-4 4z" />
        <Leaves placements={[[-39, 10, 24, 2.2]]} />
      </Group>
      <Pen x={242} y={104} angle={12} scale={1.2} />
      <OverheadCup x={40} y={54} angle={120} />
      <Bough x={340} y={150} angle={70} mirrored />
    </>
  );
}

export function ClaspedJournal() {
  return (
    <>
      <Wall />
      <WindowLight x={170} y={0} scale={1.15} mirrored />
      <Bough x={-8} y={30} angle={10} />
      <Group x={152} y={88} angle={-6} scale={1.35}>
        <Journal x={0} y={0} color="leafShade" />
        <Leaves color="gold" placements={[[-1, -8, 30, 1.2]]} />
        <Stroke color="woodShade" width={11} d="M18 10h11" />
        <Oval color="gold" x={17} y={10} rx={7} />
        <Fill color="deep" d="M16 10a2.2 2.2 0 1 1 2 0l1 4h-4z" />
      </Group>
      <Stroke color="gold" width={3} d="M228 98a8 8 0 1 0-.1 0l-6 36 8 1M223 127l6 1" />
    </>
  );
}

export function RibbonedBooks() {
  return (
    <>
      <Wall />
      <WindowLight x={150} y={2} />
      <Shelf x={160} y={132} scale={1.15} />
      <Book x={134} y={132} scale={1.5} />
      <Book x={138} y={117} scale={1.35} color="accent" />
      <Book x={132} y={103.5} scale={1.2} color="woodShade" />
      <Fill color="gold" d="M144 97h6v26l-3-4-3 4z" />
      <Vase x={210} y={132} scale={1.2} />
    </>
  );
}

export function LooseYarn() {
  return (
    <>
      <Wall />
      <WindowLight x={160} y={2} />
      <Table y={128} />
      <Shadow x={140} y={144} rx={38} />
      <Stroke color="paper" width={2.4} d="M128 100 108 50M140 100l24-52" />
      <Stroke color="gold" width={6} d="M108 50h.1M164 48h.1" />
      <Oval color="accent" x={134} y={112} rx={32} />
      <Fill color="deep" opacity={0.15} d="M154 87a32 32 0 1 1-42 48c28 6 50-18 42-48z" />
      <Stroke
        color="paper"
        opacity={0.45}
        d="M112 90q30 8 44 44M120 84q28 10 41 41M131 81q24 10 34 33M104 104q12-4 24-6M103 114q16-6 33-9M107 126q16-9 36-13M114 135q14-9 34-14M126 142q12-8 26-13"
      />
      <Book x={250} y={138} />
      <Cup x={250} y={128} scale={0.9} />
      <Stroke color="accent" width={1.8} d="M150 139c20 10 56-4 54 6s-34 8-24 14 50-8 96-2" />
    </>
  );
}

export function KeepsakeBox() {
  return (
    <>
      <Wall />
      <WindowLight x={170} y={0} />
      <Table y={132} />
      <Shadow x={168} y={152} rx={66} />
      <Fill color="leafShade" d="M106 102l10-10h88l10 10z" />
      <Journal x={140} y={84} scale={0.8} angle={-8} color="accent" />
      <Journal x={180} y={88} scale={0.8} angle={7} color="decor" />
      <Fill color="paper" d="M128 69l22-3 1.4 10-22 3zM172 70l22 2.7-1.2 10-22-2.7z" />
      <Gradient color="leaf" to="leafShade" d="M106 102h108v46q0 4-4 4H110q-4 0-4-4z" />
      <Fill color="paper" d="M144 117h32v17h-32z" />
      <Stroke color="gold" width={1.6} d="M144 117h32v17h-32zM152 125.5h16" />
      <Picture x={264} y={60} />
    </>
  );
}
