import {
  CALM_PRACTICES,
  HARD_MOMENTS,
  NIGHT_PRACTICES,
  NIGHT_SOUNDS,
  type FollowUp,
  type Html,
  type NightSound,
  type Practice,
} from '../../../packages/shared/src';
import { CUE_SCRIPTS } from '../../../packages/shared/src/content/scripts/cues';
import { formatParagraphs, formatRemark, formatSubheading } from '../blocks';
import { formatPlayer, formatRecording } from '../recordings';
import { createReference, formatPieceLink, getPieceReference } from '../references';
import { formatSuitability } from '../suitability';
import type { Chapter, Entry } from '../types';

function listFollowUpBlocks(followUp: FollowUp): (Html | null)[] {
  return [
    formatSubheading(`Afterwards: ${followUp.label}`),
    followUp.type === 'lesson'
      ? formatRemark('Leads to', formatPieceLink(followUp.lessonId))
      : formatParagraphs(followUp.type === 'journal' ? followUp.prompt : followUp.actionText),
  ];
}

function createPracticeEntry(practice: Practice): Entry {
  const isHardMoment = practice.category === 'hardMoment';
  return {
    reference: getPieceReference(practice),
    title: practice.title,
    blocks: [
      formatRemark('Listed as', practice.summary),
      formatSuitability(practice),
      formatRemark('Warning shown first', practice.contentWarning),
      isHardMoment ? formatParagraphs(practice.recognition) : null,
      formatRecording(practice.audioAsset),
      ...(isHardMoment ? listFollowUpBlocks(practice.followUp) : []),
    ],
  };
}

function createSoundEntry({ id, title, summary, loopAsset, endingAsset }: NightSound): Entry {
  return {
    reference: createReference('sound', id),
    title,
    blocks: [formatParagraphs(summary), formatPlayer(loopAsset), formatPlayer(endingAsset)],
  };
}

export function createPracticesChapter(): Chapter {
  const breathingEntry = {
    reference: 'practice-breathing',
    title: 'What is spoken during paced breathing',
    blocks: CUE_SCRIPTS.map(({ audioAsset }) => formatRecording(audioAsset)),
  };
  return {
    id: 'practices',
    title: 'Practices and nights',
    summary: 'Spoken guides for a moment of distress or a night without sleep, and some sounds.',
    sections: [
      { title: 'Calm now', entries: [breathingEntry, ...CALM_PRACTICES.map(createPracticeEntry)] },
      { title: 'Hard moments', entries: HARD_MOMENTS.map(createPracticeEntry) },
      { title: 'Nights', entries: NIGHT_PRACTICES.map(createPracticeEntry) },
      { title: 'Night sounds', entries: NIGHT_SOUNDS.map(createSoundEntry) },
    ],
  };
}
