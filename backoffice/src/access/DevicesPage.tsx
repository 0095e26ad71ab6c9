import { Button, Text } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoPhonePortraitOutline } from 'react-icons/io5';
import { Link } from 'react-router';

import { api } from '../api/client';
import { EmptyState } from '../common/EmptyState';
import { PageHeader } from '../common/PageHeader';
import { Person } from '../common/Person';
import { ListFilters } from '../common/records/ListFilters';
import { RecordListCard } from '../common/records/RecordListCard';
import type { RecordTableProps } from '../common/records/RecordTable';
import { useListState } from '../common/records/useListState';
import { RelativeTime } from '../common/RelativeTime';
import { useAccount } from '../common/useAccount';
import { useFormat } from '../common/useFormat';
import { LiveBadge } from '../live/LiveBadge';
import { RefusedEntriesBanner } from '../refused-entries/RefusedEntriesBanner';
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
      accessor: 'status',
      title: t('devices.status'),
      sortable: true,
      render: (device) => <DeviceStatusBadge device={device} />,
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
  const query = api.useQuery(
    'get',
    '/admin/devices',
    { params: { query: { ...list.query, active: undefined } } },
    { placeholderData: keepPreviousData },
  );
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
      <RefusedEntriesBanner />
      <ListFilters list={list} searchLabel={t('devices.search')} hasStatusFilter={false} />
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
