import { VALUE_LABELS } from '../content';
import { createRecordId, getValueLabelKey, type Value } from '../records';

function areLabelsEqual(firstLabel: string, secondLabel: string): boolean {
  return getValueLabelKey(firstLabel) === getValueLabelKey(secondLabel);
}

export function findValueByLabel(values: readonly Value[], label: string): Value | undefined {
  return values.find((value) => areLabelsEqual(value.label, label));
}

/** A label that matches one of VALUE_LABELS takes its spelling and is not custom. */
export function createValue(label: string, timestamp: string): Value {
  const bundledLabel = VALUE_LABELS.find((candidate) => areLabelsEqual(candidate, label));
  return {
    id: createRecordId(),
    label: bundledLabel ?? label,
    isCustom: bundledLabel === undefined,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

/** Keeps the first occurrence of each label. */
export function deduplicateValueLabels(labels: readonly string[]): string[] {
  const keys = labels.map(getValueLabelKey);
  return labels.filter((label, index) => keys.indexOf(getValueLabelKey(label)) === index);
}
