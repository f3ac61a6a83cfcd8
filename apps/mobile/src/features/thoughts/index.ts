export { SavedThoughtsScreen } from './SavedThoughtsScreen';
export { UnhookStep } from './UnhookStep';
