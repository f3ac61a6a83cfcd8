/** @jest-environment ./test/repository/sqliteEnvironment.js */
import { buildDraftDelete, buildDraftSave } from '@linden/shared';
import { buildRecord, buildSaveChanges, FIXTURE_RECORD_LISTS } from '@test/fixtures/records';
import { setFileOperationHook } from '@test/repository/fileVfs';
import fc from 'fast-check';

import { createTemporaryDatabase } from './temporaryDatabase';

const PROPERTY_OPTIONS = {
  seed: 1,
  numRuns: process.env.LINDEN_ALL_FAULTS ? 30 : 5,
  endOnFailure: true,
};

const anyTextLength = fc.oneof(
  { arbitrary: fc.integer({ min: 20, max: 900 }), weight: 9 },
  { arbitrary: fc.integer({ min: 900, max: 10_000 }), weight: 1 }
);

/** Editing to another length moves rows between pages, which is what leaves stale copies. */
const anyEntryHistories = fc.noBias(
  fc.array(
    fc.record({
      initialLength: anyTextLength,
      editedLength: anyTextLength,
      isDeleted: fc.boolean(),
    }),
    { minLength: 100, maxLength: 200 }
  )
);

const getEntryId = (index) => `marker${index}end`;

/** An entry's text repeats its id, which is the same in the folded copy. */
function buildEntry(index, length) {
  const id = getEntryId(index);
  return buildRecord('journalEntry', { id, text: ''.padEnd(length, `${id} `) });
}

async function createPopulatedDatabase(histories) {
  const database = createTemporaryDatabase();
  const { repository } = database.connect();
  const journalEntry = [
    ...histories.map(({ initialLength }, index) => buildEntry(index, initialLength)),
    ...histories.map(({ editedLength }, index) => buildEntry(index, editedLength)),
  ];
  await repository.applyChanges(buildSaveChanges({ journalEntry }));
  return { database, repository };
}

const findIdsInBytes = (database) =>
  new Set(
    database
      .readAllBytes()
      .toString('latin1')
      .match(/marker\d+end/g)
  );

test('after deletes, the file contains the text of the remaining entries only', () =>
  fc.assert(
    fc.asyncProperty(anyEntryHistories, async (histories) => {
      const { database, repository } = await createPopulatedDatabase(histories);
      const ids = histories.map((_, index) => getEntryId(index));
      const deletedIds = ids.filter((_, index) => histories[index].isDeleted);
      await repository.applyChanges(
        deletedIds.map((id) => ({ operation: 'delete', type: 'journalEntry', id }))
      );
      await repository.compact();
      expect(findIdsInBytes(database)).toEqual(
        new Set(ids.filter((id) => !deletedIds.includes(id)))
      );
    }),
    PROPERTY_OPTIONS
  ));

test('after eraseAll, the file contains the text of no entry', () =>
  fc.assert(
    fc.asyncProperty(anyEntryHistories, async (histories) => {
      const { database, repository } = await createPopulatedDatabase(histories);
      await repository.eraseAll();
      expect(findIdsInBytes(database)).toEqual(new Set());
    }),
    PROPERTY_OPTIONS
  ));

test('after eraseAll, the file contains no row of any record type', async () => {
  const database = createTemporaryDatabase();
  const { repository } = database.connect();
  await repository.applyChanges(buildSaveChanges(FIXTURE_RECORD_LISTS));
  // Every fixture record has a timestamp with this prefix.
  const timestampPrefix = '2026-05-';
  expect(database.readAllBytes().includes(timestampPrefix)).toBe(true);
  await repository.eraseAll();
  expect(database.readAllBytes().includes(timestampPrefix)).toBe(false);
});

test('after a relaunch and a compaction, no text that was edited out is in the file', () =>
  fc.assert(
    fc.asyncProperty(anyEntryHistories, async (histories) => {
      const { database, repository } = await createPopulatedDatabase(histories);
      const journalEntry = histories.map(({ editedLength }, index) => ({
        ...buildEntry(index, editedLength),
        text: 'x'.repeat(editedLength),
      }));
      await repository.applyChanges(buildSaveChanges({ journalEntry }));
      await database.connect().repository.compact();
      expect(database.readAllBytes().includes('end marker')).toBe(false);
    }),
    PROPERTY_OPTIONS
  ));

describe('the file is rewritten', () => {
  const saveText = (text) => (repository) =>
    repository.journalEntry.save(buildRecord('journalEntry', { id: 'a', text }));
  const deleteEntry = (repository) => repository.journalEntry.delete('a');
  const compact = (repository) => repository.compact();
  const savePhone = (phone) => (repository) =>
    repository.crisisContact.save(buildRecord('crisisContact', { phone }));

  const draftKey = { form: 'newCheckIn', subject: '2026-05-27' };
  const saveDraft = (note) => (repository) =>
    repository.applyChanges([buildDraftSave(draftKey, { mood: 2, tags: ['sad'], note })]);
  const deleteDraft = (repository) => repository.applyChanges([buildDraftDelete(draftKey)]);
  const saveCheckIn = (note) => (repository) =>
    repository.applyChanges([
      ...buildSaveChanges({ checkIn: [buildRecord('checkIn', { note })] }),
      buildDraftDelete(draftKey),
    ]);

  async function failCompaction(repository) {
    setFileOperationHook((operation) => {
      if (operation === 'write') throw new Error('Injected write failure');
    });
    await expect(repository.compact()).rejects.toThrow();
    setFileOperationHook(null);
  }

  test.each([
    ['never by a delete alone', [deleteEntry], 0],
    ['never after text is only added', [saveText('One. Two. Three.'), compact], 0],
    ['once after a delete', [deleteEntry, compact, compact], 1],
    ['once after a sentence is edited out', [saveText('One.'), compact, compact], 1],
    ['once after a phone number is changed', [savePhone('111'), savePhone('222'), compact], 1],
    [
      'never after a draft grows',
      [saveDraft(''), saveDraft('A "q'), saveDraft('A "quiet" day'), compact],
      0,
    ],
    ['never after a draft is saved whole', [saveDraft('Quiet '), saveCheckIn('Quiet'), compact], 0],
    [
      'once after text is edited out of a draft',
      [saveDraft('Quiet day'), saveDraft('Quiet'), compact],
      1,
    ],
    [
      'once after a draft is saved in part',
      [saveDraft('Quiet day'), saveCheckIn('Quiet'), compact],
      1,
    ],
    ['once after a draft is discarded', [saveDraft('Quiet'), deleteDraft, compact], 1],
    ['again after a failed attempt', [deleteEntry, failCompaction, compact], 2],
  ])('%s', async (_description, operations, expectedCount) => {
    const { driver, repository } = createTemporaryDatabase().connect();
    await saveText('One. Two.')(repository);
    const query = jest.spyOn(driver, 'query');
    for (const runOperation of operations) await runOperation(repository);
    expect(query.mock.calls.filter(([{ sql }]) => sql === 'VACUUM')).toHaveLength(expectedCount);
  });
});

test('a reopened database overwrites a deleted row before any compaction', async () => {
  const database = createTemporaryDatabase();
  const note = buildRecord('thoughtNote');
  await database.connect().repository.thoughtNote.save(note);
  await database.connect().repository.thoughtNote.delete(note.id);
  expect(database.readAllBytes().includes(note.text)).toBe(false);
});
