export { AudioStep } from './AudioStep';
export { ContentWarningGate } from './ContentWarningGate';
export { GuideScene } from './GuideScene';
export { MakingRoomStep } from './makingRoom/MakingRoomStep';
export { PracticeScreen } from './practices/PracticeScreen';
export { ReadStep } from './readings/ReadStep';
export { useReadingPlayer } from './readings/useReadingPlayer';
