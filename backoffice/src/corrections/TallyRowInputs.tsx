import { ActionIcon, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoTrashOutline } from 'react-icons/io5';

import { DecimalInput } from '../common/records/DecimalInput';
import { WorkerSelect } from '../workers/WorkerSelect';
import { createBlankRow, type TallyForm } from './tally';

interface TallyRowInputsProps {
  form: TallyForm;
  index: number;
  unitName: string | undefined;
}

/** Choosing the worker moves to the quantity, and Enter there moves to the next row. */
export function TallyRowInputs({ form, index, unitName }: TallyRowInputsProps): ReactNode {
  const { t } = useTranslation('corrections');
  const isBlankRow = index === form.values.entries.length - 1;
  const number = index + 1;

  function changeValue(name: 'workerId' | 'quantity', value: string | null): void {
    form.setFieldValue(`entries.${index}.${name}`, value);
    if (isBlankRow) form.insertListItem('entries', createBlankRow());
  }

  return (
    <Group gap="sm" align="flex-start" wrap="nowrap">
      <Text size="sm" c="dimmed" w={24} lh="40px" ta="right" aria-hidden>
        {number}
      </Text>
      <WorkerSelect
        flex={1}
        aria-label={t('tally.worker', { number })}
        {...form.getInputProps(`entries.${index}.workerId`)}
        onChange={(workerId) => {
          changeValue('workerId', workerId);
          form.getInputNode(`entries.${index}.quantity`)?.focus();
        }}
      />
      <DecimalInput
        w={200}
        aria-label={t('tally.quantity', { number })}
        placeholder={t('tally.quantityPlaceholder')}
        suffix={unitName}
        {...form.getInputProps(`entries.${index}.quantity`)}
        onChange={(quantity) => changeValue('quantity', quantity)}
        onKeyDown={({ key }) => {
          if (key === 'Enter') form.getInputNode(`entries.${index + 1}.workerId`)?.focus();
        }}
      />
      <ActionIcon
        size={40}
        aria-label={t('tally.remove', { number })}
        style={{ visibility: isBlankRow ? 'hidden' : undefined }}
        onClick={() => form.removeListItem('entries', index)}
      >
        <IoTrashOutline size={18} aria-hidden />
      </ActionIcon>
    </Group>
  );
}
