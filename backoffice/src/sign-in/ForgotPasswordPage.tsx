import { Anchor, Button, Stack, TextInput } from '@mantine/core';
import { isEmail, useForm } from '@mantine/form';
import type { Language } from '@yieldband/shared/formatting';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { api } from '../api/client';
import { translateError } from '../api/errors';
import { Banner } from '../common/Banner';
import { SignedOutLayout } from './SignedOutLayout';

export function ForgotPasswordPage(): ReactNode {
  const { t, i18n } = useTranslation(['mail', 'signIn']);
  const form = useForm({
    initialValues: { email: '' },
    validate: { email: isEmail(t('signIn:emailInvalid')) },
  });
  const request = api.useMutation('post', '/admin/password-resets');
  const submit = form.onSubmit(({ email }) =>
    request.mutate({ body: { email, language: i18n.language as Language } }),
  );

  return (
    <SignedOutLayout title={t('forgot.title')} description={t('forgot.description')}>
      <form noValidate onSubmit={submit}>
        <Stack>
          {request.isError && <Banner tone="danger">{translateError(request.error)}</Banner>}
          {request.isSuccess && (
            <Banner tone="success">
              {t('forgot.sent', { email: request.variables.body.email })}
            </Banner>
          )}
          <TextInput
            label={t('signIn:email')}
            type="email"
            autoComplete="username"
            size="md"
            autoFocus
            {...form.getInputProps('email')}
          />
          <Button type="submit" variant="gradient" size="md" mt="xs" loading={request.isPending}>
            {t('forgot.submit')}
          </Button>
          <Anchor component={Link} to="/sign-in" fz="sm" mx="auto">
            {t('forgot.back')}
          </Anchor>
        </Stack>
      </form>
    </SignedOutLayout>
  );
}
