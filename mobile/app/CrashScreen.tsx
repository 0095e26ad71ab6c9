import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { StateView } from '../components/common/StateView';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('crash.action')} onPress={resetErrorBoundary} />}>
      <StateView
        icon="construct-outline"
        tone="danger"
        title={t('crash.title')}
        message={t('loadError.message')}
      />
    </Screen>
  );
}
