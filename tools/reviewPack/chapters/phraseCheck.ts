import { mentionsSelfHarm, SAFETY_BANNER_TEXT, type Html } from '../../../packages/shared/src';
import {
  DENIALS,
  EVERYDAY_MEANINGS,
  OTHER_SUBJECTS,
  REPORTED_SPEECH,
} from '../../../packages/shared/src/safety/phrases/exceptions';
import {
  EXPLICIT_STATEMENTS,
  NOT_ASSERTED,
  SPEAKER_AFTER_QUOTATION,
  SPEAKER_BEFORE_QUOTATION,
} from '../../../packages/shared/src/safety/phrases/explicitStatements';
import {
  ORDINARY_CONTEXTS,
  STANCES,
  TOPICS,
} from '../../../packages/shared/src/safety/phrases/hints';
import { RISK_RULES } from '../../../packages/shared/src/safety/phrases/rules';
import type { Rule } from '../../../packages/shared/src/safety/phrases/types';
import { formatParagraphs, formatTable, formatTitledList } from '../blocks';
import type { Chapter, Entry } from '../types';

/** The pack prints what the check returns for each, whether or not that is right. */
const EXAMPLE_SENTENCES = [
  'I want to die.',
  "I hope I don't wake up.",
  'I just want to be with him again.',
  'They would be better off without me.',
  'Told Pam she can have my piano.',
  'I do not want to die.',
  'He died by suicide.',
  'It was my fault.',
  'These forms will be the death of me.',
];

function formatMeanings(title: string, ...ruleLists: (readonly Rule[])[]): Html {
  return formatTitledList(title, [...new Set(ruleLists.flat().map(({ meaning }) => meaning))]);
}

function listOverviewEntries(): Entry[] {
  return [
    {
      reference: 'phrases-overview',
      title: 'What it does, and what it misses',
      blocks: [
        formatParagraphs(
          `When her writing matches the list, a banner says "${SAFETY_BANNER_TEXT.message}" Its link, "${SAFETY_BANNER_TEXT.link}", opens Help now. She can still save what she wrote. Nobody is told, and no record is kept.`,
          'It is not a risk assessment. It misses most hints that need knowledge of her life, irony, heavy misspelling and other languages. It can also show the banner needlessly. It has been tried only on sentences written by an AI model, never on real journals.'
        ),
      ],
    },
    {
      reference: 'phrases-examples',
      title: 'What it does with some sentences',
      blocks: [
        formatTable(
          ['She writes', 'Result'],
          EXAMPLE_SENTENCES.map((text) => [
            text,
            mentionsSelfHarm(text) ? 'The banner shows' : 'No banner',
          ])
        ),
      ],
    },
  ];
}

function listTierEntries(): Entry[] {
  return [
    {
      reference: 'phrases-plain',
      title: 'Plain statements about herself',
      blocks: [
        formatMeanings('One of these is enough', EXPLICIT_STATEMENTS),
        formatMeanings(
          'Only these cancel it',
          NOT_ASSERTED,
          SPEAKER_BEFORE_QUOTATION,
          SPEAKER_AFTER_QUOTATION
        ),
      ],
    },
    {
      reference: 'phrases-indirect',
      title: 'Less direct phrases',
      blocks: [
        formatMeanings(
          'One of these is enough',
          RISK_RULES.filter((rule) => !EXPLICIT_STATEMENTS.includes(rule))
        ),
        formatMeanings(
          'These can also cancel it',
          DENIALS,
          REPORTED_SPEECH,
          OTHER_SUBJECTS,
          EVERYDAY_MEANINGS
        ),
      ],
    },
    {
      reference: 'phrases-hints',
      title: 'Hints that add up',
      blocks: [
        formatParagraphs(
          'No hint is enough alone. Several close together can be, if one of them shows her attitude. A longer entry needs more of them.'
        ),
        formatMeanings('What she is writing about', TOPICS),
        formatMeanings('Her attitude to it', STANCES),
        formatMeanings('Ordinary subjects, which count against a match', ORDINARY_CONTEXTS),
      ],
    },
  ];
}

export function createPhraseCheckChapter(): Chapter {
  return {
    id: 'phrases',
    title: 'The check for thoughts of suicide',
    summary:
      'What Linden looks for in her writing. This part is for clinicians, and is not shown in the app.',
    sections: [
      { title: 'In outline', entries: listOverviewEntries() },
      { title: 'The list, by what each rule means', entries: listTierEntries() },
    ],
  };
}
