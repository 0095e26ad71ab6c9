import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DeliveryError } from '../../domain/capture/types';
import { MAXIMUM_QUANTITY } from '../../domain/quantity';
import { Badge } from '../common/Badge';

export function DeliveryErrorBadge({ error }: { error: DeliveryError }): ReactNode {
  const { t } = useTranslation('capture');
  const label = t(`error.${error}`, { maximum: MAXIMUM_QUANTITY });
  return (
    <View accessible role="alert" className="max-w-full self-center">
      <Badge tone="danger" icon="alert-circle" label={label} />
    </View>
  );
}
