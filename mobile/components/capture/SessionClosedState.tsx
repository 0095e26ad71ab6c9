import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';
import { StateView } from '../common/StateView';

export function SessionClosedState({ sessionId }: { sessionId: string }): ReactNode {
  const { t } = useTranslation('capture');
  const navigation = useNavigation();
  return (
    <StateView
      icon="lock-closed-outline"
      tone="warning"
      title={t('closed.title')}
      message={t('closed.message')}
    >
      <Button
        label={t('closed.action')}
        onPress={() => navigation.navigate('SessionEntries', { sessionId })}
      />
    </StateView>
  );
}
