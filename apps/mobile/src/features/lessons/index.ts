export { ContinueCard } from './ContinueCard';
export { LessonDetailScreen } from './LessonDetailScreen';
export { LessonsScreen } from './LessonsScreen';
export { OverallProgressCard } from './OverallProgressCard';
export { StepPage } from './StepPage';
export { useStepDraft, useStepWriter } from './useStepRecords';
