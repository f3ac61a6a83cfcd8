import { areEqualAsJson } from './mergeRules';
import { getDeclaration } from './registry';
import type { AnyRecord, RecordChange, RecordLists, RecordSave, RecordType } from './types';

export function getSettingResetId(type: RecordType, field: string): string {
  return `${type}-${field}`;
}

/** Returns a settingReset save for each stored setting that the change returns to its default. */
export function listSettingResets(
  change: RecordChange,
  stored: Partial<RecordLists>
): RecordSave[] {
  const { defaults } = getDeclaration(change.type);
  const previous: AnyRecord | undefined = stored[change.type]?.[0];
  if (change.operation === 'delete' || !defaults || !previous) return [];

  const next: AnyRecord = change.record;
  return Object.keys(defaults)
    .filter((field) => areEqualAsJson(next[field], defaults[field]))
    .filter((field) => !areEqualAsJson(next[field], previous[field]))
    .map((field) => ({
      operation: 'save',
      type: 'settingReset',
      record: { id: getSettingResetId(change.type, field), createdAt: String(next.updatedAt) },
    }));
}
