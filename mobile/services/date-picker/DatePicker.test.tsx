import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Button, Platform } from 'react-native';

import { createI18n } from '../../i18n/i18n';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const CHOSEN_DATE = new Date(2027, 0, 9);
const onSelect = jest.fn();

beforeEach(() => jest.clearAllMocks());

function createPicker() {
  return (
    <I18nextProvider i18n={createI18n('en')}>
      <DatePicker
        mode="date"
        value={new Date(2027, 0, 10)}
        onSelect={onSelect}
        onDismiss={jest.fn()}
        renderSheet={(picker, onConfirm) => (
          <>
            {picker}
            <Button title="Done" onPress={onConfirm} />
          </>
        )}
      />
    </I18nextProvider>
  );
}

function renderPicker(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  render(createPicker());
}

test("Android selects the dialog's date", () => {
  renderPicker('android');

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, CHOSEN_DATE);

  expect(onSelect).toHaveBeenCalledWith(CHOSEN_DATE);
});

test("a render does not reset Android's dialog", () => {
  renderPicker('android');

  screen.rerender(createPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('iOS selects a date only on Done', () => {
  renderPicker('ios');
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, CHOSEN_DATE);
  expect(onSelect).not.toHaveBeenCalled();

  fireEvent.press(screen.getByText('Done'));

  expect(onSelect).toHaveBeenCalledWith(CHOSEN_DATE);
});
