import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocalDate } from '../../domain/dates';
import type { SessionDetails } from '../../domain/records';
import { useReplaceSessionMutation } from '../../store/api/capture';
import { useAppSelector } from '../../store/hooks';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { useSave } from '../common/useSave';
import { useFormatters } from '../common/useFormatters';
import { useServices } from '../common/useServices';
import { useResumeMessage } from './useResumeMessage';

interface ResumeSession {
  resumeSession(session: SessionDetails): void;
  /** The question asked about a session that is not dated today. The caller renders it. */
  resumeDialog: ReactNode;
}

export function useResumeSession(): ResumeSession {
  const { t } = useTranslation('sessions');
  const navigation = useNavigation();
  const { system } = useServices();
  const { formatDate } = useFormatters();
  const save = useSave();
  const isExpired = useAppSelector((state) => state.auth.validity === 'expired');
  const [replaceSession] = useReplaceSessionMutation();
  const [pastSession, setPastSession] = useState<SessionDetails | null>(null);
  const message = useResumeMessage(pastSession?.date);

  const openCapture = (sessionId: string) => {
    setPastSession(null);
    navigation.navigate('Capture', { sessionId });
  };

  const resumeSession = (session: SessionDetails) => {
    if (isExpired) navigation.navigate('SessionEntries', { sessionId: session.id });
    else if (session.date === getLocalDate(system.getTime())) openCapture(session.id);
    else setPastSession(session);
  };

  const startToday = (session: SessionDetails) =>
    save(async () => {
      setPastSession(null);
      const change = { date: getLocalDate(system.getTime()) };
      openCapture((await replaceSession({ session, change }).unwrap()).id);
    });

  const resumeDialog = pastSession && (
    <ConfirmDialog
      isVisible
      icon="calendar-outline"
      title={t('resume.title')}
      message={message}
      confirmLabel={t('resume.startToday')}
      onConfirm={() => startToday(pastSession)}
      alternative={{
        label: t('resume.continue', { date: formatDate(pastSession.date) }),
        onPress: () => openCapture(pastSession.id),
      }}
      onCancel={() => setPastSession(null)}
    />
  );

  return { resumeSession, resumeDialog };
}
