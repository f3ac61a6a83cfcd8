import {
  HARD_DAY_NOTE_PROMPT,
  JOURNAL_PROMPT_THEMES,
  LETTER_STARTERS,
  MEMORY_STARTER_THEMES,
  SELF_LETTER_PROMPT,
  type JournalPromptTheme,
} from '../../../packages/shared/src';
import { TOPIC_PROMPTS } from '../../../packages/shared/src/content/topicPrompts';
import { formatList, formatParagraphs } from '../blocks';
import { createReference, getPieceReference } from '../references';
import type { Chapter, Entry } from '../types';

/** Themes have no ids, so their references come from their titles. */
function createThemeEntries(prefix: string, themes: readonly JournalPromptTheme[]): Entry[] {
  return themes.map(({ title, prompts }) => ({
    reference: createReference(prefix, title),
    title,
    blocks: [formatList(prompts)],
  }));
}

export function createWritingChapter(): Chapter {
  const selfTheme = { title: 'To herself', prompts: [HARD_DAY_NOTE_PROMPT, SELF_LETTER_PROMPT] };
  return {
    id: 'writing',
    title: 'Prompts and sentence starters',
    summary: 'What she is invited to write about. She can always write freely, or not at all.',
    sections: [
      {
        title: 'In the journal',
        entries: createThemeEntries('prompts', [...JOURNAL_PROMPT_THEMES, selfTheme]),
      },
      {
        title: 'In Remembering',
        entries: createThemeEntries('starters', [...MEMORY_STARTER_THEMES, LETTER_STARTERS]),
      },
      {
        title: 'In Find support',
        entries: TOPIC_PROMPTS.map((prompt) => ({
          reference: getPieceReference(prompt),
          title: prompt.title,
          blocks: [formatParagraphs(prompt.summary)],
        })),
      },
    ],
  };
}
