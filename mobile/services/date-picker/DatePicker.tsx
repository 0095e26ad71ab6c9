import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Modal, Platform, Pressable, View } from 'react-native';

import type { DatePickerProps } from './types';

/** iOS has no picker dialog, only an inline view, so it gets a sheet with its own buttons. */
function IosDatePicker({ value, onSelect, onDismiss, ...options }: DatePickerProps): ReactNode {
  const { t, i18n } = useTranslation();
  const [draft, setDraft] = useState(value);
  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <Pressable accessible={false} className="flex-1 bg-surfaceInverse/60" onPress={onDismiss} />
      <View className="items-center bg-surface pb-10">
        <View className="flex-row justify-between self-stretch p-3">
          <Button title={t('actions.cancel')} onPress={onDismiss} />
          <Button title={t('actions.done')} onPress={() => onSelect(draft)} />
        </View>
        <DateTimePicker
          {...options}
          value={draft}
          display={options.mode === 'date' ? 'inline' : 'spinner'}
          locale={i18n.language}
          onValueChange={(_, date) => setDraft(date)}
        />
      </View>
    </Modal>
  );
}

/** Opens the dialog once: the library's component resets its selection on every render. */
function AndroidDatePicker({ onSelect, ...options }: DatePickerProps): null {
  const { mode } = options;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...options,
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
