import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from './NativeDateTimePicker';

const SELECTED_DATE = new Date(2026, 5, 3, 9, 30);

function renderPicker() {
  const props = {
    mode: 'date',
    value: new Date(2026, 5, 1),
    accessibilityLabel: 'Due date',
    isDark: false,
    onChange: jest.fn(),
    onClose: jest.fn(),
  } as const;
  render(<NativeDateTimePicker {...props} />);
  return props;
}

afterEach(() => jest.restoreAllMocks());

test('iOS reports a change and stays open', () => {
  const { onChange, onClose } = renderPicker();
  fireEvent(screen.getByLabelText('Due date'), 'change', {
    nativeEvent: { timestamp: SELECTED_DATE.getTime() },
  });
  expect(onChange).toHaveBeenCalledWith(SELECTED_DATE);
  expect(onClose).not.toHaveBeenCalled();
});

describe('on android', () => {
  let dialog;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation((options) => {
      dialog = options;
    });
    // The library reports a programmatic dismissal like a user's.
    jest.spyOn(DateTimePickerAndroid, 'dismiss').mockImplementation(async () => {
      dialog.onDismiss();
      return true;
    });
  });

  test('reports the selection and closes', () => {
    const { onChange, onClose } = renderPicker();
    dialog.onValueChange({}, SELECTED_DATE);
    expect(onChange).toHaveBeenCalledWith(SELECTED_DATE);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test.each(['onDismiss', 'onError'])('%s closes without a change', (callbackName) => {
    const { onChange, onClose } = renderPicker();
    dialog[callbackName]();
    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('uses new callbacks without reopening the dialog', () => {
    const props = renderPicker();
    const onChange = jest.fn();
    screen.rerender(<NativeDateTimePicker {...props} value={new Date()} onChange={onChange} />);
    dialog.onValueChange({}, SELECTED_DATE);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(onChange).toHaveBeenCalledWith(SELECTED_DATE);
  });

  test('unmounting dismisses the dialog without a callback', () => {
    const { onClose } = renderPicker();
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
    expect(onClose).not.toHaveBeenCalled();
  });
});
