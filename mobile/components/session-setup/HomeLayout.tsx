import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionWithTotals } from '../../services/database/sessions';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { useIsCompact } from '../common/useIsCompact';
import { CrewClockCard } from '../crew-clock/CrewClockCard';
import { useIsCrewClockEnabled } from '../crew-clock/useCrewClock';
import { SignInExpiryWarning } from '../sign-in/SignInExpiry';
import { HomeHeader } from './HomeHeader';
import { HomeTiles } from './HomeTiles';
import { OpenSessionCard } from './OpenSessionCard';

interface HomeLayoutProps {
  openSessions: SessionWithTotals[];
  /** Shown in place of the open session's card when there is none. */
  banner?: ReactNode;
  /** A button that stays in view above the tiles. */
  action?: ReactNode;
  children: ReactNode;
}

/** What Session Setup shows around its form, and around each state that replaces the form. */
export function HomeLayout({ openSessions, banner, action, children }: HomeLayoutProps): ReactNode {
  const { t } = useTranslation('sessions');
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const isCrewClockEnabled = useIsCrewClockEnabled();
  const [latestSession, ...otherSessions] = openSessions;

  return (
    <Screen
      isScrollable
      className={isCompact ? 'gap-2' : 'gap-3'}
      header={<HomeHeader />}
      footer={
        <>
          {action}
          <HomeTiles />
        </>
      }
    >
      <SignInExpiryWarning />
      {latestSession ? <OpenSessionCard session={latestSession} /> : banner}
      {otherSessions.length > 0 && (
        <Button
          variant="link"
          size="small"
          className="-my-2"
          label={t('moreOpenSessions', { count: otherSessions.length })}
          onPress={() => navigation.navigate('History')}
        />
      )}
      {isCrewClockEnabled && <CrewClockCard />}
      {children}
    </Screen>
  );
}
