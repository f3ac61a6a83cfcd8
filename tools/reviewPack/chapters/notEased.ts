import {
  AVOIDANCE_GUIDANCE,
  AVOIDED_KINDS,
  NOT_EASED_GUIDANCE,
  NOT_EASED_MIN_MONTH_COUNT,
  NOT_EASED_PARTS,
  SUPERVISION_REASONS,
  WEEK_GUIDANCE,
  WEEK_SLOTS,
  type NotEasedPartId,
} from '../../../packages/shared/src';
import {
  formatList,
  formatParagraphs,
  formatRemark,
  formatTable,
  formatTitledList,
} from '../blocks';
import { formatGuidance } from '../guidance';
import { formatRecording } from '../recordings';
import { createReference } from '../references';
import type { Chapter, Entry, Section } from '../types';

function createPartSection(
  partId: NotEasedPartId,
  guidance: Record<string, string>,
  entries: Entry[]
): Section {
  const { title, summary, audioAsset } = NOT_EASED_PARTS[partId];
  return {
    title,
    entries: [
      {
        reference: createReference(partId, 'guide'),
        title: 'The spoken guide',
        blocks: [formatRemark('Listed as', summary), formatRecording(audioAsset)],
      },
      {
        reference: createReference(partId, 'guidance'),
        title: 'What Linden tells her',
        blocks: [formatGuidance(guidance)],
      },
      ...entries,
    ],
  };
}

export function createNotEasedChapter(): Chapter {
  const slotEntries = Object.entries(WEEK_SLOTS).map(([id, { title, prompt, ideas }]) => ({
    reference: createReference('myWeek', id),
    title,
    blocks: [
      formatParagraphs(prompt),
      formatTable(
        ['Idea', 'Made smaller'],
        ideas.map(({ text, smallerText }) => [text, smallerText])
      ),
    ],
  }));
  const kindEntries = AVOIDED_KINDS.map(({ id, label, examples, stepIdeas }) => ({
    reference: createReference('avoidance', id),
    title: label,
    blocks: [
      formatTitledList('Examples', examples),
      formatTitledList('Ideas for steps', stepIdeas),
    ],
  }));
  return {
    id: 'not-eased',
    title: 'When it has not eased',
    summary:
      'Planning a week, and going back by small steps to things she avoids. She does these without a therapist.',
    sections: [
      {
        title: 'Before she starts',
        entries: [
          {
            reference: 'not-eased-guidance',
            title: 'What Linden tells her',
            blocks: [
              formatRemark(
                'Suggested',
                `only once she has said that ${NOT_EASED_MIN_MONTH_COUNT} months or more have passed. She can find it herself at any time.`
              ),
              formatGuidance(NOT_EASED_GUIDANCE),
            ],
          },
          {
            reference: 'not-eased-supervision',
            title: 'Who is told not to do it alone',
            blocks: [formatList(SUPERVISION_REASONS)],
          },
        ],
      },
      createPartSection('myWeek', WEEK_GUIDANCE, slotEntries),
      createPartSection('avoidance', AVOIDANCE_GUIDANCE, kindEntries),
    ],
  };
}
