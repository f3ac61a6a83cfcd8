import type { Chapter } from '../types';
import { createCrisisChapter } from './crisis';
import { createDeadlinesChapter } from './deadlines';
import { createDoctorNoteChapter } from './doctorNote';
import { createLessonsChapter } from './lessons';
import { createNotEasedChapter } from './notEased';
import { createNotesChapter } from './notes';
import { createNumbersChapter } from './numbers';
import { createPaperworkChapter } from './paperwork';
import { createPhraseCheckChapter } from './phraseCheck';
import { createPracticesChapter } from './practices';
import { createReadingsChapter } from './readings';
import { createRulesChapter } from './rules';
import { createToolsChapter } from './tools';
import { createWritingChapter } from './writing';

/** In reading order. */
export function createChapters(): Chapter[] {
  return [
    createLessonsChapter(),
    createPracticesChapter(),
    createReadingsChapter(),
    createNotesChapter(),
    createWritingChapter(),
    createToolsChapter(),
    createCrisisChapter(),
    createDoctorNoteChapter(),
    createNotEasedChapter(),
    createRulesChapter(),
    createPhraseCheckChapter(),
    createPaperworkChapter(),
    createDeadlinesChapter(),
    createNumbersChapter(),
  ];
}
