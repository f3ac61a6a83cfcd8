/** @isolated The search index must not have been built by an earlier test file. */
import { PRACTICES, READINGS } from '@linden/shared';
import { enterText, launchWithRecords, openStep, pressControl } from '@test/appDriver';
import { buildRecord } from '@test/fixtures/records';
import { openHelpNowWhileLocked } from '@test/helpDriver';
import { screen } from '@testing-library/react-native';

const SEARCH_LABEL = 'Search in your own words';
const PARTNER_RECORDS = { lossDetails: [buildRecord('lossDetails', { partnerName: 'Sam' })] };

async function openFindSupport(recordLists) {
  const services = await launchWithRecords(recordLists);
  await pressControl('Lessons');
  await pressControl(/^Find support/);
  return services;
}

async function openSearchResult(query, resultName, recordLists) {
  const services = await openFindSupport(recordLists);
  await enterText(SEARCH_LABEL, query);
  await pressControl(resultName);
  return services;
}

test('launching to Home loads no body, script or search term', async () => {
  const spies = [...READINGS, ...PRACTICES].map((piece) => jest.spyOn(piece, 'loadDetails'));
  jest.setSystemTime(new Date(2027, 0, 9, 3));
  await launchWithRecords();

  expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

describe('topics', () => {
  test('a topic lists the reading and the practice on paperwork together', async () => {
    await openFindSupport();
    await pressControl('Money, home and work');

    expect(screen.getByLabelText(/^Paperwork and scams/)).toBeVisible();
    expect(screen.getByLabelText(/^Paperwork and money/)).toBeVisible();
  });

  test('the practice on paperwork leads to the reading', async () => {
    await openSearchResult('envelope', /^Paperwork and money/);
    await pressControl(/^More about this/);

    expect(screen.getByLabelText(/^Paperwork and scams/)).toBeVisible();
  });

  test('choosing a circumstance hides the others', async () => {
    await openFindSupport();
    await pressControl('Your own situation');
    await pressControl('Work');

    expect(screen.getByLabelText(/^Going back to work/)).toBeVisible();
    expect(screen.queryByLabelText(/^Police and inquests/)).toBeNull();
  });

  test("a prompt is saved with the entry, under the partner's name", async () => {
    const services = await openFindSupport(PARTNER_RECORDS);
    await pressControl('Memories and years ahead');
    await pressControl(/^One small memory/);
    await enterText('Your words', 'Whistling on the stairs');
    await pressControl('Save');

    expect(await services.repository.journalEntry.list()).toMatchObject([
      { prompt: 'Write down one small thing about Sam that no photo would show.' },
    ]);
  });
});

describe('search', () => {
  test('results replace the topics without a delay', async () => {
    await openFindSupport();
    await enterText(SEARCH_LABEL, 'bank');

    expect(screen.getByLabelText(/^Paperwork and scams/)).toBeVisible();
    expect(screen.queryByLabelText('Is this normal?')).toBeNull();
  });

  test('a search without results offers the topics', async () => {
    await openFindSupport();
    await enterText(SEARCH_LABEL, 'xyzzy');

    expect(screen.getByText(/^Nothing here matches/)).toBeVisible();
    expect(screen.getByLabelText('Is this normal?')).toBeVisible();
  });

  test('Back from a result keeps the search', async () => {
    await openSearchResult('bank', /^Paperwork and scams/);
    await pressControl('Back');

    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('bank');
  });

  test('a search about suicide leads to Help now', async () => {
    await openSearchResult('suicide', /^Help now, Crisis lines/);

    expect(screen.getByRole('heading', { name: 'Help now' })).toBeVisible();
  });

  test.each(['People who can help', 'My safety plan', 'Nights', 'What helps me'])(
    'the tool %s opens its screen',
    async (title) => {
      await openSearchResult(title, new RegExp(`^${title},`));

      expect(screen.getByRole('heading', { name: title })).toBeVisible();
    }
  );
});

describe('a reading', () => {
  test('in a lesson leads to the pieces that it names', async () => {
    await launchWithRecords();
    await openStep('L5S6');
    await pressControl(/^Asking a doctor for help/);

    expect(screen.getByRole('heading', { name: 'Asking a doctor for help' })).toBeVisible();
  });

  test('leads to Making room outside its lesson', async () => {
    await openSearchResult('furious', /^Angry with the person/);
    await pressControl(/^Make room for a feeling/);

    expect(screen.getByLabelText('Anger')).toBeVisible();
    expect(screen.queryByLabelText('Mark complete')).toBeNull();
  });

  test('Back from a linked reading returns to the first', async () => {
    await openSearchResult('cant cry', /^I can't cry/);
    await pressControl(/^Feeling numb/);
    await pressControl('Back');

    expect(screen.getByRole('heading', { name: "I can't cry" })).toBeVisible();
  });

  test("shares its message as text, with the partner's name", async () => {
    const services = await openSearchResult('teenager', /^Grieving teenagers/, PARTNER_RECORDS);
    await pressControl('Share these words');

    expect(services.files.shareText.mock.calls).toEqual([
      [expect.stringMatching(/^I need to let you know that Sam has died\./)],
    ]);
  });

  test('says "my partner" in its message when no name was given', async () => {
    const services = await openSearchResult('teenager', /^Grieving teenagers/);
    await pressControl('Share these words');

    expect(services.files.shareText).toHaveBeenCalledWith(
      expect.stringContaining('that my partner has died')
    );
  });

  test('about suicide shows its warning before its body', async () => {
    await openSearchResult('inquest', /^Police and inquests/);

    expect(screen.getByLabelText('Skip this')).toBeVisible();
    expect(screen.queryByText(/officials have to look into it/)).toBeNull();
  });

  test('opened while locked links only to Help now', async () => {
    await openHelpNowWhileLocked(PARTNER_RECORDS);
    await pressControl(/^If you have thoughts of suicide/);
    await pressControl('Continue');

    expect(screen.getAllByRole('button').map((button) => button.props.accessibilityLabel)).toEqual([
      'Back',
      'Help now',
      'Listen',
      'Open Help now',
    ]);
  });
});
