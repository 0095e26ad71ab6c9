import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../api/client';

export type Device = Schemas['DeviceDetail'];

const COLOR_BY_STATUS: Record<Device['status'], string> = {
  current: 'success',
  pending: 'warning',
  overdue: 'warning',
  expired: 'neutral',
  signedOut: 'neutral',
};

export function DeviceStatusBadge({ device }: { device: Device }): ReactNode {
  const { t } = useTranslation('access');
  return (
    <Badge color={COLOR_BY_STATUS[device.status]} miw="max-content">
      {t(`devices.statuses.${device.status}`, { pendingCount: device.pendingCount })}
    </Badge>
  );
}
