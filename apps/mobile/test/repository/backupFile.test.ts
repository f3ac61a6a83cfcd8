import {
  BACKUP_VERSION,
  countRecords,
  MAX_BACKUP_BYTES,
  parseBackup,
  serializeBackup,
} from '@linden/shared';
import { buildRecord, buildRecordLists, FIXTURE_RECORD_LISTS } from '@test/fixtures/records';

const createdAt = '2026-06-01T12:00:00.000Z';
const backup = { createdAt, records: FIXTURE_RECORD_LISTS };
const { text: backupText } = serializeBackup(backup);
const backupJson = JSON.parse(backupText);

const stringifyWith = (overrides) => JSON.stringify({ ...backupJson, ...overrides });

describe('parseBackup', () => {
  test.each([
    ['no change', backupText],
    ['a byte-order mark', `\uFEFF${backupText}`],
    ['tab indentation', JSON.stringify(backupJson, null, '\t')],
    ['CRLF line endings', `${JSON.stringify(backupJson, null, 2)}\n`.replaceAll('\n', '\r\n')],
    ['reordered keys', JSON.stringify(Object.fromEntries(Object.entries(backupJson).reverse()))],
  ])('reads every record from a file with %s', (_description, text) => {
    expect(parseBackup(text)).toEqual({ ok: true, backup });
  });

  test('reads a missing record list as empty', () => {
    expect(parseBackup(stringifyWith({ records: {} })).backup.records).toEqual(buildRecordLists());
  });

  test('refuses a file truncated at any offset', () => {
    const causes = Array.from(
      { length: backupText.length },
      (_, length) => parseBackup(backupText.slice(0, length)).cause
    );
    expect(new Set(causes)).toEqual(new Set(['truncated']));
  });

  test.each([
    'My journal',
    '%PDF-1.7',
    'null',
    '[]',
    '{}',
    '{"format":"other","version":1}',
    '{"a":',
  ])('refuses %j as foreign', (text) => {
    expect(parseBackup(text)).toEqual({ ok: false, cause: 'foreign' });
  });

  test('refuses a newer version before validating its records', () => {
    const text = stringifyWith({ version: BACKUP_VERSION + 1, records: 'changed' });
    expect(parseBackup(text)).toEqual({ ok: false, cause: 'newerVersion' });
  });

  test('refuses a file over the size limit', () => {
    expect(parseBackup(backupText.padEnd(MAX_BACKUP_BYTES + 1)).cause).toBe('tooLarge');
  });

  test.each([
    ['an out-of-range field', { checkIn: [buildRecord('checkIn', { mood: 6 })] }],
    ['a null record', { checkIn: [null] }],
    ['a list that is not an array', { value: 'Family' }],
    ['a duplicate id', { value: [buildRecord('value'), buildRecord('value')] }],
    ['an action without its value', { action: [buildRecord('action')] }],
    ['an unknown record type', { photograph: [] }],
    ['no records', undefined],
  ])('refuses a file with %s', (_description, records) => {
    expect(parseBackup(stringifyWith({ records }))).toEqual({ ok: false, cause: 'invalidRecord' });
  });
});

describe('serializeBackup', () => {
  test('applies the size limit to UTF-8 bytes, not characters', () => {
    const text = '語'.repeat(10_000);
    const journalEntry = Array.from({ length: 3400 }, (_, index) =>
      buildRecord('journalEntry', { id: `entry-${index}`, text })
    );
    const result = serializeBackup({ createdAt, records: buildRecordLists({ journalEntry }) });
    expect(result.cause).toBe('tooLarge');
  });

  test('produces a restorable file when an action has no value', () => {
    const { text } = serializeBackup({
      createdAt,
      records: { ...FIXTURE_RECORD_LISTS, value: [] },
    });
    expect(parseBackup(text).ok).toBe(true);
  });

  test('throws for an invalid record', () => {
    const records = buildRecordLists({ checkIn: [buildRecord('checkIn', { mood: 6 })] });
    expect(() => serializeBackup({ createdAt, records })).toThrow(/mood/);
  });
});

test('countRecords counts each type and the completed steps', () => {
  const stepProgress = [
    buildRecord('stepProgress', { stepId: 'a', status: 'complete' }),
    buildRecord('stepProgress', { stepId: 'b', status: 'inProgress' }),
  ];
  expect(countRecords(buildRecordLists({ stepProgress }))).toMatchObject({
    journalEntry: 0,
    stepProgress: 2,
    completedStep: 1,
  });
});
