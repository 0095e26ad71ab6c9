import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../store/hooks';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { StateView } from '../common/StateView';
import { useFormatters } from '../common/useFormatters';

/** Renders only on the last day of the sign-in. */
export function SignInExpiryWarning(): ReactNode {
  const { t } = useTranslation('signIn');
  const { formatDay, formatTime } = useFormatters();
  const { validity, validUntil } = useAppSelector((state) => state.auth);
  if (validity !== 'lastDay' || validUntil === null) return null;
  return (
    <Notice
      tone="warning"
      icon="hourglass-outline"
      title={t('expiry.expiring.title')}
      message={t('expiry.expiring.message', {
        day: formatDay(validUntil),
        time: formatTime(validUntil),
      })}
    />
  );
}

/** Replaces the controls that record work once the sign-in has expired. */
export function SignInExpiredState(): ReactNode {
  const { t } = useTranslation('signIn');
  const navigation = useNavigation();
  return (
    <StateView
      icon="lock-closed-outline"
      tone="warning"
      title={t('expiry.expired.title')}
      message={t('expiry.expired.message')}
    >
      <Button
        label={t('expiry.expired.action')}
        onPress={() => navigation.navigate('RenewSignIn')}
      />
    </StateView>
  );
}
