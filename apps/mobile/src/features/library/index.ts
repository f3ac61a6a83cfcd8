export { HardMomentsScreen } from './HardMomentsScreen';
export { HomeSuggestion } from './HomeSuggestion';
export { NightsScreen } from './NightsScreen';
export { ReadingList } from './ReadingList';
export { ReadingsScreen } from './ReadingsScreen';
export { WhatHelpsScreen } from './WhatHelpsScreen';
