import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { IconCircle } from '../components/common/IconCircle';
import { Screen } from '../components/common/Screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('crash.action')} onPress={resetErrorBoundary} />}>
      <EmptyState
        image={<IconCircle icon="construct-outline" tone="danger" size={96} />}
        title={t('crash.title')}
        message={t('loadError.message')}
      />
    </Screen>
  );
}
