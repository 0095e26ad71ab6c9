import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCrewKinds, isOnClock, type ClockEventGroup } from '../../domain/crew-clock';
import type { CrewClock } from '../../services/database/clock-events';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { QueryContent } from '../common/QueryContent';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { SegmentedControl } from '../common/SegmentedControl';
import { StateView } from '../common/StateView';
import { CardScanner } from '../tags/CardScanner';
import { useWristbandReader } from '../tags/useWristbandReader';
import { ActionButtons } from './ActionButtons';
import { ActionList } from './ActionList';
import { CorrectionSheet } from './CorrectionSheet';
import { CrewList } from './CrewList';
import { CrewSummary } from './CrewSummary';
import { MemberSheet } from './MemberSheet';
import { useClockActions } from './useClockActions';
import { useCrewClock } from './useCrewClock';
import { WorkerSelectionSheet } from './WorkerSelectionSheet';

const TABS = ['crew', 'times'] as const;

type OpenSheet =
  | { name: 'selection' }
  | { name: 'member'; workerId: string }
  | { name: 'correction'; group: ClockEventGroup };

export function CrewClockScreen(): ReactNode {
  const { t } = useTranslation(['crewClock', 'capture']);
  const query = useCrewClock();
  const actions = useClockActions();
  const wristband = useWristbandReader((value) => actions.clockInByTag({ kind: 'nfc', value }));
  const [tab, setTab] = useState<(typeof TABS)[number]>('crew');
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  const crew = query.data?.crew ?? [];
  const crewKinds = isCameraOpen ? [] : getCrewKinds(crew);
  const onClockIds = crew.filter(isOnClock).map(({ workerId }) => workerId);
  const member =
    sheet?.name === 'member' && crew.find(({ workerId }) => workerId === sheet.workerId);
  const isListening = wristband.isAvailable && wristband.mode === 'continuous';
  const closeSheet = () => setSheet(null);
  const openCorrection = (group: ClockEventGroup) => setSheet({ name: 'correction', group });

  function renderClock({ events }: CrewClock): ReactNode {
    if (isCameraOpen) {
      return <CardScanner onScan={(value) => actions.clockInByTag({ kind: 'qr', value })} />;
    }
    if (crew.length === 0) {
      return (
        <StateView
          icon="stopwatch-outline"
          tone="success"
          title={t('empty.title')}
          message={t(wristband.isAvailable ? 'empty.message' : 'empty.messageWithoutNfc')}
        />
      );
    }
    return (
      <>
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        {tab === 'crew' ? (
          <CrewList crew={crew} onSelect={(workerId) => setSheet({ name: 'member', workerId })} />
        ) : (
          <ActionList events={events} onSelect={openCorrection} />
        )}
      </>
    );
  }

  const footer = (
    <>
      {crewKinds.length > 0 && (
        <ActionButtons
          kinds={crewKinds}
          isDisabled={actions.isSaving}
          onPress={(kind) => actions.recordAction(kind, onClockIds)}
        />
      )}
      <View className="flex-row gap-2">
        {wristband.isAvailable && wristband.mode === 'onDemand' && (
          <IconButton
            icon="radio-outline"
            label={t('capture:identify.readWristband')}
            variant="inverse"
            size="large"
            onPress={wristband.requestReading}
          />
        )}
        <Button
          label={t(isCameraOpen ? 'capture:identify.closeCamera' : 'capture:identify.scanCard')}
          icon={isCameraOpen ? 'close' : 'qr-code-outline'}
          variant="secondary"
          className="flex-1"
          onPress={() => setIsCameraOpen(!isCameraOpen)}
        />
        <Button
          label={t('fromList')}
          icon="people-outline"
          variant={onClockIds.length > 0 ? 'muted' : 'primary'}
          className="flex-1"
          onPress={() => setSheet({ name: 'selection' })}
        />
      </View>
    </>
  );

  return (
    <Screen
      className="gap-2"
      header={<ScreenHeader title={t('title')} subtitle={isListening ? t('tapHint') : undefined} />}
      footer={footer}
    >
      {crew.length > 0 && <CrewSummary crew={crew} />}
      <QueryContent query={query}>{renderClock}</QueryContent>
      {sheet?.name === 'selection' && (
        <WorkerSelectionSheet crew={crew} actions={actions} onClose={closeSheet} />
      )}
      {member && (
        <MemberSheet
          member={member}
          actions={actions}
          onCorrect={openCorrection}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'correction' && <CorrectionSheet group={sheet.group} onClose={closeSheet} />}
    </Screen>
  );
}
