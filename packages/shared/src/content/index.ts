export type * from './types';
export { EMERGENCY_SIGNS_TEXT } from './emergencySigns';
export { JOURNAL_PROMPT_THEMES } from './journalPrompts';
export { EMOTION_LABELS, VALUE_LABELS } from './labels';
export { LESSONS, getLesson, getStep } from './lessons';
export { CALM_PRACTICES, HARD_MOMENTS, NIGHT_PRACTICES, getPractice } from './practices';
export { READINGS, getReading } from './readings';
export { NARRATION_SCRIPTS, getNarrationScript } from './scripts';
export { renderTemplate, splitParagraphs } from './templates';
