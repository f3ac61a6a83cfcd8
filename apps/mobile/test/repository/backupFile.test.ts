import {
  BACKUP_VERSION,
  getRecordSchema,
  MAX_BACKUP_BYTES,
  parseBackup,
  serializeBackup,
  summarizeRecords,
} from '@linden/shared';
import { buildRecord, buildRecordLists, FIXTURE_BACKUP_LISTS } from '@test/fixtures/records';
import fc from 'fast-check';

const createdAt = '2026-06-01T12:00:00.000Z';
const backup = { createdAt, records: FIXTURE_BACKUP_LISTS };
const { text: backupText } = serializeBackup(backup);
const backupJson = JSON.parse(backupText);

const stringifyWith = (overrides) => JSON.stringify({ ...backupJson, ...overrides });

afterEach(() => jest.restoreAllMocks());

describe('parseBackup', () => {
  test.each([
    ['no change', backupText],
    ['a byte-order mark', `\uFEFF${backupText}`],
    ['tab indentation', JSON.stringify(backupJson, null, '\t')],
    ['CRLF line endings', `${JSON.stringify(backupJson, null, 2)}\n`.replaceAll('\n', '\r\n')],
    ['reordered keys', JSON.stringify(Object.fromEntries(Object.entries(backupJson).reverse()))],
  ])('reads every record from a file with %s', async (_description, text) => {
    expect(await parseBackup(text)).toEqual({ ok: true, backup, unreadableCount: 0 });
  });

  test('reads a missing record list as empty', async () => {
    const result = await parseBackup(stringifyWith({ records: {} }));
    expect(result.backup.records).toEqual(buildRecordLists());
  });

  test('refuses a file truncated at any offset', async () => {
    const results = await Promise.all(
      Array.from({ length: backupText.length }, (_, length) =>
        parseBackup(backupText.slice(0, length))
      )
    );
    expect(new Set(results.map(({ cause }) => cause))).toEqual(new Set(['truncated']));
  });

  test.each([
    'My journal',
    '%PDF-1.7',
    'null',
    '[]',
    '{}',
    '{"format":"other","version":1}',
    '{"a":',
  ])('refuses %j as foreign', async (text) => {
    expect(await parseBackup(text)).toEqual({ ok: false, cause: 'foreign' });
  });

  test('refuses a newer version before validating its records', async () => {
    const text = stringifyWith({ version: BACKUP_VERSION + 1, records: 'changed' });
    expect(await parseBackup(text)).toEqual({ ok: false, cause: 'newerVersion' });
  });

  test('refuses a file over the size limit', async () => {
    expect((await parseBackup(backupText.padEnd(MAX_BACKUP_BYTES + 1))).cause).toBe('tooLarge');
  });

  test.each([
    ['a list that is not an array', stringifyWith({ records: { value: 'Family' } })],
    ['no records', stringifyWith({ records: undefined })],
    ['no readable record', stringifyWith({ records: { checkIn: [{}] } })],
    ['UTF-16 text', Buffer.from(stringifyWith({ records: {} }), 'utf16le').toString()],
  ])('refuses a file with %s as altered', async (_description, text) => {
    expect(await parseBackup(text)).toEqual({ ok: false, cause: 'altered' });
  });

  test('refuses a million empty records without validating one', async () => {
    const validate = jest.spyOn(getRecordSchema('checkIn'), 'safeParse');
    const records = { ...backupJson.records, checkIn: Array(1_000_000).fill({}) };
    expect((await parseBackup(stringifyWith({ records }))).cause).toBe('altered');
    expect(validate).not.toHaveBeenCalled();
  });

  test.each([
    ['an out-of-range field', 'checkIn', buildRecord('checkIn', { id: 'other', mood: 6 })],
    ['null', 'checkIn', null],
    ['a duplicate id', 'value', buildRecord('value')],
    ['an unknown type', 'photograph', { id: 'a' }],
  ])('counts a record with %s and reads the rest', async (_description, type, record) => {
    const records = { ...backup.records, [type]: [record, ...(backup.records[type] ?? [])] };
    expect(await parseBackup(stringifyWith({ records }))).toEqual({
      ok: true,
      backup,
      unreadableCount: 1,
    });
  });

  test('keeps the actions of an unreadable value under a placeholder', async () => {
    const records = {
      value: [buildRecord('value', { label: '' })],
      action: [buildRecord('action')],
    };
    expect(await parseBackup(stringifyWith({ records }))).toMatchObject({
      backup: {
        records: { value: [{ label: 'Other actions' }], action: [{ text: 'Call my sister' }] },
      },
      unreadableCount: 1,
    });
  });

  test('turns the lock on in place of an unreadable profile', async () => {
    const profile = [buildRecord('profile', { lockEnabled: true, textScale: 9 })];
    const result = await parseBackup(stringifyWith({ records: { ...backup.records, profile } }));
    expect(result).toMatchObject({
      backup: { records: { profile: [{ lockEnabled: true }] } },
      unreadableCount: 1,
    });
  });

  test.each([1, BACKUP_VERSION])('reads a valid record beside any JSON in version %i', (version) =>
    fc.assert(
      fc.asyncProperty(
        fc.dictionary(
          fc.constantFrom('stepDraft', ...Object.keys(backup.records)),
          fc.array(fc.jsonValue(), { maxLength: 2 })
        ),
        async (lists) => {
          const { favoritePractice } = backup.records;
          const text = stringifyWith({ version, records: { ...lists, favoritePractice } });
          const result = await parseBackup(text.padEnd(10_000));
          expect(result.backup.records.favoritePractice).toEqual(favoritePractice);
        }
      ),
      { seed: 1, numRuns: 50 }
    )
  );
});

test('serializeBackup applies the size limit to UTF-8 bytes, not characters', () => {
  const text = '語'.repeat(10_000);
  const journalEntry = Array.from({ length: 3400 }, (_, index) =>
    buildRecord('journalEntry', { id: `entry-${index}`, text })
  );
  const result = serializeBackup({ createdAt, records: buildRecordLists({ journalEntry }) });
  expect(result.cause).toBe('tooLarge');
});

test('summarizeRecords names each type that has counted records', () => {
  const stepProgress = [
    buildRecord('stepProgress', { stepId: 'a', status: 'complete' }),
    buildRecord('stepProgress', { stepId: 'b', status: 'inProgress' }),
  ];
  const checkIn = Array(1200).fill(buildRecord('checkIn'));
  expect(summarizeRecords(buildRecordLists({ stepProgress, checkIn }))).toEqual([
    '1,200 check-ins',
    '1 finished step',
  ]);
});
