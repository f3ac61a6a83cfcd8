export type { IllustrationId } from './catalog';
export { Scene } from './Scene';
export { SceneTheme } from './SceneTheme';
