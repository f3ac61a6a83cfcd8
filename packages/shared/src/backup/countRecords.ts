import { RECORD_TYPES, type RecordLists, type RecordType } from '../records';

export type RecordCounts = Record<RecordType | 'completedStep', number>;

export function countRecords(records: RecordLists): RecordCounts {
  return {
    ...Object.fromEntries(RECORD_TYPES.map((type) => [type, records[type].length])),
    completedStep: records.stepProgress.filter(({ status }) => status === 'complete').length,
  } as RecordCounts;
}
