import {
  formatCount,
  getDeclaration,
  RECORD_TYPES,
  type AnyRecord,
  type RecordLists,
} from '../records';

/** Formats as "1 entry" or "1,200 entries". */
export function formatQuantity(count: number, singular: string, plural: string): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

/** Returns a line such as "3 check-ins" for each type that declares a summary and has records. */
export function summarizeRecords(records: RecordLists): string[] {
  return RECORD_TYPES.flatMap((type) => {
    const summary = getDeclaration(type).backup?.summary;
    if (!summary) return [];
    const list: AnyRecord[] = records[type];
    const count = summary.isCounted ? list.filter(summary.isCounted).length : list.length;
    return count === 0 ? [] : [formatQuantity(count, summary.singular, summary.plural)];
  });
}
