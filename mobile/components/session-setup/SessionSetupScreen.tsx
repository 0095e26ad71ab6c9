import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../app/routes';
import type { MasterData } from '../../services/database/master-data';
import { useGetMasterDataQuery } from '../../store/api/master-data';
import { useListSessionsQuery } from '../../store/api/sessions';
import { useAppSelector } from '../../store/hooks';
import { Button } from '../common/Button';
import { QueryContent } from '../common/QueryContent';
import { Screen } from '../common/Screen';
import { CrewClockCard } from '../crew-clock/CrewClockCard';
import { SignInExpiredState, SignInExpiryWarning } from '../sign-in/SignInExpiry';
import { HomeHeader } from './HomeHeader';
import { HomeTiles } from './HomeTiles';
import { MissingMasterData } from './MissingMasterData';
import { NewSessionBanner } from './NewSessionBanner';
import { NewSessionForm } from './NewSessionForm';
import { OpenSessionCard } from './OpenSessionCard';

function canStartSession({ company, fields, tasks, costCenters }: MasterData): boolean {
  return company !== null && [fields, tasks, costCenters].every((records) => records.length > 0);
}

export function SessionSetupScreen({ navigation }: ScreenProps<'SessionSetup'>): ReactNode {
  const { t } = useTranslation('sessions');
  const isExpired = useAppSelector((state) => state.auth.validity === 'expired');
  const masterDataQuery = useGetMasterDataQuery();
  const usesCrewClock = masterDataQuery.data?.company?.usesCrewClock;
  const { data: openSessions = [] } = useListSessionsQuery({ status: 'open' });
  const [latestSession, ...otherSessions] = openSessions;

  const renderContent = (masterData: MasterData) => {
    if (isExpired) return <SignInExpiredState />;
    if (!canStartSession(masterData)) {
      return <MissingMasterData isDownloaded={masterData.company !== null} />;
    }
    return (
      <>
        {openSessions.length === 0 && !usesCrewClock && <NewSessionBanner />}
        <NewSessionForm masterData={masterData} openSessions={openSessions} />
      </>
    );
  };

  return (
    <Screen
      isScrollable
      className="gap-3"
      header={<HomeHeader companyName={masterDataQuery.data?.company?.name} />}
      footer={<HomeTiles />}
    >
      <SignInExpiryWarning />
      {latestSession && <OpenSessionCard session={latestSession} />}
      {otherSessions.length > 0 && (
        <Button
          variant="link"
          size="small"
          className="-my-3"
          label={t('moreOpenSessions', { count: otherSessions.length })}
          onPress={() => navigation.navigate('History')}
        />
      )}
      {usesCrewClock && <CrewClockCard />}
      <QueryContent query={masterDataQuery}>{renderContent}</QueryContent>
    </Screen>
  );
}
