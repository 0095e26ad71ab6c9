import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionDetails } from '../../domain/records';
import type { WorkerTotals } from '../../services/database/totals';
import { Button } from '../common/Button';
import { SegmentedControl } from '../common/SegmentedControl';
import { Text } from '../common/Text';
import { useFormatters } from '../common/useFormatters';
import { useSessionLabels } from '../common/useSessionLabels';
import { EntryList } from './EntryList';
import { WorkerTotalsList } from './WorkerTotalsList';

const TABS = ['entries', 'workers'] as const;

export function EntryTabs({ session }: { session: SessionDetails }): ReactNode {
  const { t } = useTranslation('entries');
  const { getTitle } = useSessionLabels();
  const { formatDay } = useFormatters();
  const [tab, setTab] = useState<(typeof TABS)[number]>('entries');
  const [worker, setWorker] = useState<WorkerTotals | null>(null);

  return (
    <>
      <SegmentedControl
        options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={(value) => {
          setTab(value);
          setWorker(null);
        }}
      />
      <Text size="secondary" color="textMuted" numberOfLines={1} className="text-center">
        {formatDay(session.date)} · {getTitle(session)}
      </Text>
      {worker && (
        <Button
          label={t('allWorkers')}
          icon="chevron-back"
          variant="muted"
          size="small"
          className="self-start"
          onPress={() => setWorker(null)}
        />
      )}
      {tab === 'workers' && !worker ? (
        <WorkerTotalsList session={session} onSelect={setWorker} />
      ) : (
        <EntryList
          filter={{ sessionId: session.id, workerId: worker?.workerId }}
          unit={session.unit}
        />
      )}
    </>
  );
}
