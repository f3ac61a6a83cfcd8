export { ContinueCard } from './ContinueCard';
export { OverallProgressCard } from './OverallProgressCard';
