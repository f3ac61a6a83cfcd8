export { LeafScreen } from './LeafScreen';
export { SavedThoughtsScreen } from './SavedThoughtsScreen';
export { UnhookStep } from './UnhookStep';
