import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PasswordField } from '../access/PasswordField';
import { api } from '../api/client';
import { notifySuccess } from '../common/notifications';
import { showFieldErrors } from '../common/records/field-errors';
import { useAccount } from '../common/useAccount';
import { SettingsForm } from './SettingsForm';

export function PasswordForm(): ReactNode {
  const { t } = useTranslation(['settings', 'access']);
  const { email } = useAccount().administrator;
  const form = useForm({ initialValues: { currentPassword: '', newPassword: '' } });
  const change = api.useMutation('post', '/admin/me/password', {
    onError: (error) => showFieldErrors(form, error),
    onSuccess() {
      form.reset();
      notifySuccess(t('password.changed'));
    },
  });
  return (
    <SettingsForm
      submitLabel={t('password.submit')}
      mutation={change}
      onSubmit={form.onSubmit((body) => change.mutate({ body }))}
    >
      {/* Tells a password manager which saved login to update. */}
      <input hidden readOnly autoComplete="username" value={email} />
      <PasswordField
        label={t('password.current')}
        autoComplete="current-password"
        {...form.getInputProps('currentPassword')}
      />
      <PasswordField
        label={t('access:password.new')}
        description={t('password.newHint')}
        {...form.getInputProps('newPassword')}
      />
    </SettingsForm>
  );
}
