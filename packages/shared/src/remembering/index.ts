export { LETTER_STARTERS, MEMORY_STARTER_THEMES } from '../content/memoryStarters';
export * from './memoryPage';
export { getPromptKind, HARD_DAY_NOTE_PROMPT, SELF_LETTER_PROMPT } from './promptKinds';
export * from './returnDates';
export * from './starters';
