export { HardMomentsScreen } from './HardMomentsScreen';
export { formatPracticeLength, PracticeRow } from './PracticeRow';
export { ReadingList } from './ReadingList';
export { ReadingScreen } from './ReadingScreen';
export { ReadingsScreen } from './ReadingsScreen';
export { SceneThumbnail } from './SceneThumbnail';
