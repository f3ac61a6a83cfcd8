/** @jest-environment ./test/repository/sqliteEnvironment.js */
import {
  foldForSearch,
  getFieldError,
  listSearchTerms,
  mergeBackup,
  normalizeText,
  parseBackup,
  serializeBackup,
} from '@linden/shared';
import { buildRecord, buildSaveChanges } from '@test/fixtures/records';
import fc from 'fast-check';

import { listAllRecords } from '@/services/repository/listAllRecords';

import { createTemporaryDatabase } from './temporaryDatabase';

const PROPERTY_OPTIONS = {
  seed: 1,
  numRuns: process.env.LINDEN_ALL_FAULTS ? 50 : 10,
  endOnFailure: true,
};

const anyUnit = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  fc.constantFrom(
    ...'ab \'"%_\\;?\0\r\n\t\u2028\uFEFF\u0301İßΣ’\uFDFA',
    '\uD83C',
    '--',
    'null',
    '007'
  )
);
const anyText = fc
  .oneof(
    { arbitrary: fc.string({ unit: anyUnit }), weight: 19 },
    { arbitrary: fc.string({ unit: anyUnit, minLength: 2000, maxLength: 5000 }), weight: 1 }
  )
  // sqlite-wasm reads text with a TextDecoder, which drops a leading byte-order mark.
  .filter((text) => !normalizeText(text).startsWith('\uFEFF'))
  .filter((text) => getFieldError('journalText', text) === null);
const anyTexts = fc.array(anyText, { minLength: 30 });

/** Returns the repository of a reopened database that holds one entry per text, in order. */
async function saveTexts(texts) {
  const database = createTemporaryDatabase();
  const journalEntry = texts.map((text, index) =>
    buildRecord('journalEntry', { id: String(index).padStart(4, '0'), text, prompt: null })
  );
  await database.connect().repository.applyChanges(buildSaveChanges({ journalEntry }));
  return database.connect().repository;
}

const listTexts = async (repository) =>
  (await repository.journalEntry.list()).map(({ text }) => text);

test('any text survives a save', () =>
  fc.assert(
    fc.asyncProperty(anyTexts, async (texts) => {
      expect(await listTexts(await saveTexts(texts))).toEqual(texts.map(normalizeText));
    }),
    PROPERTY_OPTIONS
  ));

test('a search for any part of a text returns the same entries as a linear scan', () =>
  fc.assert(
    fc.asyncProperty(
      anyTexts,
      fc.nat(),
      fc.integer({ min: 1, max: 40 }),
      async (texts, offset, length) => {
        const repository = await saveTexts(texts);
        const foldedEntries = (await repository.journalEntry.list())
          .map(({ id, text }) => ({ id, foldedText: foldForSearch(text) }))
          .reverse();
        for (const text of texts) {
          const characters = [...text];
          const searchText = characters.splice(offset % characters.length, length).join('');
          const expectedItems = foldedEntries
            .filter(({ foldedText }) =>
              listSearchTerms(searchText).every((term) => foldedText.includes(term))
            )
            .map(({ id }) => ({ id }));
          const page = await repository.listJournalPage({ cursor: null, limit: 1000 }, searchText);
          expect(expectedItems).not.toEqual([]);
          expect(page.items).toMatchObject(expectedItems);
        }
      }
    ),
    PROPERTY_OPTIONS
  ));

test('any text survives a backup and a restore', () =>
  fc.assert(
    fc.asyncProperty(anyTexts, async (texts) => {
      const records = await listAllRecords(await saveTexts(texts));
      const fileBytes = Buffer.from(
        serializeBackup({ createdAt: '2026-06-01T12:00:00.000Z', records }).text
      );
      const { backup } = await parseBackup(fileBytes.toString());
      const { repository } = createTemporaryDatabase().connect();
      const { changes } = await mergeBackup(
        await listAllRecords(repository),
        backup.records,
        new Date()
      );
      await repository.importChanges(changes);
      expect(await listTexts(repository)).toEqual(texts.map(normalizeText));
    }),
    PROPERTY_OPTIONS
  ));
