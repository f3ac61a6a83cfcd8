import type { Chapter } from '../types';
import { createNoticingSection } from './noticing';
import { createSuggestingSection } from './suggesting';

export function createRulesChapter(): Chapter {
  return {
    id: 'rules',
    title: 'How Linden notices and suggests',
    summary:
      'The fixed rules that decide what she is offered, and when. This part describes the app, and is not shown in it. The thresholds have not been tested in any study.',
    sections: [createNoticingSection(), createSuggestingSection()],
  };
}
