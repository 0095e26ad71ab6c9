import { TextInput, type TextInputProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function ReasonInput(props: TextInputProps): ReactNode {
  const { t } = useTranslation('corrections');
  return (
    <TextInput
      label={t('reason')}
      description={t('reasonHint')}
      maxLength={200}
      autoComplete="off"
      {...props}
    />
  );
}
