export { AudioStep } from './AudioStep';
export { MakingRoomStep } from './makingRoom/MakingRoomStep';
export { PracticeScreen } from './practices/PracticeScreen';
export { ReadingScreen } from './readings/ReadingScreen';
export { ReadStep } from './readings/ReadStep';
