import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { i18n } from '../i18n';
import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

afterEach(() => jest.restoreAllMocks());

function renderPicker() {
  const onChange = jest.fn();
  render(
    <NativeDatePicker label="Date" value="2027-01-10" onChange={onChange} onClose={() => {}} />,
  );
  return onChange;
}

test('on iOS, Done selects the date that the calendar opened on', () => {
  const onChange = renderPicker();

  fireEvent.press(screen.getByRole('button', { name: i18n.t('common.done') }));

  expect(onChange).toHaveBeenCalledWith('2027-01-10');
});

test('on Android, the dialog’s date is reported as a local calendar date', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onChange = renderPicker();
  const { onValueChange } = jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];

  onValueChange!({} as never, new Date(2026, 7, 20, 23, 30));

  expect(onChange).toHaveBeenCalledWith('2026-08-20');
});
