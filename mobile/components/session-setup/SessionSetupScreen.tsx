import type { ReactNode } from 'react';

import type { MasterData } from '../../services/database/master-data';
import { useGetMasterDataQuery } from '../../store/api/master-data';
import { useListSessionsQuery } from '../../store/api/sessions';
import { useAppSelector } from '../../store/hooks';
import { QueryContent } from '../common/QueryContent';
import { SignInExpiredState } from '../sign-in/SignInExpiry';
import { HomeLayout } from './HomeLayout';
import { MissingMasterData } from './MissingMasterData';
import { NewSessionForm } from './NewSessionForm';

function canStartSession({ company, fields, tasks, costCenters }: MasterData): boolean {
  return company !== null && [fields, tasks, costCenters].every((records) => records.length > 0);
}

export function SessionSetupScreen(): ReactNode {
  const isExpired = useAppSelector((state) => state.auth.validity === 'expired');
  const query = useGetMasterDataQuery();
  const { data: openSessions = [] } = useListSessionsQuery({ status: 'open' });

  if (!isExpired && query.data && canStartSession(query.data)) {
    return <NewSessionForm masterData={query.data} openSessions={openSessions} />;
  }
  return (
    <HomeLayout openSessions={openSessions}>
      <QueryContent query={query}>
        {({ company }) =>
          isExpired ? <SignInExpiredState /> : <MissingMasterData isDownloaded={company !== null} />
        }
      </QueryContent>
    </HomeLayout>
  );
}
