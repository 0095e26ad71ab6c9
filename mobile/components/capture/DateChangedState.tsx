import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionDetails } from '../../domain/records';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { IconCircle } from '../common/IconCircle';
import { useFormatters } from '../common/useFormatters';
import { useResumeMessage } from '../session-setup/useResumeMessage';
import { useChangeSession } from './useChangeSession';

interface DateChangedStateProps {
  session: SessionDetails;
  onContinue: () => void;
}

/** Asks which date to record under, so that a screen left open overnight pays the right day. */
export function DateChangedState({ session, onContinue }: DateChangedStateProps): ReactNode {
  const { t } = useTranslation('sessions');
  const { today, formatDate } = useFormatters();
  const changeSession = useChangeSession(session);
  const message = useResumeMessage(session.date);
  const date = formatDate(session.date);
  return (
    <EmptyState
      image={<IconCircle icon="calendar-outline" tone="warning" size={80} />}
      title={t('resume.title')}
      message={message}
    >
      <Button label={t('resume.startToday')} onPress={() => changeSession({ date: today })} />
      <Button label={t('resume.continue', { date })} variant="secondary" onPress={onContinue} />
    </EmptyState>
  );
}
