import { Text, TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PasswordField } from '../access/PasswordField';
import { api } from '../api/client';
import { ConfirmDialog } from '../common/records/ConfirmDialog';

/**
 * Renews an expired sign-in over the open page, whose forms keep their text. The email is fixed,
 * because the page and the query cache hold that administrator's company.
 */
export function SignInDialog({ email }: { email: string }): ReactNode {
  const { t } = useTranslation(['signIn', 'common']);
  const form = useForm({
    initialValues: { password: '' },
    validate: { password: isNotEmpty(t('passwordMissing')) },
  });
  const signIn = api.useMutation('post', '/admin/login');

  return (
    <ConfirmDialog
      title={t('title')}
      confirmLabel={t('submit')}
      cancelLabel={t('common:account.signOut')}
      isPending={signIn.isPending}
      error={signIn.error}
      onConfirm={form.onSubmit(({ password }) => signIn.mutate({ body: { email, password } }))}
      onCancel={() => location.assign('/sign-in')}
    >
      <Text size="sm">{t('expired')}</Text>
      <TextInput label={t('email')} autoComplete="username" value={email} readOnly />
      <PasswordField
        label={t('password')}
        autoComplete="current-password"
        data-autofocus
        {...form.getInputProps('password')}
      />
    </ConfirmDialog>
  );
}
