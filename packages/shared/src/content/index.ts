export type * from './types';
export { CIRCUMSTANCES, type CircumstanceId } from './circumstances';
export {
  CRISIS_GUIDANCE,
  ELSEWHERE_GUIDANCE,
  SAFETY_BANNER_TEXT,
  SAFETY_PLAN_PARTS,
} from './crisisSupport';
export type { FollowUp } from './declarations';
export { EMERGENCY_SIGNS_TEXT } from './emergencySigns';
export { JOURNAL_PROMPT_THEMES } from './journalPrompts';
export { EMOTION_LABELS, VALUE_LABELS } from './labels';
export { LEAF_EXERCISE } from './leafExercise';
export { LESSONS, getLesson, getStep } from './lessons';
export type { Lesson } from './lessons/types';
export { WEEKLY_NOTES, type WeeklyNote } from './notes';
export type * from './practices';
export { CALM_PRACTICES, HARD_MOMENTS, NIGHT_PRACTICES, PRACTICES, getPractice } from './practices';
export { READINGS, getReading, type Reading, type ReadingId } from './readings';
export { getDeclaredScene, type SceneId } from './scenes';
export { getNarrationScript, listNarrationScripts } from './scripts';
export { isPieceSuitable } from './suitability';
export { renderMessage, renderTemplate, splitParagraphs } from './templates';
export { TOPICS, getTopic, type TopicId } from './topics';
