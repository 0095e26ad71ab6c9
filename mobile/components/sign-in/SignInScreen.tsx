import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import type { Credentials, SignInErrorCode } from '../../services/auth/sign-in';
import { signIn } from '../../store/auth-thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { CredentialFields } from './CredentialFields';
import { LanguageButton } from './LanguageButton';
import { Logo } from './Logo';
import { SignInIllustration } from './SignInIllustration';
import { SyncStatusBadge } from './SyncStatusBadge';

/** Also opens on top of the other screens, to renew a sign-in that has expired. */
export function SignInScreen(): ReactNode {
  const { t } = useTranslation(['signIn', 'common']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { status, companyCode, username, signOutReason } = useAppSelector((state) => state.auth);
  const isRenewal = status === 'signedIn';
  const [error, setError] = useState<SignInErrorCode | null>(
    signOutReason === 'not_authorised' ? signOutReason : null,
  );
  const form = useForm<Credentials>({
    defaultValues: { companyCode, username, password: '' },
  });

  const submitCredentials = form.handleSubmit(async (credentials) => {
    Keyboard.dismiss();
    setError(null);
    const result = await dispatch(signIn(credentials));
    if (signIn.rejected.match(result)) setError(result.payload?.code ?? 'server_error');
    else if (isRenewal && navigation.isFocused()) navigation.goBack();
  });

  return (
    <Screen
      isScrollable
      className="gap-2"
      header={
        <View className="flex-row items-center justify-between px-5 py-3">
          {isRenewal ? (
            <IconButton
              icon="chevron-back"
              label={t('common:actions.back')}
              onPress={navigation.goBack}
            />
          ) : (
            <Logo />
          )}
          <LanguageButton />
        </View>
      }
      footer={
        <>
          <Button
            label={t('submit')}
            isLoading={form.formState.isSubmitting}
            onPress={submitCredentials}
          />
          <SyncStatusBadge />
        </>
      }
    >
      <SignInIllustration />
      <View className="gap-1 py-1">
        <Text role="heading" size="headline" weight="bold" className="text-center">
          {t('title')}
        </Text>
        {!error && !signOutReason && (
          <Text color="textMuted" className="text-center">
            {t('subtitle')}
          </Text>
        )}
      </View>
      {error && (
        <Notice
          tone="danger"
          title={t(`errors.${error}.title`)}
          message={t(`errors.${error}.message`)}
        />
      )}
      {!error && signOutReason === 'token_rejected' && (
        <Notice tone="warning" title={t('revoked.title')} message={t('revoked.message')} />
      )}
      <CredentialFields form={form} onSubmit={submitCredentials} />
    </Screen>
  );
}
