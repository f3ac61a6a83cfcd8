/** @jest-environment ./test/repository/sqliteEnvironment.js */
import { createDraft, getValueLabelKey, mergeBackup } from '@linden/shared';
import {
  buildRecord,
  buildRecordLists,
  buildSaveChanges,
  FIXTURE_BACKUP_LISTS,
  FIXTURE_RECORD_LISTS,
} from '@test/fixtures/records';
import fc from 'fast-check';

import { listAllRecords } from '@/services/repository/listAllRecords';
import { createSqlRepository } from '@/services/repository/sqlRepository';

import { createNodeSqliteDriver } from './nodeSqliteDriver';

const NOW = new Date('2026-07-01T12:00:00.000Z');
const FUTURE = '2027-06-01T12:00:00.000Z';
const OLDER = '2026-06-01T12:00:00.000Z';
const NEWER = '2026-06-02T12:00:00.000Z';

/** Returns the contents of a database that held stored, after restoring incoming into it. */
async function restoreRecords(stored, incoming) {
  const driver = createNodeSqliteDriver();
  const repository = createSqlRepository(driver);
  await repository.applyChanges(buildSaveChanges(stored));
  const { changes } = await mergeBackup(
    await listAllRecords(repository),
    buildRecordLists(incoming),
    NOW
  );
  await repository.importChanges(changes);
  return listAllRecords(repository).finally(driver.close);
}

test('restores every record unchanged into an empty database', async () => {
  expect(await restoreRecords({}, FIXTURE_RECORD_LISTS)).toEqual(FIXTURE_BACKUP_LISTS);
});

test('holds each entry once after the same backup is restored twice', async () => {
  const [a, b, c] = ['a', 'b', 'c'].map((id) => buildRecord('journalEntry', { id }));
  const firstResult = await restoreRecords({ journalEntry: [c] }, { journalEntry: [a, b] });
  const secondResult = await restoreRecords(firstResult, { journalEntry: [a, b] });
  expect(secondResult.journalEntry).toEqual([a, b, c]);
});

const editableTypes = [
  'journalEntry',
  'checkIn',
  'value',
  'action',
  'crisisContact',
  'safetyPlanItem',
  'importantDate',
];

describe.each(editableTypes)('%s', (type) => {
  const buildLists = (updatedAt) => ({
    ...FIXTURE_RECORD_LISTS,
    [type]: [buildRecord(type, { updatedAt })],
  });

  test('keeps a stored record that is newer', async () => {
    expect(await restoreRecords(buildLists(NEWER), buildLists(OLDER))).toEqual(buildLists(NEWER));
  });

  test('replaces a stored record that is older', async () => {
    expect(await restoreRecords(buildLists(OLDER), buildLists(NEWER))).toEqual(buildLists(NEWER));
  });
});

test('keeps the stored record when timestamps are equal', async () => {
  const [stored, incoming] = ['Stored', 'Incoming'].map((text) =>
    buildRecord('checkIn', { note: text })
  );
  const result = await restoreRecords({ checkIn: [stored] }, { checkIn: [incoming] });
  expect(result.checkIn).toEqual([stored]);
});

test.each([
  ['stored', FUTURE, OLDER, 'Incoming'],
  ['incoming', OLDER, FUTURE, 'Stored'],
])('a future time does not make the %s record newer', async (_side, storedAt, incomingAt, note) => {
  const result = await restoreRecords(
    { checkIn: [buildRecord('checkIn', { note: 'Stored', updatedAt: storedAt })] },
    { checkIn: [buildRecord('checkIn', { note: 'Incoming', updatedAt: incomingAt })] }
  );
  expect(result.checkIn).toMatchObject([{ note }]);
});

test.each([
  ['a changed setting stays', 'textScale', 1.4, 1.2, 1.4],
  ['a default gives way', 'textScale', 1, 1.2, 1.2],
  ['an empty field gives way', 'nickname', '', 'Zoë', 'Zoë'],
  ['a stored lock stays on', 'lockEnabled', true, false, true],
  ['an incoming lock turns on', 'lockEnabled', false, true, true],
])('%s', async (_description, field, storedValue, incomingValue, expectedValue) => {
  const result = await restoreRecords(
    { profile: [buildRecord('profile', { [field]: storedValue })] },
    { profile: [buildRecord('profile', { [field]: incomingValue })] }
  );
  expect(result.profile[0][field]).toBe(expectedValue);
});

test.each([
  ['crisisContact', { label: 'HELPLINE', phone: '0555-0100' }, 1],
  ['crisisContact', { phone: '0555 0199' }, 2],
  ['safetyPlanItem', { text: 'ruth next door' }, 1],
  ['safetyPlanItem', { section: 'distractions' }, 2],
  ['importantDate', { date: '2024-02-29' }, 1],
  ['importantDate', { date: '1976-03-01' }, 2],
  ['avoidedItem', { text: 'the bedside drawer' }, 1],
  ['avoidedItem', { text: 'The shed' }, 2],
  ['approachStep', { rank: 3 }, 1],
  ['approachStep', { text: 'Take one thing out' }, 2],
])('a %s entered again with %j results in %i', async (type, overrides, expectedCount) => {
  const result = await restoreRecords(FIXTURE_RECORD_LISTS, {
    [type]: [buildRecord(type, { ...overrides, id: 'other-phone' })],
  });
  expect(result[type]).toHaveLength(expectedCount);
});

describe.each(['date-1', 'other-phone'])('the plan of a date with id %s in the backup', (id) => {
  const { plan } = buildRecord('importantDate');
  const incoming = { importantDate: [buildRecord('importantDate', { id, updatedAt: OLDER })] };

  test.each([
    ['fills an empty plan', null, plan.note],
    ['replaces an earlier plan', { ...plan, occurrence: '2025-02-28', note: 'Old' }, plan.note],
    ['yields to a later plan', { ...plan, occurrence: '2027-02-28', note: 'Next' }, 'Next'],
    ['joins a note for the same day once', { ...plan, note: 'Here' }, `Here / ${plan.note}`],
  ])('%s', async (_description, storedPlan, expectedNote) => {
    const importantDate = [buildRecord('importantDate', { plan: storedPlan, updatedAt: NEWER })];
    const result = await restoreRecords(
      await restoreRecords({ importantDate }, incoming),
      incoming
    );
    expect(result.importantDate).toMatchObject([{ plan: { note: expectedNote } }]);
  });
});

test.each([
  ['written on each phone is joined once', NEWER, 'AB2 / AB1'],
  ['corrected since the backup stays corrected', OLDER, 'AB2'],
])("a task's reference that was %s", async (_description, createdAt, expectedReference) => {
  const buildLists = (fields) => ({ paperworkTask: [buildRecord('paperworkTask', fields)] });
  const stored = buildLists({ reference: 'AB2', createdAt, updatedAt: NEWER });
  const incoming = buildLists({ reference: 'AB1', createdAt: OLDER, updatedAt: OLDER });
  const result = await restoreRecords(await restoreRecords(stored, incoming), incoming);
  expect(result.paperworkTask).toMatchObject([{ reference: expectedReference }]);
});

test("a duplicate's draft moves to the record that replaces it", async () => {
  const draftKey = { form: 'crisisContact', subject: 'other-phone' };
  const result = await restoreRecords(
    { crisisContact: [buildRecord('crisisContact', { id: 'stored' })] },
    {
      crisisContact: [buildRecord('crisisContact', { id: 'other-phone' })],
      draft: [createDraft(draftKey, { label: 'Ruth' }, NOW)],
    }
  );
  expect(result.draft).toMatchObject([{ id: 'crisisContact:stored', subject: 'stored' }]);
});

describe('two texts of one entry', () => {
  const buildLists = (text, updatedAt) => ({
    journalEntry: [buildRecord('journalEntry', { text, updatedAt })],
  });
  const listTexts = ({ journalEntry }) => journalEntry.map(({ text }) => text).sort();

  test.each([
    ['One.', 'One. Two.', ['One. Two.']],
    ['One. Two.', 'One.', ['One.', 'One. Two.']],
    ['One.', 'Two.', ['One.', 'Two.']],
  ])(
    'older %j and newer %j become %j on either phone',
    async (olderText, newerText, expectedTexts) => {
      const [older, newer] = [buildLists(olderText, OLDER), buildLists(newerText, NEWER)];
      expect(listTexts(await restoreRecords(older, newer))).toEqual(expectedTexts);
      expect(listTexts(await restoreRecords(newer, older))).toEqual(expectedTexts);
    }
  );

  const [first, second] = [buildLists('One.', OLDER), buildLists('Two.', NEWER)];

  test('are kept once each after a second restore', async () => {
    const result = await restoreRecords(await restoreRecords(first, second), second);
    expect(listTexts(result)).toEqual(['One.', 'Two.']);
  });

  test('are kept once each after a restore back to the first phone', async () => {
    const result = await restoreRecords(first, await restoreRecords(second, first));
    expect(listTexts(result)).toEqual(['One.', 'Two.']);
  });
});

describe('step progress', () => {
  const complete = buildRecord('stepProgress', {
    status: 'complete',
    completedAt: OLDER,
    updatedAt: OLDER,
  });
  const repeated = { ...complete, completedAt: NEWER };
  const started = { ...complete, status: 'inProgress', completedAt: null, updatedAt: NEWER };

  test.each([
    ['a stored completion over a newer start', complete, started, complete],
    ['an incoming completion over a newer start', started, complete, complete],
    ['a later stored completion', repeated, complete, repeated],
    ['a later incoming completion', complete, repeated, repeated],
  ])('prefers %s', async (_description, stored, incoming, expected) => {
    const result = await restoreRecords({ stepProgress: [stored] }, { stepProgress: [incoming] });
    expect(result.stepProgress).toEqual([expected]);
  });
});

describe('values with the same label', () => {
  const stored = { value: [buildRecord('value', { id: 'stored', label: 'Family' })] };
  const incoming = {
    value: [buildRecord('value', { id: 'incoming', label: 'FAMILY', updatedAt: NEWER })],
    action: [buildRecord('action', { valueId: 'incoming' })],
  };

  test('merge into the stored value', async () => {
    expect((await restoreRecords(stored, incoming)).value).toEqual(stored.value);
  });

  test('redirect references to the stored value', async () => {
    expect(await restoreRecords(stored, incoming)).toMatchObject({
      action: [{ valueId: 'stored' }],
    });
  });

  test('keep the stored actions of a value that the backup renames to a duplicate', async () => {
    const valueToRename = buildRecord('value', { id: 'incoming', label: 'Kin', updatedAt: OLDER });
    const result = await restoreRecords(
      { value: [...stored.value, valueToRename], action: incoming.action },
      { value: incoming.value }
    );
    expect(result).toMatchObject({ value: stored.value, action: [{ valueId: 'stored' }] });
  });
});

describe('any two sets of values and actions', () => {
  const anyId = fc.constantFrom('a', 'b', 'c', 'd');
  const updatedAt = fc.constantFrom(OLDER, NEWER);
  const anyLists = fc
    .record({
      labels: fc.shuffledSubarray(['Family', 'Faith', 'Nature', 'Rest'], { minLength: 4 }),
      values: fc.uniqueArray(fc.record({ id: anyId, updatedAt }), {
        selector: ({ id }) => id,
        minLength: 1,
      }),
      actions: fc.uniqueArray(fc.record({ id: anyId, updatedAt }), { selector: ({ id }) => id }),
    })
    .map(({ labels, values, actions }) =>
      buildRecordLists({
        value: values.map((value, index) =>
          buildRecord('value', { ...value, label: labels[index] })
        ),
        action: actions.map((action, index) =>
          buildRecord('action', { ...action, valueId: values[index % values.length].id })
        ),
      })
    );

  // The properties share a seed, so each pair of inputs is restored only once.
  const resultsByInput = new Map();
  const assertForAnyRestore = (assertResult) =>
    fc.assert(
      fc.asyncProperty(anyLists, anyLists, async (stored, incoming) => {
        const key = JSON.stringify([stored, incoming]);
        if (!resultsByInput.has(key)) {
          resultsByInput.set(key, await restoreRecords(stored, incoming));
        }
        await assertResult({ stored, incoming, result: resultsByInput.get(key) });
      }),
      { seed: 1 }
    );

  test('merge idempotently', () =>
    assertForAnyRestore(async ({ incoming, result }) => {
      expect((await mergeBackup(result, incoming, NOW)).changes).toEqual([]);
    }));

  test('merge without losing an action', () =>
    assertForAnyRestore(({ stored, incoming, result }) => {
      const getIdSet = (actions) => new Set(actions.map(({ id }) => id));
      expect(getIdSet(result.action)).toEqual(getIdSet([...stored.action, ...incoming.action]));
    }));

  test('merge without duplicating a label', () =>
    assertForAnyRestore(({ result }) => {
      const labelKeys = new Set(result.value.map(({ label }) => getValueLabelKey(label)));
      expect(labelKeys.size).toBe(result.value.length);
    }));
});
