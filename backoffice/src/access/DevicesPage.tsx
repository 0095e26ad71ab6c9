import { Button, Text } from '@mantine/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoPhonePortraitOutline } from 'react-icons/io5';
import { Link } from 'react-router';

import { fetchClient } from '../api/client';
import { EmptyState } from '../common/EmptyState';
import { PageHeader } from '../common/PageHeader';
import { Person } from '../common/Person';
import { RecordListCard } from '../common/records/RecordListCard';
import type { RecordTableProps } from '../common/records/RecordTable';
import { SearchInput } from '../common/records/SearchInput';
import { useListState } from '../common/records/useListState';
import { RelativeTime } from '../common/RelativeTime';
import { useAccount } from '../common/useAccount';
import { useFormat } from '../common/useFormat';
import { LiveBadge } from '../live/LiveBadge';
import { DeviceStatusBadge, type Device } from './DeviceStatusBadge';
import { SignOutDialog } from './SignOutDialog';

function useDeviceColumns(): RecordTableProps<Device>['columns'] {
  const { t } = useTranslation('access');
  const format = useFormat();
  return [
    {
      accessor: 'supervisorName',
      title: t('devices.lastSupervisor'),
      sortable: true,
      render: ({ supervisorName, shortId }) => (
        <Person name={supervisorName} caption={t('devices.name', { shortId })} />
      ),
    },
    {
      accessor: 'lastContactAt',
      title: t('lastContact'),
      sortable: true,
      render: ({ lastContactAt }) => (
        <>
          <RelativeTime timestamp={lastContactAt} />
          <Text size="xs" c="dimmed">
            {format.dateTime(lastContactAt)}
          </Text>
        </>
      ),
    },
    {
      accessor: 'appVersion',
      title: t('devices.appVersion'),
      sortable: true,
      render: ({ appVersion }) => appVersion ?? '–',
    },
    {
      accessor: 'pendingCount',
      title: t('devices.pendingCount'),
      sortable: true,
      textAlign: 'right',
      render: ({ pendingCount }) => (pendingCount === null ? '–' : format.count(pendingCount)),
    },
    {
      accessor: 'status',
      title: t('devices.status'),
      sortable: true,
      render: (device) => <DeviceStatusBadge device={device} />,
    },
  ];
}

function NoDevices(): ReactNode {
  const { t } = useTranslation(['access', 'common']);
  const { code } = useAccount().company;
  return (
    <EmptyState
      icon={IoPhonePortraitOutline}
      title={t('devices.emptyTitle')}
      description={t('devices.emptyDescription', { code })}
    >
      <Button component={Link} to="/supervisors">
        {t('common:navigation.supervisors')}
      </Button>
    </EmptyState>
  );
}

export function DevicesPage(): ReactNode {
  const { t } = useTranslation('access');
  const columns = useDeviceColumns();
  const list = useListState('supervisorName');
  const query = useQuery({
    queryKey: ['get', '/admin/devices', list.query],
    queryFn: async ({ signal }) =>
      (
        await fetchClient.GET('/admin/devices', {
          params: { query: { ...list.query, active: undefined } },
          signal,
        })
      ).data!,
    placeholderData: keepPreviousData,
  });
  const [deviceToSignOut, setDeviceToSignOut] = useState<Device>();

  const renderSignOutButton = (device: Device): ReactNode =>
    device.status !== 'signedOut' && (
      <Button variant="default" size="xs" onClick={() => setDeviceToSignOut(device)}>
        {t('signOut.action')}
      </Button>
    );

  return (
    <>
      <PageHeader title={t('devices.title')} description={t('devices.description')}>
        <LiveBadge />
      </PageHeader>
      <SearchInput
        label={t('devices.search')}
        value={list.parameters.search ?? ''}
        onChange={(search) => list.update({ search }, { replace: true })}
      />
      <RecordListCard
        list={list}
        query={query}
        columns={columns}
        renderActions={renderSignOutButton}
        emptyState={<NoDevices />}
      />
      {deviceToSignOut && (
        <SignOutDialog device={deviceToSignOut} onClose={() => setDeviceToSignOut(undefined)} />
      )}
    </>
  );
}
