import {
  Blossom,
  Bough,
  Cottage,
  Cup,
  Curtain,
  Fill,
  Glow,
  Gradient,
  Grass,
  Grove,
  Hills,
  Lamp,
  Moon,
  Rain,
  Sky,
  Steam,
  StreetLamp,
  Stroke,
  Tree,
  Wall,
  Water,
  Wildflowers,
  Window,
} from '../parts';

export function CanalBoat() {
  return (
    <>
      <Sky />
      <Moon x={120} y={40} scale={0.8} />
      <Hills y={104} />
      <Fill color="near" d="M0 106q160-8 320 0v14H0z" />
      <Tree x={262} y={110} scale={0.8} />
      <Grove x={48} y={108} color="leaf" scale={1.2} />
      <Water y={118} />
      <Glow x={160} y={122} rx={100} ry={44} />
      <Fill color="decor" d="M104 108h116l4 22H98z" />
      <Stroke color="paper" width={3} d="M102 107h120" />
      <Stroke color="paperShade" width={4} d="M192 105V95" />
      <Steam x={192} y={92} scale={0.7} />
      <Stroke color="light" width={8} d="M122 119h.1M146 119h.1M170 119h.1" />
      <Fill color="gold" d="M192 113h16v11h-16z" />
      <Fill color="deep" d="M76 130h152q16 0 28-6-4 18-20 21H86q-10-4-10-15z" />
      <Stroke color="accent" width={2.4} d="M77 130h151q16 0 27-5M82 129v-12h12" />
      <Stroke
        color="gold"
        opacity={0.6}
        d="M116 151h12M140 151h12M164 151h12M191 151h18M119 157h6M143 158h7M167 157h6M195 158h10"
      />
      <Grass x={40} y={184} scale={1.3} />
      <Grass x={288} y={184} mirrored />
    </>
  );
}

export function NightTrain() {
  return (
    <>
      <Sky />
      <Moon x={200} y={32} scale={0.8} />
      <Hills y={88} mirrored />
      <Glow x={130} y={90} rx={130} ry={36} />
      <Fill
        color="decor"
        d="M0 80h56q4 0 4 4v17H0zM67 80h68q4 0 4 4v17H63V84q0-4 4-4zM146 80h62q16 2 22 21h-88V84q0-4 4-4z"
      />
      <Fill
        color="gold"
        d="M8 85h10v8H8zM40 85h10v8H40zM71 85h10v8H71zM104 85h10v8h-10zM121 85h10v8h-10zM167 85h10v8h-10zM206 85h7l7 8h-14z"
      />
      <Fill color="light" d="M87 85h10v8H87zM150 85h10v8h-10z" />
      <Fill color="far" d="M24 85h10v8H24zM184 85h10v8h-10z" />
      <Glow x={244} y={98} rx={34} ry={8} />
      <Gradient color="haze" to="near" d="M0 102h320v78H0z" />
      <Fill color="deep" d="M0 150q110-20 320 12v18H0z" />
      <Cottage x={112} y={146} scale={0.8} />
      <Grove x={52} y={142} color="leaf" />
      <Stroke color="paperShade" d="M0 103h320" />
      <Tree x={272} y={164} scale={0.7} />
    </>
  );
}

export function WalledGarden() {
  return (
    <>
      <Sky />
      <Moon x={204} y={30} scale={0.75} />
      <Tree x={70} y={104} scale={0.9} />
      <Gradient color="accent" to="woodShade" d="M0 68h126q34-30 68 0h126v76H0z" />
      <Stroke color="paperShade" width={3} d="M0 68h126q34-30 68 0h126" />
      <Stroke
        color="deep"
        opacity={0.4}
        d="M12 84h40M70 98h44M20 112h34M206 82h36M264 96h44M90 82h24M222 112h30"
      />
      <Fill color="leafLight" d="M141 144V94a19 19 0 0 1 38 0v50z" />
      <Stroke color="deep" opacity={0.5} d="M151 79v65M160 76v68M169 79v65" />
      <Stroke color="gold" width={3} d="M174 114h.1" />
      <Fill color="near" d="M0 142h320v38H0z" />
      <Gradient color="paperShade" to="far" d="M141 142h38l28 38h-94z" />
      <Grove x={40} y={146} color="leafLight" scale={1.3} />
      <Grove x={270} y={146} color="leafLight" scale={1.4} mirrored />
      <Bough x={196} y={70} scale={0.9} />
      <Blossom x={216} y={78} scale={0.55} />
      <Blossom x={250} y={86} scale={0.5} />
      <StreetLamp x={118} y={152} scale={0.85} />
      <Wildflowers x={222} y={174} />
      <Wildflowers x={80} y={178} mirrored />
    </>
  );
}

export function RainOnWindow() {
  return (
    <>
      <Wall />
      <Window x={160} y={142} scale={1.25}>
        <Rain x={2} y={-98} color="paper" />
        <Rain x={8} y={-88} scale={0.85} color="light" />
      </Window>
      <Curtain x={84} y={4} scale={1.1} />
      <Curtain x={236} y={4} scale={1.1} mirrored />
      <Lamp x={186} y={139} scale={0.75} />
      <Cup x={136} y={139} scale={0.7} />
    </>
  );
}
