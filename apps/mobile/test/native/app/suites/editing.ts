import { enterText, pressControl, setAppState } from '@test/appDriver';
import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import {
  emitEvent,
  getRepository,
  isAndroid,
  isLockScreenVisible,
  launchAndUnlock,
  leaveApp,
} from '../phoneDriver';

const FIELD_LABEL = 'Your words';
const TEXT = 'The roses came out.';

describe('with unsaved text in the journal', () => {
  beforeEach(async () => {
    await launchAndUnlock();
    await pressControl('Journal');
    await pressControl('New entry');
    await enterText(FIELD_LABEL, TEXT);
  });

  test('leaving the app stores it at once', async () => {
    await leaveApp();

    expect(await getRepository().journalEntry.list()).toMatchObject([{ text: TEXT }]);
  });

  if (isAndroid) {
    test('the system Back asks first', async () => {
      await emitEvent('hardwareBackPress');

      expect(screen.getByLabelText('Keep editing')).toBeVisible();
    });

    test('the system Back on the lock screen leaves the app, not the editor', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp');
      await leaveApp();
      await setAppState('active');
      await emitEvent('hardwareBackPress');
      await pressControl('Unlock');

      expect(exitApp).toHaveBeenCalledTimes(1);
      expect(screen.queryByLabelText('Keep editing')).toBeNull();
    });

    test('the system Back returns from Help now to the lock screen', async () => {
      await leaveApp();
      await emitEvent('url', { url: 'linden://help-now' });
      await setAppState('active');
      expect(isLockScreenVisible()).toBe(false);
      await emitEvent('hardwareBackPress');

      expect(isLockScreenVisible()).toBe(true);
    });
  }
});
