export { PrintMemoriesScreen } from './PrintMemoriesScreen';
export { RememberedEntriesScreen } from './RememberedEntriesScreen';
export { RememberingScreen } from './RememberingScreen';
export { RememberingSwitchRow } from './RememberingSwitchRow';
export { StartersScreen } from './StartersScreen';
