import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionDetails } from '../../domain/records';
import { useAppSelector } from '../../store/hooks';
import { useFormatters } from '../common/useFormatters';
import { useIsCompact } from '../common/useIsCompact';
import { CameraCard } from './CameraCard';
import { Column } from './Column';
import { IdentificationButtons } from './IdentificationButtons';
import { NfcHint } from './NfcHint';
import { Prompt } from './Prompt';
import { RefusalCard } from './RefusalCard';
import { SavedCard } from './SavedCard';
import { Tool } from './Tool';
import { ToolBar } from './ToolBar';
import { useCaptureEvents, useCaptureState } from './useCapture';
import type { Identification } from './useIdentification';
import { WeighModeCard } from './WeighModeCard';

interface WaitingPanelProps {
  session: SessionDetails;
  identification: Identification;
  onChangeMode: () => void;
  onChangeWork: () => void;
}

/** Stays mounted through an automatic delivery, so that the camera keeps running. */
export function WaitingPanel({ session, identification, ...tools }: WaitingPanelProps): ReactNode {
  const { t } = useTranslation('capture');
  const { formatQuantityWithUnit } = useFormatters();
  const { newWorkerStarted } = useCaptureEvents();
  const { mode, fixedQuantity } = useCaptureState('settings');
  const refusal = useCaptureState('refusal');
  const lastSaved = useCaptureState('lastSaved');
  const canAddWorker = useAppSelector((state) => state.auth.supervisor?.canLinkTags);
  const isCompact = useIsCompact();
  const isCameraShown = identification.cameraStatus !== 'closed';

  const fixedHint = t('prompt.fixedHint', {
    quantity: formatQuantityWithUnit(fixedQuantity, session.unit),
  });
  const addWorkerButton = canAddWorker && refusal?.reason === 'unknownTag' && (
    <Tool
      icon="person-add-outline"
      label={t('tools.add')}
      title={t('newWorker.withTag')}
      className="w-16 bg-surface"
      onPress={() => newWorkerStarted(refusal.tag)}
    />
  );

  return (
    <Column>
      {mode === 'weigh' && <WeighModeCard session={session} isAboveCamera={isCameraShown} />}
      {isCameraShown && <CameraCard identification={identification} />}
      {!isCameraShown && mode !== 'weigh' && (
        <Prompt
          wristband={identification.wristband}
          purpose={mode === 'fixed' ? fixedHint : undefined}
        />
      )}
      {!isCameraShown && mode === 'weigh' && <NfcHint wristband={identification.wristband} />}
      {refusal && <RefusalCard refusal={refusal} action={addWorkerButton || undefined} />}
      {!refusal && lastSaved && <SavedCard session={session} saved={lastSaved} />}
      {!(isCompact && isCameraShown) && (
        <ToolBar {...tools} onAddWorker={canAddWorker ? () => newWorkerStarted(null) : undefined} />
      )}
      <IdentificationButtons identification={identification} />
    </Column>
  );
}
