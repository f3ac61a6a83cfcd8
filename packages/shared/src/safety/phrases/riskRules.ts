import { BURDEN } from './burden';
import { DIRECT_STATEMENTS } from './directStatements';
import { NO_REASON_TO_LIVE } from './noReasonToLive';
import { PASSIVE_WISHES } from './passiveWishes';
import { PREPARATIONS } from './preparations';
import { REUNION } from './reunion';
import { SELF_INJURY } from './selfInjury';
import type { Rule } from './types';

export const RISK_RULES: readonly Rule[] = [
  ...DIRECT_STATEMENTS,
  ...PASSIVE_WISHES,
  ...REUNION,
  ...BURDEN,
  ...NO_REASON_TO_LIVE,
  ...PREPARATIONS,
  ...SELF_INJURY,
];
