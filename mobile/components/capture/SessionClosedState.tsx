import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

export function SessionClosedState({ sessionId }: { sessionId: string }): ReactNode {
  const { t } = useTranslation('capture');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="lock-closed-outline"
      tone="warning"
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
