import { Button, SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCreateOutline } from 'react-icons/io5';
import { Link, Navigate, useLocation, useParams } from 'react-router';

import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { DetailList } from '../common/DetailList';
import { PageHeader } from '../common/PageHeader';
import { QueryState } from '../common/QueryState';
import { FormDrawer } from '../common/records/FormDrawer';
import { useRecord } from '../common/records/record-api';
import { useActivation } from '../common/records/useActivation';
import { useCloseForm } from '../common/records/useCloseForm';
import { WorkerYieldPanel } from '../reports/WorkerYieldPanel';
import { ReviewActions } from './ReviewActions';
import { QrCodeCard, WristbandCard } from './TagCards';
import type { Worker } from './useWorkerSave';
import { WorkerForm } from './WorkerForm';
import { WorkerHistory } from './WorkerHistory';
import { WorkerStatus } from './WorkerStatus';

function DetailsCard({ worker }: { worker: Worker }): ReactNode {
  const { t } = useTranslation(['workers', 'records', 'common']);
  const items: [string, ReactNode][] = [
    [t('contractor'), worker.contractorName ?? t('common:ownWorkers')],
    [t('nationalId'), worker.nationalId],
    [t('employeeCode'), worker.employeeCode],
    [t('records:status.label'), <WorkerStatus key="status" worker={worker} />],
  ];
  return (
    <Card title={t('details')}>
      <DetailList items={items} />
    </Card>
  );
}

function WorkerDetails({ worker }: { worker: Worker }): ReactNode {
  const { t } = useTranslation(['workers', 'records', 'common']);
  const { search } = useLocation();
  const isEditing = useParams().action === 'edit';
  const pagePath = `/workers/${worker.id}`;
  const closeForm = useCloseForm(pagePath);
  const toggleActive = useActivation('/admin/workers');

  if (worker.mergedIntoId) return <Navigate to={`/workers/${worker.mergedIntoId}`} replace />;
  return (
    <>
      <PageHeader title={worker.fullName} backPath={`/workers${search}`}>
        <Button component={Link} to={`/activity?recordId=${worker.id}`} variant="subtle">
          {t('common:navigation.activity')}
        </Button>
        <Button variant="default" onClick={() => toggleActive(worker, worker.fullName)}>
          {t(worker.active ? 'records:deactivate' : 'records:reactivate')}
        </Button>
        <Button
          component={Link}
          to={{ pathname: `${pagePath}/edit`, search }}
          leftSection={<IoCreateOutline size={18} aria-hidden />}
        >
          {t('records:edit')}
        </Button>
      </PageHeader>
      {worker.provisional && (
        <Banner tone="warning" action={<ReviewActions worker={worker} />}>
          {t('review.addedBy', { name: worker.addedByName })} {t('review.hint')}
        </Banner>
      )}
      <SimpleGrid cols={3}>
        <DetailsCard worker={worker} />
        <WristbandCard worker={worker} />
        <QrCodeCard worker={worker} />
      </SimpleGrid>
      <WorkerHistory worker={worker} />
      <WorkerYieldPanel workerId={worker.id} />
      {isEditing && (
        <FormDrawer title={t('edit')} onClose={closeForm}>
          <WorkerForm path="/admin/workers" record={worker} onClose={closeForm} />
        </FormDrawer>
      )}
    </>
  );
}

export function WorkerPage(): ReactNode {
  const { t } = useTranslation('workers');
  const query = useRecord('/admin/workers', useParams().workerId);
  return (
    <>
      {!query.data && <PageHeader title={t('worker')} backPath="/workers" />}
      <QueryState query={query}>{(worker) => <WorkerDetails worker={worker} />}</QueryState>
    </>
  );
}
