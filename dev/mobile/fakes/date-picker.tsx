import type { DatePickerProps } from '@yieldband/mobile/services/date-picker/types';
import { colors } from '@yieldband/shared/tokens';
import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { Button, Modal, StyleSheet, TextInput, View } from 'react-native';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** A text field in place of the platform's picker, which renders nothing in a browser. */
export function FakeDatePicker(props: DatePickerProps): ReactElement {
  const { mode, value, maximumDate, onSelect, onDismiss } = props;
  const [text, setText] = useState(moment(value).format(FORMATS[mode]));
  const parts = {
    date: moment(value).format(FORMATS.date),
    time: moment(value).format(FORMATS.time),
    [mode]: text,
  };
  const selection = moment(`${parts.date} ${parts.time}`, `${FORMATS.date} ${FORMATS.time}`, true);
  const isTooLate = maximumDate !== undefined && selection.isAfter(maximumDate, 'day');

  return (
    <Modal transparent onRequestClose={onDismiss}>
      <View style={styles.dialog}>
        <TextInput
          aria-label="Picker value"
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        <Button
          title="Confirm picker"
          disabled={!selection.isValid() || isTooLate}
          onPress={() => onSelect(selection.toDate())}
        />
        <Button title="Dismiss picker" color={colors.buttonSecondary} onPress={onDismiss} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: { margin: 'auto', gap: 12, padding: 20, backgroundColor: colors.border },
  input: { padding: 12, fontSize: 18, backgroundColor: colors.surface },
});
