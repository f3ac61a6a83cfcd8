import { CIRCUMSTANCES, type Html } from '../../packages/shared/src';
import type { SuitabilityRules } from '../../packages/shared/src/content/suitability';
import { formatRemark } from './blocks';

function describeMonths({ from, until }: SuitabilityRules['suitableMonths']): string {
  if (until === Infinity) {
    return from === 0 ? 'any time after the death' : `${from} or more months after the death`;
  }
  return from === 0 ? `the first ${until} months` : `${from} to ${until} months after the death`;
}

export function describeSuitability(rules: SuitabilityRules): string {
  if (rules.isOnRequestOnly) return 'a widow who looks for it. It is never suggested.';
  const choices = CIRCUMSTANCES.filter(({ id }) => rules.circumstanceIds?.includes(id)).map(
    ({ label }) => `"${label}"`
  );
  const condition = choices.length > 0 ? `, if she has chosen ${choices.join(' or ')}` : '';
  return `${describeMonths(rules.suitableMonths)}${condition}.`;
}

export function formatSuitability(rules: SuitabilityRules): Html | null {
  return formatRemark('Meant for', describeSuitability(rules));
}
