import type { ReactNode } from 'react';

import type { SessionDetails } from '../../domain/records';
import { selectManualDelivery } from '../../store/capture/selectors';
import { useAppSelector } from '../../store/hooks';
import { WorkerSearchModal } from '../common/WorkerSearchModal';
import { ChangeWorkSheet } from './ChangeWorkSheet';
import { LeaveDialog } from './LeaveDialog';
import { ModeSheet } from './ModeSheet';
import { NewWorkerSheet } from './NewWorkerSheet';
import { QuestionDialog } from './QuestionDialog';
import { useCaptureEvents, useCaptureState } from './useCapture';
import type { Identification } from './useIdentification';

export type ToolSheet = 'mode' | 'changeWork';

interface CaptureOverlaysProps {
  session: SessionDetails;
  identification: Identification;
  toolSheet: ToolSheet | null;
  onCloseToolSheet: () => void;
}

/**
 * Wristbands are read while a sheet is open. A question then hides the sheet, as iOS shows one
 * modal at a time, and a manual delivery hides the sheets that would change its mode or its session.
 */
export function CaptureOverlays(props: CaptureOverlaysProps): ReactNode {
  const { session, identification, toolSheet, onCloseToolSheet } = props;
  const { workerIdentified } = useCaptureEvents();
  const question = useCaptureState('question');
  const newWorker = useCaptureState('newWorker');
  const isIdle = useAppSelector(selectManualDelivery) === null && !question;
  const closeSearch = () => identification.setIsSearchOpen(false);

  return (
    <>
      {question && <QuestionDialog session={session} question={question} />}
      <LeaveDialog />
      <WorkerSearchModal
        isVisible={identification.isSearchOpen && !question}
        crew={session.allCrews ? undefined : session.contractorFilter}
        onSelect={(worker) => {
          closeSearch();
          workerIdentified({ ...worker, tag: null });
        }}
        onClose={closeSearch}
      />
      {toolSheet === 'mode' && (
        <ModeSheet unit={session.unit} isVisible={isIdle} onClose={onCloseToolSheet} />
      )}
      {toolSheet === 'changeWork' && (
        <ChangeWorkSheet session={session} isVisible={isIdle} onClose={onCloseToolSheet} />
      )}
      {newWorker && (
        <NewWorkerSheet
          session={session}
          tag={newWorker.tag}
          wristband={identification.wristband}
          isVisible={!question}
        />
      )}
    </>
  );
}
