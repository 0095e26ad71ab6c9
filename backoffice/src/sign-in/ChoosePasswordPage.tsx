import { Button, Stack, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useLocation, useNavigate } from 'react-router';

import { PasswordField } from '../access/PasswordField';
import { api, fetchClient, queryClient } from '../api/client';
import { ApiError, hasStatus, translateError } from '../api/errors';
import { Banner } from '../common/Banner';
import { ErrorState } from '../common/ErrorState';
import { LoadingPage } from '../common/LoadingState';
import { showFieldErrors } from '../common/records/field-errors';
import { SignedOutLayout } from './SignedOutLayout';

function PasswordChoiceForm({ token, email }: { token: string; email: string }): ReactNode {
  const { t } = useTranslation(['mail', 'signIn', 'access']);
  const navigate = useNavigate();
  const form = useForm({ initialValues: { password: '' } });
  const { mutate, isPending, error } = useMutation({
    async mutationFn({ password }: { password: string }) {
      await fetchClient.POST('/admin/password-links/use', { body: { token, password } });
      await fetchClient.POST('/admin/login', { body: { email, password } });
      // The cache may hold the data of whoever was signed in before.
      queryClient.removeQueries();
      await navigate('/', { replace: true });
    },
    onError: (failure) => showFieldErrors(form, failure),
  });
  const isFieldError = error instanceof ApiError && Boolean(error.fields);

  return (
    <form onSubmit={form.onSubmit((values) => mutate(values))}>
      <Stack>
        {error && !isFieldError && <Banner tone="danger">{translateError(error)}</Banner>}
        <TextInput
          label={t('signIn:email')}
          autoComplete="username"
          size="md"
          value={email}
          readOnly
        />
        <PasswordField
          label={t('access:password.new')}
          description={t('access:password.hint')}
          size="md"
          autoFocus
          {...form.getInputProps('password')}
        />
        <Button type="submit" variant="gradient" size="md" mt="xs" loading={isPending}>
          {t('choose.submit')}
        </Button>
      </Stack>
    </form>
  );
}

/** The target of the links in invitations and password resets. */
export function ChoosePasswordPage(): ReactNode {
  const { t } = useTranslation('mail');
  const token = useLocation().hash.slice(1);
  const link = api.useQuery('post', '/admin/password-links/check', { body: { token } });

  if (hasStatus(link.error, 422))
    return (
      <SignedOutLayout title={t('expired.title')} description={t('expired.description')}>
        <Button component={Link} to="/forgot-password" variant="gradient" size="md" fullWidth>
          {t('expired.action')}
        </Button>
      </SignedOutLayout>
    );
  if (!link.data)
    return link.error ? <ErrorState error={link.error} onRetry={link.refetch} /> : <LoadingPage />;

  const { email, companyName, isInvitation } = link.data;
  return (
    <SignedOutLayout
      title={t(isInvitation ? 'choose.welcome' : 'choose.title')}
      description={t('choose.description', { companyName })}
    >
      <PasswordChoiceForm token={token} email={email} />
    </SignedOutLayout>
  );
}
