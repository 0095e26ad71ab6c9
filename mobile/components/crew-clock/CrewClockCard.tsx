import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isOnBreak, isOnClock } from '../../domain/crew-clock';
import { Card } from '../common/Card';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { useCrewClock } from './useCrewClock';

/** Shows the crew's status on Session Setup, and opens the crew clock. */
export function CrewClockCard(): ReactNode {
  const { t } = useTranslation('crewClock');
  const navigation = useNavigation();
  const crew = useCrewClock().data?.crew ?? [];
  const breakCount = crew.filter(isOnBreak).length;
  const workingCount = crew.filter(isOnClock).length - breakCount;
  const counts = [
    workingCount > 0 && t('counts.working', { count: workingCount }),
    breakCount > 0 && t('counts.onBreak', { count: breakCount }),
  ];
  return (
    <Card className="px-4" onPress={() => navigation.navigate('CrewClock')}>
      <ListRow
        hasDivider={false}
        leading={
          <IconCircle icon="stopwatch-outline" tone={breakCount > 0 ? 'warning' : 'success'} />
        }
        title={t('title')}
        subtitle={counts.filter(Boolean).join(' · ') || t('empty.title')}
        hasChevron
      />
    </Card>
  );
}
