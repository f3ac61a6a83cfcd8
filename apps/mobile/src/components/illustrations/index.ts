export type { IllustrationId } from './catalog';
export { Scene } from './Scene';
export { LeafMark } from '../icons/LeafMark';
