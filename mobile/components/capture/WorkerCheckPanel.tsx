import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionDetails, Worker } from '../../domain/records';
import { Button } from '../common/Button';
import { CameraCard } from './CameraCard';
import { Column } from './Column';
import { IdentificationButtons } from './IdentificationButtons';
import { Prompt } from './Prompt';
import { RefusalCard } from './RefusalCard';
import { useCaptureEvents, useCaptureState } from './useCapture';
import type { Identification } from './useIdentification';
import { WorkerDay } from './WorkerDay';

interface WorkerCheckPanelProps {
  session: SessionDetails;
  worker: Worker | null;
  identification: Identification;
}

export function WorkerCheckPanel({
  session,
  worker,
  identification,
}: WorkerCheckPanelProps): ReactNode {
  const { t } = useTranslation(['capture', 'common']);
  const { workerCheckStarted, workerCheckEnded } = useCaptureEvents();
  const refusal = useCaptureState('refusal');

  return (
    <Column>
      {worker ? (
        <>
          <WorkerDay key={worker.id} worker={worker} date={session.date} />
          <Button label={t('check.next')} variant="muted" onPress={workerCheckStarted} />
        </>
      ) : (
        <>
          {identification.cameraStatus === 'closed' ? (
            <Prompt wristband={identification.wristband} purpose={t('check.hint')} />
          ) : (
            <CameraCard identification={identification} />
          )}
          {refusal && <RefusalCard refusal={refusal} />}
          <IdentificationButtons identification={identification} />
        </>
      )}
      <Button
        label={t('check.done')}
        variant={worker ? 'primary' : 'muted'}
        onPress={workerCheckEnded}
      />
    </Column>
  );
}
