import { render } from '@testing-library/react-native';
import { memo } from 'react';
import { AppState } from 'react-native';

import { useAppStateListener } from './useAppStateListener';

const Subscriber = memo(function Subscriber({ listener }) {
  useAppStateListener(listener);
  return null;
});

test('calls the latest listener of a memoized component', () => {
  const latestListener = jest.fn();
  render(<Subscriber listener={jest.fn()} />).rerender(<Subscriber listener={latestListener} />);
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  handleChange('background');

  expect(latestListener).toHaveBeenCalledWith('background');
});
