export { ContinueCard } from './ContinueCard';
export { LessonDetailScreen } from './LessonDetailScreen';
export { LessonsScreen } from './LessonsScreen';
export { OverallProgressCard } from './OverallProgressCard';
export { getStepDraftKey } from './stepChanges';
export { StepPage } from './StepPage';
