import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { StateView } from './StateView';

export function ErrorState({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <StateView
      icon="alert"
      tone="danger"
      title={t('loadError.title')}
      message={t('loadError.message')}
    >
      <Button label={t('actions.retry')} variant="secondary" onPress={onRetry} />
    </StateView>
  );
}
