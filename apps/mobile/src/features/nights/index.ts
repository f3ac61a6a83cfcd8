export { NightPlayer, NightPlayerScreen } from './NightPlayer';
export { NightsScreen } from './NightsScreen';
export { SoundRow } from './SoundRow';
export { NightCard } from './NightCard';
