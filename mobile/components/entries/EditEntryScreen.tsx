import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../app/routes';
import { useGetEntryQuery } from '../../store/api/entries';
import { useGetSessionQuery } from '../../store/api/sessions';
import { ErrorState } from '../common/ErrorState';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { Skeleton } from '../common/Skeleton';
import { EditEntryForm } from './EditEntryForm';

export function EditEntryScreen({ route }: ScreenProps<'EditEntry'>): ReactNode {
  const { t } = useTranslation('entries');
  const entryQuery = useGetEntryQuery(route.params.entryId);
  const sessionQuery = useGetSessionQuery(entryQuery.data?.sessionId ?? skipToken);
  if (entryQuery.data && sessionQuery.data) {
    return <EditEntryForm entry={entryQuery.data} session={sessionQuery.data} />;
  }
  const failedQuery = [entryQuery, sessionQuery].find((query) => query.isError);
  return (
    <Screen header={<ScreenHeader title={t('edit.title')} />}>
      {failedQuery ? <ErrorState onRetry={failedQuery.refetch} /> : <Skeleton rowCount={3} />}
    </Screen>
  );
}
