import { PasswordInput, type PasswordInputProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function PasswordField(props: PasswordInputProps): ReactNode {
  const { t } = useTranslation('signIn');
  return (
    <PasswordInput
      // Keeps the browser from filling in the administrator's own password.
      autoComplete="new-password"
      visibilityToggleButtonProps={{ 'aria-label': t('toggleVisibility'), tabIndex: 0 }}
      {...props}
    />
  );
}
