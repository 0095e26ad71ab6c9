import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { colors } from '@yieldband/shared/tokens';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { DatePickerProps } from './types';

/** iOS has no picker dialog, only an inline view. */
function IosDatePicker(props: DatePickerProps): ReactNode {
  const { mode, value, maximumDate, onSelect, renderSheet } = props;
  const { i18n } = useTranslation();
  const [draft, setDraft] = useState(value);
  return renderSheet(
    <DateTimePicker
      mode={mode}
      value={draft}
      maximumDate={maximumDate}
      display={mode === 'date' ? 'inline' : 'spinner'}
      locale={i18n.language}
      accentColor={colors.primary}
      onValueChange={(_, date) => setDraft(date)}
    />,
    () => onSelect(draft),
  );
}

/** Opens the dialog once: the library's component resets its selection on every render. */
function AndroidDatePicker(props: DatePickerProps): null {
  const { mode, value, maximumDate, onSelect, onDismiss } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      onDismiss,
      is24Hour: true,
      onValueChange: (_, date) => onSelect(date),
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

export function DatePicker(props: DatePickerProps): ReactNode {
  return Platform.OS === 'ios' ? <IosDatePicker {...props} /> : <AndroidDatePicker {...props} />;
}
