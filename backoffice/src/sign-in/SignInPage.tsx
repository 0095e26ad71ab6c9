import { Anchor, Button, PasswordInput, Stack, TextInput } from '@mantine/core';
import { isEmail, isNotEmpty, useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useLocation, useNavigate } from 'react-router';

import { api, queryClient } from '../api/client';
import { translateError } from '../api/errors';
import { Banner } from '../common/Banner';
import { SignedOutLayout } from './SignedOutLayout';

/** Set by SignedInLayout when it redirects here. */
interface RedirectState {
  returnPath?: string;
}

export function SignInPage(): ReactNode {
  const { t } = useTranslation(['signIn', 'mail']);
  const navigate = useNavigate();
  const { returnPath = '/' }: RedirectState = useLocation().state ?? {};
  const form = useForm({
    initialValues: { email: '', password: '' },
    validate: { email: isEmail(t('emailInvalid')), password: isNotEmpty(t('passwordMissing')) },
  });
  const signIn = api.useMutation('post', '/admin/login', {
    async onSuccess() {
      // The cache may hold the 401 that led here, or the previous account's data.
      queryClient.removeQueries();
      await navigate(returnPath, { replace: true });
    },
  });

  return (
    <SignedOutLayout title={t('title')} description={t('description')}>
      <form noValidate onSubmit={form.onSubmit((body) => signIn.mutate({ body }))}>
        <Stack>
          {signIn.isError && <Banner tone="danger">{translateError(signIn.error)}</Banner>}
          <TextInput
            label={t('email')}
            type="email"
            autoComplete="username"
            size="md"
            autoFocus
            {...form.getInputProps('email')}
          />
          <PasswordInput
            label={t('password')}
            autoComplete="current-password"
            size="md"
            visibilityToggleButtonProps={{ 'aria-label': t('toggleVisibility') }}
            {...form.getInputProps('password')}
          />
          <Button type="submit" variant="gradient" size="md" mt="xs" loading={signIn.isPending}>
            {t('submit')}
          </Button>
          <Anchor component={Link} to="/forgot-password" fz="sm" mx="auto">
            {t('mail:forgot.link')}
          </Anchor>
        </Stack>
      </form>
    </SignedOutLayout>
  );
}
