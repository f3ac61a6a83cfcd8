export { DueLetterCard } from './DueLetterCard';
export { LetterScreen } from './LetterScreen';
export { useDueLetter } from './useDueLetter';
