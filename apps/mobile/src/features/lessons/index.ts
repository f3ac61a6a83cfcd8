export { FooterNote } from './FooterNote';
export { LessonDetailScreen } from './LessonDetailScreen';
export { LessonsScreen } from './LessonsScreen';
export { getStepDraftKey } from './stepChanges';
export { StepPage } from './StepPage';
export { SecondaryActions } from './SecondaryActions';
