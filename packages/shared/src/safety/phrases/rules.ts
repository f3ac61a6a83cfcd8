import { BURDEN } from './burden';
import { DENIALS, EVERYDAY_MEANINGS, OTHER_SUBJECTS, REPORTED_SPEECH } from './exceptions';
import {
  EXPLICIT_STATEMENTS,
  NOT_ASSERTED,
  SPEAKER_AFTER_QUOTATION,
  SPEAKER_BEFORE_QUOTATION,
} from './explicitStatements';
import { MEANS } from './means';
import { NO_REASON_TO_LIVE } from './noReasonToLive';
import { PASSIVE_WISHES } from './passiveWishes';
import { PREPARATIONS } from './preparations';
import { REUNION } from './reunion';
import { SELF_INJURY } from './selfInjury';
import { SUICIDAL_THOUGHTS } from './suicidalThoughts';
import type { Rule, WordClasses } from './types';
import { ATTITUDES } from './wordClasses/attitudes';
import { GRAMMAR } from './wordClasses/grammar';
import { LIFE_AND_DEATH } from './wordClasses/lifeAndDeath';
import { NOUNS } from './wordClasses/nouns';
import { WARNING_SIGNS } from './wordClasses/warningSigns';

export const WORD_CLASSES: WordClasses = {
  ...GRAMMAR,
  ...NOUNS,
  ...ATTITUDES,
  ...LIFE_AND_DEATH,
  ...WARNING_SIGNS,
};

export const RISK_RULES: readonly Rule[] = [
  ...EXPLICIT_STATEMENTS,
  ...SUICIDAL_THOUGHTS,
  ...PASSIVE_WISHES,
  ...REUNION,
  ...BURDEN,
  ...NO_REASON_TO_LIVE,
  ...MEANS,
  ...PREPARATIONS,
  ...SELF_INJURY,
];

export const EXCEPTION_RULES: readonly Rule[] = [
  ...NOT_ASSERTED,
  ...SPEAKER_BEFORE_QUOTATION,
  ...SPEAKER_AFTER_QUOTATION,
  ...DENIALS,
  ...REPORTED_SPEECH,
  ...OTHER_SUBJECTS,
  ...EVERYDAY_MEANINGS,
];
