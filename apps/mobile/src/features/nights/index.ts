export { NightsScreen } from './NightsScreen';
