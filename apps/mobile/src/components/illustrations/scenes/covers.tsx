import { Cloud, Fill, Flock, Gradient, Grove, Shadow, Sky, SunOrMoon, Tree } from '../parts';

export function LakesideLinden() {
  return (
    <>
      <Sky />
      <SunOrMoon x={222} y={66} />
      <Cloud x={62} y={52} />
      <Flock x={256} y={44} />
      <Gradient color="far" to="haze" d="M0 104q50-26 110-4t110 0 100-6v86H0z" />
      <Grove x={268} y={128} />
      <Gradient color="mid" to="far" d="M0 128q70-14 150 4 90-12 170-4v52H0z" />
      <Fill color="near" d="M0 160q140-34 320 8v12H0z" />
      <Shadow x={146} y={152} rx={36} />
      <Tree x={150} y={150} scale={1.1} />
    </>
  );
}
