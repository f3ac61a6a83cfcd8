// Imports are relative because runUntilKilled.ts loads this file without Jest's path aliases.
import { mergeBackup } from '@linden/shared';

import { listAllRecords } from '../../src/services/repository/listAllRecords';
import type { Repository } from '../../src/services/repository/Repository';
import type { SqlDriver } from '../../src/services/repository/SqlDriver';
import { buildRecord, buildSaveChanges, FIXTURE_RECORD_LISTS } from '../fixtures/records';
import { populateVersion1 } from '../fixtures/version1';

type Transaction = (repository: Repository) => Promise<void>;

interface Scenario {
  /** Runs before faults are enabled. */
  setUp: (connection: { driver: SqlDriver; repository: Repository }) => Promise<void>;
  transactions: Transaction[];
}

/** Lengths range from one line to several database pages. */
function buildEntries(idPrefix: string, entryCount: number) {
  return Array.from({ length: entryCount }, (_, index) => {
    const id = `${idPrefix}-${index}`;
    return buildRecord('journalEntry', { id, text: `${id} `.repeat(1 + ((index * 197) % 800)) });
  });
}

const saveInitialEntries = ({ repository }) =>
  repository.applyChanges(buildSaveChanges({ journalEntry: buildEntries('stored', 8) }));

const saveEntry = (entry) => (repository) => repository.journalEntry.save(entry);

const restoreBackup: Transaction = async (repository) => {
  const incoming = { ...FIXTURE_RECORD_LISTS, journalEntry: buildEntries('backup', 20) };
  const { changes } = await mergeBackup(await listAllRecords(repository), incoming, new Date());
  await repository.importChanges(changes);
};

export const SCENARIOS: Record<string, Scenario> = {
  write: {
    setUp: saveInitialEntries,
    transactions: [
      ...buildEntries('new', 6).map(saveEntry),
      saveEntry(buildRecord('journalEntry', { id: 'stored-4', text: 'Edited' })),
      (repository) => repository.checkIn.save(buildRecord('checkIn')),
      (repository) => repository.journalEntry.delete('stored-3'),
      (repository) => repository.compact(),
    ],
  },
  creation: { setUp: () => Promise.resolve(), transactions: [(repository) => repository.open()] },
  migration: {
    setUp: ({ driver }) => populateVersion1(driver, 20),
    transactions: [(repository) => repository.open()],
  },
  restore: { setUp: saveInitialEntries, transactions: [restoreBackup] },
};
