import { STEPS } from '../lessons';
import { READINGS } from '../readings';
import { renderTemplate, splitParagraphs } from '../templates';
import type { NarrationScript, Reading, StepOfType } from '../types';

const PARAGRAPH_PAUSE_SEC = 1.5;

function createReadingScript(reading: Reading | StepOfType<'read'>): NarrationScript {
  const paragraphs = splitParagraphs(renderTemplate(reading.body, null));
  return {
    audioAsset: reading.audioAsset,
    segments: [`${reading.title}.`, ...paragraphs].map((text) => ({
      text,
      pauseSec: PARAGRAPH_PAUSE_SEC,
    })),
  };
}

export const READING_SCRIPTS: readonly NarrationScript[] = [
  ...STEPS.filter((step) => step.type === 'read'),
  ...READINGS,
].map(createReadingScript);
