import { Circle, G, Path } from 'react-native-svg';

import type { SceneColors } from '@/theme/sceneColors';

/** Every weather component draws in a 56 by 56 viewBox. */
export interface WeatherProps {
  colors: SceneColors;
  /** Contrasts with the sky in both palettes. */
  rainColor: string;
}

const CLOUD_PATH = 'M7 20a7 7 0 0 1 .5-14 10 10 0 0 1 18.6 1.5A6.3 6.3 0 1 1 28 20Z';
const SUN_RAYS_PATH = 'M0-14v-3M0 14v3M-14 0h-3M14 0h3M10 10l2 2M-10 10l-2 2M10-10l2-2M-10-10l-2-2';

function Cloud({ x, y, scale = 1, fill }: { x: number; y: number; scale?: number; fill: string }) {
  return <Path d={CLOUD_PATH} fill={fill} transform={`translate(${x} ${y}) scale(${scale})`} />;
}

function Rain({ path, color }: { path: string; color: string }) {
  return <Path d={path} stroke={color} strokeWidth={2} strokeLinecap="round" opacity={0.7} />;
}

function Sun({ x, y, colors }: { x: number; y: number; colors: SceneColors }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={21} fill={colors.wall} />
      <Path d={SUN_RAYS_PATH} stroke={colors.gold} strokeWidth={2} strokeLinecap="round" />
      <Circle r={10} fill={colors.gold} />
    </G>
  );
}

export function HeavyRain({ colors, rainColor }: WeatherProps) {
  return (
    <>
      <Cloud x={25} y={6} scale={0.75} fill={colors.haze} />
      <Cloud x={8} y={7} scale={1.1} fill={colors.decor} />
      <Rain path="M16 33l-2.5 7M24 33l-3.5 10M32 33l-2.5 7M40 33l-3.5 10" color={rainColor} />
    </>
  );
}

export function LightRain({ colors, rainColor }: WeatherProps) {
  return (
    <>
      <Cloud x={10} y={9} fill={colors.cloud} />
      <Rain path="M20 33l-1 3M28.5 36l-1 3M37 33l-1 3" color={rainColor} />
    </>
  );
}

export function Overcast({ colors }: WeatherProps) {
  return (
    <>
      <Cloud x={24} y={10} scale={0.75} fill={colors.far} />
      <Cloud x={7} y={15} fill={colors.cloud} />
    </>
  );
}

export function SunBehindCloud({ colors }: WeatherProps) {
  return (
    <>
      <Sun x={35} y={21} colors={colors} />
      <Cloud x={6} y={18} scale={0.95} fill={colors.cloud} />
    </>
  );
}

export function Sunshine({ colors }: WeatherProps) {
  return <Sun x={28} y={25} colors={colors} />;
}
