import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { IconCircle } from '../common/IconCircle';
import { useFeedback } from '../common/useFeedback';
import { SignInExpiredState } from '../sign-in/SignInExpiry';
import { useWristbandReader } from '../tags/useWristbandReader';

interface BlockedPanelProps {
  sessionId: string;
  reason: 'signInExpired' | 'sessionClosed';
}

export function BlockedPanel({ sessionId, reason }: BlockedPanelProps): ReactNode {
  const { t } = useTranslation('capture');
  const navigation = useNavigation();
  const playFeedback = useFeedback();
  // Otherwise Android answers a wristband with its own chime, which sounds like a save.
  useWristbandReader(() => playFeedback('refused'));

  if (reason === 'signInExpired') return <SignInExpiredState />;
  return (
    <EmptyState
      image={<IconCircle icon="lock-closed-outline" tone="warning" size={80} />}
      title={t('closed.title')}
      message={t('closed.message')}
    >
      <Button
        label={t('closed.action')}
        onPress={() => navigation.navigate('SessionEntries', { sessionId })}
      />
    </EmptyState>
  );
}
