import { createDevice, PLATFORMS } from '@test/doubles/device';
import { ANDROID_DELETE_DELAY_MS, AUTHORIZATION_STATUS } from '@test/doubles/notifee';

const REMINDER = {
  id: 'reminder-1',
  title: 'Title',
  body: 'Body',
  firstDeliveryMs: Date.now() + 3_600_000,
};

beforeEach(() => jest.useFakeTimers());

function loadService(os) {
  const device = createDevice(os);
  const notifications = jest.requireActual(
    './notifeeNotificationScheduler'
  ).notifeeNotificationScheduler;
  return { device, state: device.notifee.state, notifications };
}

describe.each(PLATFORMS)('on %s', (os) => {
  test.each([
    ['authorized', true],
    ['denied', false],
  ])('requestPermission maps %s to %s', async (statusName, expected) => {
    const { state, notifications } = loadService(os);
    state.showPrompt = async () => AUTHORIZATION_STATUS[statusName];
    expect(await notifications.requestPermission()).toBe(expected);
  });

  test('hasPermission is false before the first prompt', async () => {
    expect(await loadService(os).notifications.hasPermission()).toBe(false);
  });

  test('scheduleWeekly creates a weekly trigger that needs no exact alarm permission', async () => {
    const { state, notifications } = loadService(os);
    const { RepeatFrequency } = jest.requireActual('@notifee/react-native');
    await notifications.scheduleWeekly(REMINDER);
    expect(state.pending.get(REMINDER.id).trigger).toMatchObject({
      timestamp: REMINDER.firstDeliveryMs,
      repeatFrequency: RepeatFrequency.WEEKLY,
    });
  });

  test('cancelPending removes scheduled notifications', async () => {
    const { state, notifications } = loadService(os);
    await notifications.scheduleWeekly(REMINDER);
    await notifications.cancelPending();
    jest.advanceTimersByTime(ANDROID_DELETE_DELAY_MS);
    expect(state.pending.size).toBe(0);
  });

  test('dismissDisplayed removes delivered notifications', async () => {
    const { state, notifications } = loadService(os);
    state.displayedIds.add(REMINDER.id);
    await notifications.dismissDisplayed();
    expect(state.displayedIds.size).toBe(0);
  });
});

test('iOS provisional authorization counts as permission', async () => {
  const { state, notifications } = loadService('ios');
  state.authorizationStatus = AUTHORIZATION_STATUS.provisional;
  expect(await notifications.hasPermission()).toBe(true);
});

test('iOS opens the app settings', async () => {
  const { device, notifications } = loadService('ios');
  await notifications.openSystemSettings();
  expect(device.linking.openSettings).toHaveBeenCalledTimes(1);
});

test('a blocked Android channel counts as no permission', async () => {
  const { state, notifications } = loadService('android');
  state.isChannelBlocked = true;
  expect(await notifications.requestPermission()).toBe(false);
});

test.each([
  ['authorized', 'reminders'],
  ['denied', null],
])(
  'with the app %s and its channel blocked, Android opens settings for channel %s',
  async (statusName, expectedChannelId) => {
    const { device, state, notifications } = loadService('android');
    state.authorizationStatus = AUTHORIZATION_STATUS[statusName];
    state.isChannelBlocked = true;
    await notifications.openSystemSettings();
    expect(device.notifee.nativeModule.openNotificationSettings).toHaveBeenCalledWith(
      expectedChannelId
    );
  }
);

test('an Android reminder uses a channel that exists', async () => {
  const { state, notifications } = loadService('android');
  await notifications.scheduleWeekly(REMINDER);
  expect(state.channelIds).toContain(state.pending.get(REMINDER.id).notification.android.channelId);
});

test('an Android reminder opens the app when pressed', async () => {
  const { state, notifications } = loadService('android');
  await notifications.scheduleWeekly(REMINDER);
  expect(state.pending.get(REMINDER.id).notification.android.pressAction.id).toBe('default');
});
