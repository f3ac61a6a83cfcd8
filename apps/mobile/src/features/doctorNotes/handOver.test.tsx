import {
  advanceTime,
  launchWithRecords,
  pressControl,
  pressControls,
  setAppState,
} from '@test/appDriver';
import { openDoctorNotes, simulateSystemBack } from '@test/careDriver';
import { createFakeServices } from '@test/fakeServices';
import { DEFAULT_PROFILE } from '@test/fixtures/defaultProfile';
import { buildRecord } from '@test/fixtures/records';
import { fireEvent, screen } from '@testing-library/react-native';

const ANSWER = 'Badly most nights';
const doctorNote = [buildRecord('doctorNote')];
const LOCKED_RECORDS = { doctorNote, profile: [{ ...DEFAULT_PROFILE, lockEnabled: true }] };

const showNote = () => openDoctorNotes(/^Wednesday 27 May/, 'Show my doctor');

async function handOverWithLock() {
  await launchWithRecords(LOCKED_RECORDS);
  await pressControl('Unlock');
  await showNote();
}

function expectLockScreen() {
  expect(screen.getByText('Linden is locked')).toBeVisible();
  expect(screen.queryByText(ANSWER)).toBeNull();
}

describe('with the lock on', () => {
  test('the doctor sees the questions that she chose', async () => {
    await handOverWithLock();

    expect(screen.getByText('Could this be depression, or prolonged grief?')).toBeVisible();
  });

  test('Back leads to the lock screen', async () => {
    await handOverWithLock();
    await pressControl('Back');

    expectLockScreen();
  });

  test('the swipe leads to the lock screen', async () => {
    await handOverWithLock();
    fireEvent(screen.getByText(ANSWER), 'dismissed', { nativeEvent: { dismissCount: 1 } });
    await advanceTime(0);

    expectLockScreen();
  });

  test("the system's Back leads to the lock screen", async () => {
    const pressSystemBack = simulateSystemBack();
    await handOverWithLock();
    await pressSystemBack();

    expectLockScreen();
  });

  test('leaving the app closes the note', async () => {
    await handOverWithLock();
    await setAppState('background');
    await setAppState('active');

    expectLockScreen();
  });

  test('Help now has no way to her safety plan, and returns to the note', async () => {
    await handOverWithLock();
    await pressControl('Help now');
    expect(screen.queryByLabelText(/^(My safety plan|Add a contact)/)).toBeNull();

    await pressControl('Back');
    expect(screen.getByText(ANSWER)).toBeVisible();
  });

  test('the note does not return the next time that the app locks', async () => {
    await handOverWithLock();
    await pressControls('Back', 'Unlock');
    await setAppState('background');

    expectLockScreen();
  });

  test('a phone without a passcode still shows the note', async () => {
    const services = createFakeServices();
    services.deviceAuth.isDeviceSecure.mockResolvedValue(false);
    await launchWithRecords(LOCKED_RECORDS, services);
    await showNote();

    expect(screen.getByText(ANSWER)).toBeVisible();
    expect(screen.queryByLabelText('Delete note')).toBeNull();
  });
});

test('with the lock off, Back returns to her note', async () => {
  await launchWithRecords({ doctorNote });
  await showNote();
  await pressControl('Back');

  expect(screen.getByLabelText('Delete note')).toBeVisible();
});
