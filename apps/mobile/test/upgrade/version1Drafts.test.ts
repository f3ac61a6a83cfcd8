/** @jest-environment ./test/repository/sqliteEnvironment.js */
import fs from 'node:fs';
import path from 'node:path';

import { parseBackup } from '@linden/shared';
import { screen } from '@testing-library/react-native';

import { launchWithRecords, openStep, pressControl } from '../appDriver';
import { createTemporaryDatabase } from '../faults/temporaryDatabase';
import backupV1 from '../fixtures/backup-v1.json';
import { DEFAULT_PROFILE } from '../fixtures/defaultProfile';
import { pressControls } from '../model/writingScreens';

/** One row for each place in which version 1 wrote a stepDraft. */
const STEP_DRAFTS = [
  { stepId: 'checkIn-new', text: 'A new note' },
  { stepId: 'checkIn-check-in-1', text: 'An edited note' },
  { stepId: 'action-new', text: 'A new action' },
  { stepId: 'action-action-1', text: 'An edited action' },
  { stepId: 'safetyPlanItem-new', text: 'A plan item' },
  { stepId: 'L1S1' },
  { stepId: 'L2S3', text: 'A thought' },
  { stepId: 'L3S3', text: 'A value' },
  { stepId: 'L4S3', recordId: 'entry-1' },
  { stepId: 'L5S2', emotion: 'Numb', intensityBefore: 0 },
].map(({ stepId, ...fields }) => ({
  stepId,
  audioPositionSec: null,
  text: null,
  recordId: null,
  emotion: null,
  intensityBefore: null,
  updatedAt: new Date(2027, 0, 3, 21).toISOString(),
  ...fields,
}));

let upgradedRecords;

beforeAll(async () => {
  const records = { ...backupV1.records, stepDraft: STEP_DRAFTS };
  upgradedRecords = (await parseBackup(JSON.stringify({ ...backupV1, records }))).backup.records;
});

const launchUpgraded = () => launchWithRecords({ ...upgradedRecords, profile: [DEFAULT_PROFILE] });
const openValues = (...names) => pressControls(['Journal', /^Values & Actions/, ...names]);

test('the database yields the same drafts as the backup', async () => {
  jest.useRealTimers();
  const database = createTemporaryDatabase();
  fs.copyFileSync(path.join(__dirname, '../fixtures/database-v1.sqlite'), database.filePath);
  const { driver } = database.connect();
  await driver.query({ sql: 'DELETE FROM stepDraft' });
  for (const row of STEP_DRAFTS) {
    const sql = `INSERT INTO stepDraft (${Object.keys(row)}) VALUES (?, ?, ?, ?, ?, ?, ?)`;
    await driver.query({ sql, params: Object.values(row) });
  }

  const drafts = await database.connect().repository.draft.list();
  expect(new Set(drafts)).toEqual(new Set(upgradedRecords.draft));
});

test('a step that was left without input has no draft', () => {
  expect(upgradedRecords.draft.map(({ subject }) => subject)).not.toContain('L1S1');
});

test.each([
  ['An edited note', () => pressControls([/history/i, /A long evening/])],
  ['An edited action', () => openValues(/^Earlier actions/, 'Edit Call my sister')],
  ['A thought', () => openStep('L2S3')],
  ['A value', () => openStep('L3S3')],
])('"%s" is back in its form, with its date', async (text, openForm) => {
  await launchUpgraded();
  await openForm();

  expect(screen.getByDisplayValue(text)).toBeVisible();
  expect(screen.getByText('Your unsaved draft from 3 January')).toBeVisible();
});

test('a new check-in is offered for its own day', async () => {
  await launchUpgraded();
  await pressControls([/^Check in\b/, 'Finish it']);

  expect(screen.getByDisplayValue('A new note')).toBeVisible();
  expect(screen.getByText(/^Sunday 3 January 2027/)).toBeVisible();
});

test('a journal step resumes its entry', async () => {
  await launchUpgraded();
  await openStep('L4S3');

  expect(screen.getByDisplayValue(/roses came out today/)).toBeVisible();
});

test('Making room has its feeling back', async () => {
  await launchUpgraded();
  await openStep('L5S2');

  expect(screen.getByLabelText('Numb')).toBeChecked();
});

test('a plan item, whose section version 1 did not store, is offered in a section', async () => {
  await launchUpgraded();
  await pressControls(['Help now', /^My safety plan/, /^2\./, 'Use it here']);

  expect(screen.getByDisplayValue('A plan item')).toBeVisible();
});

describe('a new action, whose value version 1 did not store,', () => {
  test('is offered and not filled in', async () => {
    await launchUpgraded();
    await openValues('Add an action for Family');

    expect(screen.getByText('"A new action"')).toBeVisible();
    expect(screen.getByLabelText('One small action')).toHaveDisplayValue('');
  });

  test('moves to the value under which she uses it', async () => {
    const { repository } = await launchUpgraded();
    await openValues('Add an action for Family');
    await pressControl('Use it here');

    expect(await repository.draft.list({ form: 'newAction' })).toMatchObject([
      { subject: 'family', fields: { text: 'A new action' } },
    ]);
  });
});
