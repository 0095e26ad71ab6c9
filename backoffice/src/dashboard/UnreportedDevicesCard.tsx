import { Anchor, Group, Stack, Text, ThemeIcon } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmark } from 'react-icons/io5';
import { Link } from 'react-router';

import { DeviceStatusBadge, type Device } from '../access/DeviceStatusBadge';
import { Card } from '../common/Card';
import { Person } from '../common/Person';
import { RelativeTime } from '../common/RelativeTime';

const MAXIMUM_VISIBLE_COUNT = 4;

function AllReported(): ReactNode {
  const { t } = useTranslation('dashboard');
  return (
    <Stack align="center" gap="xs" py="lg" ta="center">
      <ThemeIcon variant="light" color="success" size={48} radius="xl">
        <IoCheckmark size={24} aria-hidden />
      </ThemeIcon>
      <Text size="sm" c="dimmed">
        {t('devices.allReported')}
      </Text>
    </Stack>
  );
}

function DeviceList({ devices }: { devices: Device[] }): ReactNode {
  const { t } = useTranslation('dashboard');
  const hiddenCount = devices.length - MAXIMUM_VISIBLE_COUNT;
  return (
    <Stack gap="sm">
      <Text size="sm" c="dimmed">
        {t('devices.description')}
      </Text>
      {devices.slice(0, MAXIMUM_VISIBLE_COUNT).map((device) => (
        <Group key={device.id} justify="space-between" gap="xs" wrap="nowrap">
          <Person
            name={device.supervisorName}
            caption={<RelativeTime timestamp={device.lastContactAt} />}
          />
          <DeviceStatusBadge device={device} />
        </Group>
      ))}
      {hiddenCount > 0 && (
        <Text size="sm" c="dimmed">
          {t('devices.more', { hiddenCount })}
        </Text>
      )}
    </Stack>
  );
}

export function UnreportedDevicesCard({ devices }: { devices: Device[] }): ReactNode {
  const { t } = useTranslation('dashboard');
  return (
    <Card
      title={t('devices.title')}
      actions={
        <Anchor component={Link} to="/phones">
          {t('devices.showAll')}
        </Anchor>
      }
    >
      {devices.length === 0 ? <AllReported /> : <DeviceList devices={devices} />}
    </Card>
  );
}
