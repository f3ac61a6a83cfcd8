export { FindSupportScreen } from './FindSupportScreen';
export { HardMomentsScreen } from './HardMomentsScreen';
export { NextPieces } from './NextPieces';
export { PracticeRow } from './PracticeRow';
export { ReadingList } from './ReadingList';
export { ReadingScreen } from './ReadingScreen';
export { SceneThumbnail } from './SceneThumbnail';
export { TopicScreen } from './TopicScreen';
