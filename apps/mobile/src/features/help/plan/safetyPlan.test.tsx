import {
  advanceTime,
  doubleTap,
  enterText,
  failNextWrite,
  pressControl,
  pressControls,
} from '@test/appDriver';
import { buildRecord } from '@test/fixtures/records';
import { openHelpNow } from '@test/helpDriver';
import { closeAndRelaunch } from '@test/interruptions';
import { fireEvent, screen } from '@testing-library/react-native';

const CONTACT = buildRecord('crisisContact', { label: 'Ruth', phone: '555 0142' });

async function openPlanSection(sectionName, recordLists = {}) {
  const services = await openHelpNow(recordLists);
  await pressControl(/^My safety plan/);
  await pressControl(sectionName);
  return services;
}

test('a tapped suggestion is saved at once', async () => {
  const { repository } = await openPlanSection(/^1\./);
  await pressControl('Not eating');

  expect(await repository.safetyPlanItem.list()).toMatchObject([
    { section: 'warningSigns', text: 'Not eating' },
  ]);
});

test('Next part saves typed text in the section where it was typed', async () => {
  const { repository } = await openPlanSection(/^1\./);
  await enterText('In your own words', 'Sunday evenings');
  await pressControl('Next part');

  expect(await repository.safetyPlanItem.list()).toMatchObject([
    { section: 'warningSigns', text: 'Sunday evenings' },
  ]);
  expect(screen.getByText('Things I can do alone')).toBeVisible();
});

test('a double tap on Next part advances one section', async () => {
  await openPlanSection(/^1\./);
  await doubleTap('Next part', 'Next part');

  expect(screen.getByText('Things I can do alone')).toBeVisible();
});

test('a failed save keeps the typed text', async () => {
  const services = await openPlanSection(/^1\./);
  await enterText('In your own words', 'Sunday evenings');
  failNextWrite(services);
  await pressControl('Next part');

  expect(screen.getByDisplayValue('Sunday evenings')).toBeVisible();
});

test('a contact added to the plan can be called from it', async () => {
  const { dialer } = await openPlanSection(/^4\./, { crisisContact: [CONTACT] });
  await pressControl('Ruth, 555 0142');
  await pressControl('Back');
  await pressControl('Call Ruth');

  expect(screen.getByText('4. People I can tell')).toBeVisible();
  expect(dialer.openDialer).toHaveBeenCalledWith('555 0142');
});

describe('an item in her own words', () => {
  const ITEM = buildRecord('safetyPlanItem', { text: 'Ann', phone: '555 0177' });

  async function openItem() {
    const services = await openPlanSection(/^4\./, { safetyPlanItem: [ITEM] });
    await pressControl('Edit Ann');
    return services;
  }

  test('is not deleted by a tap', async () => {
    const { repository } = await openPlanSection(/^4\./, { safetyPlanItem: [ITEM] });
    fireEvent.press(screen.getByText('Ann, 555 0177'));
    await advanceTime(0);

    expect(await repository.safetyPlanItem.list()).toEqual([ITEM]);
  });

  test('can be edited', async () => {
    const { repository } = await openItem();
    await enterText('In your own words', 'Ann from choir');
    await enterText('Phone number (optional)', '');
    await pressControl('Save');

    expect(await repository.safetyPlanItem.list()).toMatchObject([
      { id: ITEM.id, text: 'Ann from choir', phone: null },
    ]);
  });

  test('is deleted after confirmation', async () => {
    const { repository } = await openItem();
    await pressControl('Delete item');
    await pressControl('Delete');

    expect(await repository.safetyPlanItem.list()).toEqual([]);
  });
});

describe('a name and number typed in part 4 before the app was closed', () => {
  beforeEach(async () => {
    const services = await openPlanSection(/^4\./);
    await enterText('In your own words', 'Ann');
    await enterText('Phone number (optional)', '555 01');
    await closeAndRelaunch(services);
    await pressControl('Help now');
    await pressControl(/^My safety plan/);
  });

  test('both wait in part 4', async () => {
    await pressControl(/^4\./);

    expect(screen.getByDisplayValue('Ann')).toBeVisible();
    expect(screen.getByDisplayValue('555 01')).toBeVisible();
  });

  test('do not move to part 1', async () => {
    await pressControl(/^1\./);

    expect(screen.getByLabelText('In your own words')).toHaveDisplayValue('');
    expect(screen.queryByText(/Ann/)).toBeNull();
  });
});

test('the safety banner appears while typing', async () => {
  await openPlanSection(/^1\./);
  await enterText('In your own words', 'I want to die');
  await advanceTime(500);

  expect(screen.getByText('Find someone to talk to')).toBeVisible();
});

test('the plan is shared as text', async () => {
  const { files } = await openPlanSection(/^1\./);
  await pressControl('Not eating');
  await pressControl('Back');
  await pressControl('Share my plan');

  expect(files.shareText).toHaveBeenCalledWith('My safety plan\n\nMy warning signs\n- Not eating');
});

test('a stray space does not hold up Next part', async () => {
  await openPlanSection(/^1\./);
  await enterText('In your own words', ' ');
  await pressControl('Next part');

  expect(screen.getByText('Things I can do alone')).toBeVisible();
});

test("an open item editor keeps a number that was changed on the item's contact", async () => {
  const item = buildRecord('safetyPlanItem', { text: 'Ruth next door', phone: CONTACT.phone });
  const { repository } = await openPlanSection(/^4\./, {
    crisisContact: [CONTACT],
    safetyPlanItem: [item],
  });
  await pressControl('Edit Ruth next door');
  await enterText('In your own words', 'Ruth, any hour');
  await pressControls('Help now', 'Edit Ruth');
  await enterText('Phone number', '555 0999');

  await pressControls('Save', 'Back', 'Save');

  expect(await repository.safetyPlanItem.list()).toMatchObject([
    { text: 'Ruth, any hour', phone: '555 0999' },
  ]);
});
