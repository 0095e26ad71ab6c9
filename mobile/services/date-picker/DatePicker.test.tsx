import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';

import { createI18n } from '../../i18n/i18n';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const CHOSEN_DATE = new Date(2027, 0, 9);

function chooseDate(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const onSelect = jest.fn();
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <DatePicker
        mode="date"
        value={new Date(2027, 0, 10)}
        onSelect={onSelect}
        onDismiss={jest.fn()}
      />
    </I18nextProvider>,
  );
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, CHOSEN_DATE);
  return onSelect;
}

test("Android selects the dialog's date", () => {
  expect(chooseDate('android')).toHaveBeenCalledWith(CHOSEN_DATE);
});

test('iOS selects a date only on Done', () => {
  const onSelect = chooseDate('ios');
  expect(onSelect).not.toHaveBeenCalled();
  fireEvent.press(screen.getByText('Done'));
  expect(onSelect).toHaveBeenCalledWith(CHOSEN_DATE);
});
