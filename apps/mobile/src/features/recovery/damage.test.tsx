/** @jest-environment ./test/repository/sqliteEnvironment.js */
import { advanceTime, enterText, launchApp, openStep, pressControl } from '@test/appDriver';
import { createFakeServices } from '@test/fakeServices';
import { zeroRootPage } from '@test/faults/pageDamage';
import { createTemporaryDatabase } from '@test/faults/temporaryDatabase';
import { DEFAULT_PROFILE } from '@test/fixtures/defaultProfile';
import { buildRecord, buildSaveChanges } from '@test/fixtures/records';
import { act, screen } from '@testing-library/react-native';

const DAY_MS = 86_400_000;

async function createPopulatedDatabase(profileOverrides) {
  const database = createTemporaryDatabase();
  await database.connect().repository.applyChanges(
    buildSaveChanges({
      profile: [{ ...DEFAULT_PROFILE, ...profileOverrides }],
      journalEntry: ['Roses', 'Soup'].map((text) =>
        buildRecord('journalEntry', { id: text, text })
      ),
    })
  );
  return database;
}

const launchOn = ({ repository }) => launchApp({ ...createFakeServices(), repository });

async function launchWithDamage(tableName, profileOverrides) {
  return launchOn(await zeroRootPage(await createPopulatedDatabase(profileOverrides), tableName));
}

async function completeRescue() {
  await pressControl('Rescue my writing');
  await pressControl('Continue');
}

describe('damage that stops the app from opening', () => {
  test('is stated, and a rescue says what was saved and kept', async () => {
    await launchWithDamage('favoritePractice');
    expect(screen.getByText("Linden's storage is damaged")).toBeVisible();

    await pressControl('Rescue my writing');
    expect(screen.getByText('Linden saved 2 journal entries and 1 other item.')).toBeVisible();
    expect(screen.getByText(/stays on this phone for 30 days/)).toBeVisible();
  });

  test.each(['favoritePractice', 'profile'])(
    'in table %s is no way round the lock',
    async (name) => {
      await launchWithDamage(name, { lockEnabled: true });
      await completeRescue();

      expect(screen.getByText('Linden is locked')).toBeVisible();
    }
  );
});

describe('damage that is met later', () => {
  test('keeps the text of a failed save until after the rescue', async () => {
    const { repository } = await launchWithDamage('journalSearch');
    await pressControl('Journal');
    await pressControl('New entry');
    await enterText('Your words', 'Not lost');
    await pressControl('Save');
    await completeRescue();
    await pressControl('Save');

    expect(await repository.journalEntry.list({ text: 'Not lost' })).toHaveLength(1);
  });

  test('is offered a rescue above any form whose draft meets it', async () => {
    await launchWithDamage('compactionRequest');
    await pressControl('Settings');
    await pressControl(/^Nickname/);
    await enterText('First name or nickname', 'Ann');
    await advanceTime(1000);
    await enterText('First name or nickname', 'Jo');
    await advanceTime(1000);
    await completeRescue();

    expect(screen.getByDisplayValue('Jo')).toBeVisible();
  });

  test('is not mentioned until a recording is paused', async () => {
    const { repository } = await launchWithDamage('compactionRequest');
    await openStep('L1S2');
    await pressControl(/^Play/);
    await act(() => expect(repository.compact()).rejects.toThrow());
    await advanceTime(1000);
    expect(screen.queryByLabelText('Rescue my writing')).toBeNull();

    await pressControl(/^Pause/);
    expect(screen.getByLabelText('Rescue my writing')).toBeVisible();
  });

  test('is not mentioned until Help now is closed', async () => {
    await launchWithDamage('compactionRequest');
    await pressControl('Help now');
    await advanceTime(10_000);
    expect(screen.queryByLabelText('Rescue my writing')).toBeNull();

    await pressControl('Back');
    expect(screen.getByLabelText('Rescue my writing')).toBeVisible();
  });

  test('can be left for later with Back', async () => {
    await launchWithDamage('checkInByOrder');
    await pressControl('Back');

    expect(screen.getByLabelText('Calm now')).toBeVisible();
  });
});

describe('the damaged file', () => {
  test('can be removed in Settings', async () => {
    const { repository } = await launchWithDamage('favoritePractice');
    await completeRescue();
    for (const name of ['Settings', 'Remove it now', 'Remove']) await pressControl(name);

    expect(await repository.listDamagedFiles()).toEqual([]);
    expect(screen.queryByLabelText('Remove it now')).toBeNull();
  });

  test.each([
    [29, 1],
    [30, 0],
  ])('after %i days numbers %i', async (dayCount, expectedCount) => {
    const connection = (await createPopulatedDatabase()).connect();
    await connection.repository.rescue();
    jest.setSystemTime(Date.now() + dayCount * DAY_MS);
    await launchOn(connection);
    await advanceTime(10_000);

    expect(await connection.repository.listDamagedFiles()).toHaveLength(expectedCount);
  });
});

describe('an invalid row', () => {
  async function openSettingsWithInvalidRow() {
    const connection = (await createPopulatedDatabase()).connect();
    await connection.driver.query({
      sql: "UPDATE journalEntry SET localDate = '' WHERE id = 'Soup'",
    });
    const services = await launchOn(connection);
    await pressControl('Settings');
    return services;
  }

  test.each([
    ['an export', [/^Export journal/, 'Export'], /^1 entry is damaged/],
    ['a backup', [/^Move to a new/, 'Save a backup', /^Choose where/], /^1 item is damaged/],
  ])('is included in %s, and reported', async (_description, controlNames, expectedMessage) => {
    const { files } = await openSettingsWithInvalidRow();
    for (const name of controlNames) await pressControl(name);

    expect(files.shareFile.mock.lastCall[0].text).toContain('Soup');
    expect(screen.getByText(expectedMessage)).toBeVisible();
  });
});
