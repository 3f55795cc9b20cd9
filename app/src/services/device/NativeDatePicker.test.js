import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import NativeDatePicker from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

async function renderPicker(overrides) {
  const props = {
    label: 'Arrival date',
    value: '2027-03-11',
    accentColor: '#BE185D',
    onChange: jest.fn(),
    onClose: jest.fn(),
    ...overrides,
  };
  await render(<NativeDatePicker {...props} />);
  return props;
}

function getNativeOptions() {
  return Platform.select({ ios: DateTimePicker, android: DateTimePickerAndroid.open }).mock
    .lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('NativeDatePicker', () => {
  it('passes each date as local noon', async () => {
    await renderPicker({ minimumDate: '2027-03-01', maximumDate: '2027-03-31' });

    expect(getNativeOptions()).toMatchObject({
      mode: 'date',
      value: new Date(2027, 2, 11, 12),
      minimumDate: new Date(2027, 2, 1, 12),
      maximumDate: new Date(2027, 2, 31, 12),
    });
  });

  it('passes no bounds when it has none', async () => {
    await renderPicker();

    expect(getNativeOptions()).toMatchObject({ minimumDate: undefined, maximumDate: undefined });
  });

  it('reports the local date of the chosen day and closes', async () => {
    const { onChange, onClose } = await renderPicker();

    getNativeOptions().onValueChange({}, new Date(2027, 2, 28, 23, 30));

    expect(onChange.mock.calls).toEqual([['2027-03-28']]);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('calls the onChange of the latest render', async () => {
    const props = await renderPicker();
    const onChange = jest.fn();
    await screen.rerender(<NativeDatePicker {...props} onChange={onChange} />);

    getNativeOptions().onValueChange({}, new Date(2027, 2, 28, 12));

    expect(onChange).toHaveBeenCalledWith('2027-03-28');
  });
});

if (Platform.OS === 'ios') {
  describe('NativeDatePicker on iOS', () => {
    it('renders a labelled inline calendar in the accent colour', async () => {
      await renderPicker();

      expect(getNativeOptions()).toMatchObject({
        display: 'inline',
        accessibilityLabel: 'Arrival date picker',
        accentColor: '#BE185D',
      });
    });

    it('stays open while the month wheel turns', async () => {
      const { onClose } = await renderPicker();

      getNativeOptions().onValueChange({}, new Date(2027, 3, 11, 12));

      expect(onClose).not.toHaveBeenCalled();
    });
  });
}

if (Platform.OS === 'android') {
  describe('NativeDatePicker on Android', () => {
    it('opens the dialog once across renders', async () => {
      const props = await renderPicker();

      await screen.rerender(<NativeDatePicker {...props} value="2027-03-12" onClose={jest.fn()} />);

      expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    });

    it.each(['onDismiss', 'onError'])('closes without a change on %s', async (callbackName) => {
      const { onChange, onClose } = await renderPicker();

      getNativeOptions()[callbackName]();

      expect(onChange).not.toHaveBeenCalled();
      expect(onClose).toHaveBeenCalledTimes(1);
    });

    it('dismisses the dialog when it unmounts', async () => {
      await renderPicker();

      await screen.unmount();

      expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
    });
  });
}
