import { createDevice } from '@test/doubles/device';
import { ANDROID_DELETE_DELAY_MS } from '@test/doubles/notifee';

const NOTIFEE_EVENT = 'app.notifee.notification-event';
const DELIVERED_EVENT = { type: 3, detail: {} };
const DISMISSED_EVENT = { type: 0, detail: {} };
const MONDAY_SETTING = { enabled: true, time: '09:00', days: [1] };
// Daylight saving starts between these Mondays, so they are 167 hours apart.
const DELIVERY_MS = Date.parse('2026-03-02T09:00:00-05:00');
const NEXT_DELIVERY_MS = Date.parse('2026-03-09T09:00:00-04:00');

function registerRenewal(setting) {
  const device = createDevice('android');
  const { AppRegistry } = jest.requireActual('react-native');
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const notifications = jest.requireActual(
    './notifeeNotificationScheduler'
  ).notifeeNotificationScheduler;
  const repository = { open: jest.fn(), reminderSetting: { get: async () => setting } };
  jest
    .requireActual('./registerReminderRenewal')
    .registerReminderRenewal({ notifications, repository });

  const [, getTask] = registerTask.mock.calls.find(([taskName]) => taskName === NOTIFEE_EVENT);
  return { device, repository, pending: device.notifee.state.pending, runHeadlessTask: getTask() };
}

beforeEach(() => jest.useFakeTimers({ now: DELIVERY_MS }));
afterEach(() => jest.useRealTimers());

test('a background delivery reschedules at the same local time', async () => {
  const { pending, runHeadlessTask } = registerRenewal(MONDAY_SETTING);
  await runHeadlessTask(DELIVERED_EVENT);
  expect(pending.get('reminder-1').trigger.timestamp).toBe(NEXT_DELIVERY_MS);
});

test('a foreground delivery reschedules at the same local time', async () => {
  const { device, pending } = registerRenewal(MONDAY_SETTING);
  device.emitEvent(NOTIFEE_EVENT, DELIVERED_EVENT);
  await jest.advanceTimersByTimeAsync(0);
  expect(pending.get('reminder-1').trigger.timestamp).toBe(NEXT_DELIVERY_MS);
});

test('other events schedule nothing', async () => {
  const { pending, runHeadlessTask } = registerRenewal(MONDAY_SETTING);
  await runHeadlessTask(DISMISSED_EVENT);
  expect(pending.size).toBe(0);
});

test('a delivery with no stored setting cancels the schedule', async () => {
  const { pending, runHeadlessTask } = registerRenewal(null);
  pending.set('reminder-1', {});
  await runHeadlessTask(DELIVERED_EVENT);
  jest.advanceTimersByTime(ANDROID_DELETE_DELAY_MS);
  expect(pending.size).toBe(0);
});

test('a database failure keeps the existing schedule', async () => {
  const { pending, repository, runHeadlessTask } = registerRenewal(MONDAY_SETTING);
  pending.set('reminder-1', {});
  repository.open.mockRejectedValue(new Error('SQLITE_IOERR'));
  await runHeadlessTask(DELIVERED_EVENT);
  expect(pending.get('reminder-1')).toEqual({});
});
