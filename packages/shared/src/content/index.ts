export type * from './types';
export { EMERGENCY_SIGNS_TEXT } from './emergencySigns';
export { EMOTION_LABELS, VALUE_LABELS } from './labels';
export { LESSONS, getLesson, getStep } from './lessons';
export { renderTemplate, splitParagraphs } from './templates';
