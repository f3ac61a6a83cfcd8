import { enterText, failNextWrite, launchWithRecords, pressControl } from '@test/appDriver';
import { buildRecord } from '@test/fixtures/records';
import { openHelpNow, openHelpNowWhileLocked } from '@test/helpDriver';
import { closeAndRelaunch } from '@test/interruptions';
import { screen } from '@testing-library/react-native';

const CONTACT = buildRecord('crisisContact', { label: 'Ruth', phone: '555 0142' });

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

test('a deleted contact leaves the safety plan', async () => {
  const planItem = buildRecord('safetyPlanItem', { text: 'Ruth', phone: '555 0142' });
  const { repository } = await openHelpNow({
    crisisContact: [CONTACT],
    safetyPlanItem: [planItem],
  });
  await pressControl('Edit Ruth');
  await pressControl('Delete contact');
  await pressControl('Delete');

  expect(await repository.safetyPlanItem.list()).toEqual([]);
});

test.each([
  ['(+44) (0)20 7946 0123', '+44 20 7946 0123'],
  ['۵۵۵ ۰۱۰۰', '555 0100'],
])('the pasted number %s is dialled as %s', async (input, expected) => {
  const { dialer } = await openHelpNow();
  await pressControl('Add a contact');
  await enterText('Name', 'Ruth');
  await enterText('Phone number', input);
  await pressControl('Save');
  await pressControl('Call Ruth');

  expect(dialer.openDialer).toHaveBeenCalledWith(expected);
});

test('a contact can be texted a ready-written request to ring', async () => {
  const { dialer } = await openHelpNow({ crisisContact: [CONTACT] });
  await pressControl('Text "Please ring me" to Ruth');

  expect(dialer.openTextMessage).toHaveBeenCalledWith(
    '555 0142',
    expect.stringMatching(/^Please ring me/)
  );
});

test('while locked, a contact can be texted but not edited', async () => {
  await openHelpNowWhileLocked({ crisisContact: [CONTACT] });

  expect(screen.getByLabelText('Text "Please ring me" to Ruth')).toBeVisible();
  expect(screen.queryByLabelText(/^(Edit|Add)/)).toBeNull();
});

test('a half-typed contact comes back after the app is closed', async () => {
  const services = await openHelpNow();
  await pressControl('Add a contact');
  await enterText('Name', 'Ruth');
  await enterText('Phone number', '55');
  await closeAndRelaunch(services);
  await pressControl('Help now');
  await pressControl('Add a contact');

  expect(screen.getByDisplayValue('Ruth')).toBeVisible();
  expect(screen.getByDisplayValue('55')).toBeVisible();
});
