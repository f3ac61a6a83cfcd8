import type { NarrationScript } from '../../../packages/shared/src/content';
import { applyLexicon } from './lexicon';

interface VoiceProfile {
  /** The synthesizer divides each phoneme's duration by this. */
  speed: number;
  leadInSec: number;
  sentencePauseSec: number;
  /** Duration of the volume reduction that ends with the last word. */
  fadeOutSec: number;
}

/** Every script-dependent input of a render. Its hash detects an outdated recording. */
export interface RenderPlan extends VoiceProfile {
  segments: { sentences: string[]; pauseSec: number }[];
}

const GUIDE_PROFILE: VoiceProfile = {
  speed: 0.75,
  leadInSec: 1,
  sentencePauseSec: 1.6,
  fadeOutSec: 0,
};

const READING_PROFILE: VoiceProfile = { ...GUIDE_PROFILE, sentencePauseSec: 1 };

const PROFILES_BY_ASSET_PREFIX: Record<string, VoiceProfile> = {
  lesson: GUIDE_PROFILE,
  moment: GUIDE_PROFILE,
  calm: GUIDE_PROFILE,
  reading: READING_PROFILE,
  note: READING_PROFILE,
  cue: { ...GUIDE_PROFILE, leadInSec: 0, sentencePauseSec: 1 },
  night: { speed: 0.68, leadInSec: 2, sentencePauseSec: 2, fadeOutSec: 90 },
};

const SENTENCE_SEGMENTER = new Intl.Segmenter('en', { granularity: 'sentence' });

function getVoiceProfile(audioAsset: string): VoiceProfile {
  const [prefix = ''] = audioAsset.split('_');
  const profile = PROFILES_BY_ASSET_PREFIX[prefix];
  if (!profile) throw new Error(`No voice profile for the prefix of audioAsset "${audioAsset}"`);
  return profile;
}

function splitSentences(text: string): string[] {
  return Array.from(SENTENCE_SEGMENTER.segment(text), ({ segment }) => segment.trim());
}

// The phonemizer can treat a quotation mark as part of the next word and miss its dictionary entry.
function removeQuotationMarks(sentence: string): string {
  return sentence.replace(/["“”]/g, '');
}

export function createRenderPlan(script: NarrationScript): RenderPlan {
  return {
    ...getVoiceProfile(script.audioAsset),
    segments: script.segments.map(({ text, pauseSec }) => ({
      sentences: splitSentences(text).map(removeQuotationMarks).map(applyLexicon),
      pauseSec,
    })),
  };
}
