import {
  advanceTime,
  doubleTap,
  enterText,
  failNextWrite,
  launchApp,
  launchWithRecords,
  pressControl,
} from '@test/appDriver';
import { buildRecord } from '@test/fixtures/records';
import { screen } from '@testing-library/react-native';

const CONTACT = buildRecord('crisisContact', { label: 'Ruth', phone: '555 0142' });

async function openHelpNow(recordLists = {}) {
  const services = await launchWithRecords(recordLists);
  await pressControl('Help now');
  return services;
}

async function openPlanSection(sectionName, recordLists = {}) {
  const services = await openHelpNow(recordLists);
  await pressControl(/^My safety plan/);
  await pressControl(sectionName);
  return services;
}

describe('helplines', () => {
  test('a crisis line can be called before Begin', async () => {
    const { dialer } = await launchApp();
    await pressControl('Help now');
    await pressControl('United Kingdom');
    await pressControl('Call Samaritans');

    expect(dialer.openDialer).toHaveBeenCalledWith('116 123');
  });

  test('Text opens a message to a line that accepts one', async () => {
    const { dialer } = await openHelpNow();
    await pressControl('Canada');
    await pressControl('Text 988');

    expect(dialer.openTextMessage).toHaveBeenCalledWith('988');
  });

  test('a double tap on a country does not press the Call button that replaces it', async () => {
    const { dialer } = await openHelpNow();
    await doubleTap('India', 'Call Emergency services');

    expect(dialer.openDialer).not.toHaveBeenCalled();
  });

  test('the country is remembered', async () => {
    await openHelpNow();
    await pressControl('Australia');
    await pressControl('Back');
    await pressControl('Help now');

    expect(screen.getByText('000')).toBeVisible();
  });

  test('the numbers show when the country cannot be saved', async () => {
    failNextWrite(await openHelpNow());
    await pressControl('Australia');

    expect(screen.getByText('13 11 14')).toBeVisible();
  });
});

describe('contacts', () => {
  test('Copy is offered when the device reports no dialer', async () => {
    const { dialer, clipboard } = await launchWithRecords({ crisisContact: [CONTACT] });
    dialer.canCall.mockResolvedValue(false);
    await pressControl('Help now');
    await pressControl('Copy number for Ruth');

    expect(clipboard.copyText).toHaveBeenCalledWith('555 0142');
  });

  test('Copy appears after dialling fails', async () => {
    const { dialer } = await openHelpNow({ crisisContact: [CONTACT] });
    expect(screen.queryByText('Copy')).toBeNull();
    dialer.openDialer.mockRejectedValue(new Error('No activity found.'));
    await pressControl('Call Ruth');

    expect(screen.getByText('Copy')).toBeVisible();
  });

  test('an invalid number stays in the field with its cause', async () => {
    const { repository } = await openHelpNow();
    await pressControl('Add a contact');
    await enterText('Name', 'Ruth');
    await enterText('Phone number', '12');
    await pressControl('Save');

    expect(screen.getByText('A phone number needs three digits or more.')).toBeVisible();
    expect(screen.getByDisplayValue('12')).toBeVisible();
    expect(await repository.crisisContact.list()).toEqual([]);
  });

  test('a retry after a failed save stores one contact', async () => {
    const services = await openHelpNow();
    await pressControl('Add a contact');
    await enterText('Name', ' Ruth ');
    await enterText('Phone number', '(020) 7946.0018');
    failNextWrite(services);
    await pressControl('Save');
    await pressControl('Save');

    expect(await services.repository.crisisContact.list()).toMatchObject([
      { label: 'Ruth', phone: '020 7946 0018' },
    ]);
  });

  test('editing a number updates its copy in the safety plan', async () => {
    const planItem = buildRecord('safetyPlanItem', { text: 'Ruth', phone: '555 0142' });
    const { repository } = await openHelpNow({
      crisisContact: [CONTACT],
      safetyPlanItem: [planItem],
    });
    await pressControl('Edit Ruth');
    await enterText('Phone number', '555 0199');
    await pressControl('Save');

    expect(await repository.safetyPlanItem.list()).toMatchObject([{ phone: '555 0199' }]);
  });

  test('a contact is deleted after confirmation', async () => {
    const { repository } = await openHelpNow({ crisisContact: [CONTACT] });
    await pressControl('Edit Ruth');
    await pressControl('Delete contact');
    await pressControl('Delete');

    expect(await repository.crisisContact.list()).toEqual([]);
  });
});

describe('safety plan', () => {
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

  test('Undo restores a removed item', async () => {
    const planItem = buildRecord('safetyPlanItem');
    const { repository } = await openPlanSection(/^4\./, { safetyPlanItem: [planItem] });
    await pressControl(`${planItem.text}, ${planItem.phone}`);
    expect(await repository.safetyPlanItem.list()).toEqual([]);
    await pressControl('Undo');

    expect(await repository.safetyPlanItem.list()).toEqual([planItem]);
  });

  test('the safety banner appears while typing', async () => {
    await openPlanSection(/^1\./);
    await enterText('In your own words', 'I want to die');
    await advanceTime(500);

    expect(screen.getByText('Find someone to talk to')).toBeVisible();
  });
});
