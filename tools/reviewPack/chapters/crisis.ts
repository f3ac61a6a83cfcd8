import {
  CRISIS_GUIDANCE,
  ELSEWHERE_GUIDANCE,
  EMERGENCY_SIGNS_TEXT,
  READINGS,
  SAFETY_PLAN_PARTS,
} from '../../../packages/shared/src';
import { formatList, formatParagraphs, formatRemark, formatTitledList } from '../blocks';
import { createReference, formatPieceLink } from '../references';
import type { Chapter } from '../types';

export function createCrisisChapter(): Chapter {
  const safetyReadings = READINGS.filter(({ category }) => category === 'safety');
  return {
    id: 'crisis',
    title: 'Help now and the safety plan',
    summary:
      'What she sees in a crisis, beside the numbers for her country. This is about suicide.',
    sections: [
      {
        title: 'Help now',
        entries: [
          {
            reference: 'crisis-guidance',
            title: 'If she feels that she cannot go on',
            blocks: [
              formatList(CRISIS_GUIDANCE),
              formatRemark('Leads to', ...safetyReadings.map(({ id }) => formatPieceLink(id))),
            ],
          },
          {
            reference: 'crisis-elsewhere',
            title: 'If her country is not listed',
            blocks: [formatParagraphs(ELSEWHERE_GUIDANCE)],
          },
          {
            reference: 'crisis-emergency-signs',
            title: 'Signs that need an emergency call',
            blocks: [
              formatRemark(
                'Shown',
                'in Calm now, on the night pages and with some of the questions for her doctor.'
              ),
              formatParagraphs(EMERGENCY_SIGNS_TEXT),
            ],
          },
        ],
      },
      {
        title: 'Her safety plan, after Stanley and Brown (2012)',
        entries: Object.entries(SAFETY_PLAN_PARTS).map(
          ([id, { title, question, suggestions }]) => ({
            reference: createReference('plan', id),
            title,
            blocks: [formatParagraphs(question), formatTitledList('Suggestions', suggestions)],
          })
        ),
      },
    ],
  };
}
