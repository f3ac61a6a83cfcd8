export type { IllustrationId } from './catalog';
export { Scene } from './Scene';
export { SceneTheme } from './SceneTheme';
export { LeafMark } from '../icons/LeafMark';
