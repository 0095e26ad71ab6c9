import { Badge, Tooltip } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoPhonePortraitOutline } from 'react-icons/io5';
import { Link } from 'react-router';

import { api } from '../api/client';

/** Warns that the totals may be incomplete. Renders nothing when every phone has reported. */
export function UnreportedDevicesLink(): ReactNode {
  const { t } = useTranslation('dashboard');
  const count = api.useQuery('get', '/admin/dashboard').data?.unreportedDevices.length;
  if (!count) return null;
  return (
    <Tooltip label={t('devices.description')} events={{ hover: true, focus: true, touch: false }}>
      <Badge
        component={Link}
        to="/phones"
        color="warning"
        leftSection={<IoPhonePortraitOutline size={15} aria-hidden />}
        size="lg"
        h={28}
        fz={13}
        style={{ cursor: 'pointer' }}
      >
        {t('devices.count', { count })}
      </Badge>
    </Tooltip>
  );
}
