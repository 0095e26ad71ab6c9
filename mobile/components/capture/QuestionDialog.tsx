import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinNames } from '../../domain/capture/rules';
import type { Question } from '../../domain/capture/types';
import type { SessionDetails } from '../../domain/records';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Notice } from '../common/Notice';
import { useFormatters } from '../common/useFormatters';
import { useCaptureEvents, useCaptureState } from './useCapture';
import { useRefusalText } from './useRefusalText';

interface QuestionDialogProps {
  session: SessionDetails;
  question: Question;
}

function useQuestionText({ session, question }: QuestionDialogProps) {
  const { t } = useTranslation(['capture', 'common']);
  const { formatQuantityWithUnit } = useFormatters();

  switch (question.kind) {
    case 'otherContractor':
      return {
        title: t('question.otherContractor.title'),
        message: t('question.otherContractor.message', {
          workerName: question.worker.fullName,
          workerCrew: question.worker.contractorName ?? t('common:ownWorkers'),
          sessionCrew: session.contractorName ?? t('common:ownWorkers'),
        }),
      };
    case 'duplicate':
      return {
        title: t('question.duplicate.title'),
        message: t('question.duplicate.message', {
          workerName: question.workerName,
          elapsedSeconds: question.elapsedSeconds,
        }),
      };
    case 'implausible':
      return {
        title: t('question.implausible.title', {
          quantity: formatQuantityWithUnit(question.quantity, session.unit),
        }),
        message: t('question.implausible.message', { task: session.task.name }),
      };
  }
}

/** The dialog covers the screen, so it repeats who was queued or refused while it was open. */
export function QuestionDialog(props: QuestionDialogProps): ReactNode {
  const { t } = useTranslation('capture');
  const { questionAccepted, questionDeclined } = useCaptureEvents();
  const getRefusalText = useRefusalText();
  const queue = useCaptureState('queue');
  const refusal = useCaptureState('refusal');

  return (
    <ConfirmDialog
      isVisible
      {...useQuestionText(props)}
      confirmLabel={t(`question.${props.question.kind}.confirm`)}
      onConfirm={questionAccepted}
      onCancel={questionDeclined}
    >
      {queue.length > 0 && (
        <Notice
          tone="warning"
          icon="people"
          title={t('queue.title', { count: queue.length })}
          message={joinNames(queue)}
        />
      )}
      {refusal && <Notice tone="danger" {...getRefusalText(refusal)} />}
    </ConfirmDialog>
  );
}
