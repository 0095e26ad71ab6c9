import { colors } from '@yieldband/shared/tokens';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, Text, TextInput, View } from 'react-native';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      {children}
    </View>
  );
}

export function Row({ label, children }: { label?: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      {label && <Text style={styles.label}>{label}</Text>}
      {children}
    </View>
  );
}

interface ChipProps {
  text: string;
  label?: string;
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({ text, label = text, isSelected = false, onPress }: ChipProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.chip, (isSelected || pressed) && styles.selectedChip]}
    >
      <Text style={[styles.chipText, isSelected && styles.selectedChipText]}>{text}</Text>
    </Pressable>
  );
}

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function Toggle({ label, value, onChange }: FieldProps<boolean>): ReactNode {
  return (
    <Row label={label}>
      <Switch aria-label={label} value={value} onValueChange={onChange} />
    </Row>
  );
}

export function Input({ label, value, onChange }: FieldProps<string>): ReactNode {
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.textMuted}
      autoCapitalize="none"
      value={value}
      onChangeText={onChange}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, padding: 14, borderRadius: 16, backgroundColor: colors.surface },
  title: { fontSize: 15, fontWeight: '700', color: colors.text },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 24 },
  label: { flex: 1, fontSize: 14, color: colors.text },
  chip: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 16,
    backgroundColor: colors.border,
  },
  selectedChip: { backgroundColor: colors.success },
  chipText: { fontSize: 13, fontWeight: '600', color: colors.text },
  selectedChipText: { color: colors.textInverse },
  input: {
    flex: 1,
    minWidth: 0,
    padding: 9,
    borderRadius: 10,
    backgroundColor: colors.surfaceMuted,
  },
});
