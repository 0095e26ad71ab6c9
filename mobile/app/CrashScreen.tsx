import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('crash.action')} onPress={resetErrorBoundary} />}>
      <EmptyState
        icon="construct-outline"
        tone="danger"
        title={t('crash.title')}
        message={t('loadError.message')}
      />
    </Screen>
  );
}
