import type { ReactNode } from 'react';

import type { SessionDetails } from '../../domain/records';
import { Button } from '../common/Button';
import { StateView } from '../common/StateView';
import { useFormatters } from '../common/useFormatters';
import { useDateQuestion } from '../session-setup/useDateQuestion';
import { useChangeSession } from './useChangeSession';

interface DateChangedStateProps {
  session: SessionDetails;
  onContinue: () => void;
}

/** Asks which date to record under, so that a screen left open overnight pays the right day. */
export function DateChangedState({ session, onContinue }: DateChangedStateProps): ReactNode {
  const { today } = useFormatters();
  const changeSession = useChangeSession(session);
  const onStartToday = () => changeSession({ date: today });
  const question = useDateQuestion({ session, onContinue, onStartToday });
  if (!question) return null;
  return (
    <StateView
      icon="calendar-outline"
      tone="warning"
      title={question.title}
      message={question.message}
    >
      <Button {...question.recommendedAnswer} />
      <Button {...question.otherAnswer} variant="secondary" />
    </StateView>
  );
}
