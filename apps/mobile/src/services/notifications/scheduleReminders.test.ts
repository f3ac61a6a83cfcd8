import { createDevice } from '@test/doubles/device';
import { ANDROID_DELETE_DELAY_MS } from '@test/doubles/notifee';

import { scheduleReminders } from './scheduleReminders';

const SETTING = { enabled: true, time: '09:00', days: [0, 3] };

let pending;
let notifications;

beforeEach(() => {
  jest.useFakeTimers();
  pending = createDevice('android').notifee.state.pending;
  notifications = jest.requireActual('./notifeeNotificationScheduler').notifeeNotificationScheduler;
});

test('returns the id of one reminder per day', async () => {
  const ids = await scheduleReminders(notifications, SETTING);
  expect(ids.map((id) => new Date(pending.get(id).trigger.timestamp).getDay())).toEqual([0, 3]);
});

test('uses neutral text', async () => {
  const [id] = await scheduleReminders(notifications, SETTING);
  expect(pending.get(id).notification.title).toBe('A moment for yourself');
});

test('replaces the previous schedule', async () => {
  await scheduleReminders(notifications, SETTING);
  const ids = await scheduleReminders(notifications, { ...SETTING, days: [5] });
  jest.advanceTimersByTime(ANDROID_DELETE_DELAY_MS);
  expect([...pending.keys()]).toEqual(ids);
});

test('only cancels when disabled', async () => {
  await scheduleReminders(notifications, SETTING);
  expect(await scheduleReminders(notifications, { ...SETTING, enabled: false })).toEqual([]);
  jest.advanceTimersByTime(ANDROID_DELETE_DELAY_MS);
  expect(pending.size).toBe(0);
});

test.each([true, false])(
  "Android's late delete spares reminders set after enabled=%s",
  async (enabled) => {
    await scheduleReminders(notifications, { ...SETTING, enabled });
    await scheduleReminders(notifications, SETTING);
    jest.advanceTimersByTime(ANDROID_DELETE_DELAY_MS);
    expect(pending.size).toBe(2);
  }
);

test('an interrupted renewal leaves every reminder pending', async () => {
  await scheduleReminders(notifications, SETTING);
  jest.spyOn(notifications, 'scheduleWeekly').mockReturnValue(new Promise(() => {}));
  scheduleReminders(notifications, SETTING);
  await jest.advanceTimersByTimeAsync(ANDROID_DELETE_DELAY_MS);
  expect(pending.size).toBe(2);
});
