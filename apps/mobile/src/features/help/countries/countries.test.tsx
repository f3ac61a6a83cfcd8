import {
  doubleTap,
  failNextWrite,
  launchApp,
  launchWithRecords,
  pressControl,
  pressControls,
} from '@test/appDriver';
import { DEFAULT_PROFILE } from '@test/fixtures/defaultProfile';
import { buildRecord } from '@test/fixtures/records';
import { openHelpNow, openHelpNowWhileLocked } from '@test/helpDriver';
import { leaveAndReturn } from '@test/interruptions';
import { screen } from '@testing-library/react-native';

describe('crisis lines', () => {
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

    expect(dialer.openTextMessage).toHaveBeenCalledWith('988', undefined);
  });

  test('Call answers straight after a country is chosen', async () => {
    const { dialer } = await openHelpNow();
    await doubleTap('India', 'Call Tele-MANAS');

    expect(dialer.openDialer).toHaveBeenCalledWith('14416');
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

  test('an added country is stored', async () => {
    const { repository } = await openHelpNow();
    await pressControl('Portugal');

    expect(screen.getByText('Choose option 4 for a psychologist.')).toBeVisible();
    expect(await repository.preferences.list()).toMatchObject([{ helplineCountry: 'PT' }]);
  });

  test('a stored country that is not listed brings back the choice', async () => {
    await openHelpNow({ preferences: [buildRecord('preferences', { helplineCountry: 'JP' })] });

    expect(screen.getByText('Choose your country to see who to call')).toBeVisible();
  });

  test('while locked, "Somewhere else" does not mention adding a number', async () => {
    await openHelpNowWhileLocked();
    await pressControl('Somewhere else');

    expect(screen.getByText(/call your local emergency number/)).toBeVisible();
    expect(screen.queryByText(/\badd\b/i)).toBeNull();
  });

  test('Help now shows no source', async () => {
    await openHelpNow();
    await pressControl('United Kingdom');

    expect(screen.queryByText(/nhs\.uk/)).toBeNull();
  });

  test('About leads to the source of each number', async () => {
    await launchWithRecords();
    await pressControl('Settings');
    await pressControl(/^About and disclaimer/);
    await pressControl(/^Where the numbers come from/);

    expect(
      screen.getByText(/116 123: samaritans\.org\s999: londonambulance\.nhs\.uk/)
    ).toBeVisible();
  });
});

describe('people who can help', () => {
  async function openServices(countryName) {
    await pressControl(countryName);
    await pressControl(/^People who can help/);
  }

  test('a service shows its hours and can be called', async () => {
    const { dialer } = await openHelpNow();
    await openServices('Ireland');
    await pressControl('Call Irish Hospice Foundation');

    expect(screen.getByText('Monday to Friday, 10 a.m. to 1 p.m.')).toBeVisible();
    expect(dialer.openDialer).toHaveBeenCalledWith('1800 80 70 77');
  });

  test('the crisis line is not among the services', async () => {
    await openHelpNow();
    await openServices('Ireland');

    expect(screen.queryByLabelText('Call Samaritans')).toBeNull();
  });

  test('a service without a number offers its web address', async () => {
    const { clipboard } = await openHelpNow();
    await openServices('United Kingdom');
    await pressControl('Copy widowedandyoung.org.uk');

    expect(clipboard.copyText).toHaveBeenCalledWith('widowedandyoung.org.uk');
  });

  test('a country without services says whom to ask', async () => {
    await openHelpNow();
    await openServices('France');

    expect(screen.getByText(/a funeral director can tell you/)).toBeVisible();
  });

  test('a country chosen while locked applies to the services, and is not stored', async () => {
    const { repository } = await openHelpNowWhileLocked();
    await openServices('United Kingdom');

    expect(screen.getByLabelText('Call Cruse Bereavement Support')).toBeVisible();
    expect(await repository.preferences.list()).toEqual([]);
  });

  test('a country chosen among the services applies to Help now', async () => {
    await openHelpNow();
    await pressControl(/^People who can help/);
    await pressControl('Australia');
    await pressControl('Back');

    expect(screen.getByLabelText('Call Lifeline')).toBeVisible();
  });
});

describe('a country chosen while locked gives way to the stored one', () => {
  beforeEach(async () => {
    await launchWithRecords({
      profile: [{ ...DEFAULT_PROFILE, lockEnabled: true }],
      preferences: [buildRecord('preferences', { helplineCountry: 'GB' })],
    });
    await pressControls('Help now', /^Change country/, 'United States', 'Back', 'Unlock');
  });

  test('after unlocking', async () => {
    await pressControls('Help now');
    expect(screen.getByText('Samaritans')).toBeVisible();
  });

  test('at the next lock', async () => {
    await leaveAndReturn(Date.now() + 60_000);
    await pressControls('Help now');
    expect(screen.getByText('Samaritans')).toBeVisible();
  });
});
