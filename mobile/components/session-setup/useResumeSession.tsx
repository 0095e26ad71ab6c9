import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocalDate } from '../../domain/dates';
import type { WorkSession } from '../../domain/records';
import { useCloseSessionMutation, useCreateSessionMutation } from '../../store/api/sessions';
import { useAppSelector } from '../../store/hooks';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { useSave } from '../common/useSave';
import { useFormatters } from '../common/useFormatters';
import { useServices } from '../common/useServices';

interface ResumeSession {
  resumeSession(session: WorkSession): void;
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
  const [createSession, creation] = useCreateSessionMutation();
  const [closeSession] = useCloseSessionMutation();
  const [pastSession, setPastSession] = useState<WorkSession | null>(null);

  const openCapture = (sessionId: string) => {
    setPastSession(null);
    navigation.navigate('Capture', { sessionId });
  };

  const resumeSession = (session: WorkSession) => {
    if (isExpired) navigation.navigate('SessionEntries', { sessionId: session.id });
    else if (session.date === getLocalDate(system.getTime())) openCapture(session.id);
    else setPastSession(session);
  };

  const replaceSession = (session: WorkSession) =>
    save(async () => {
      const date = getLocalDate(system.getTime());
      const newSession = await createSession({ ...session, date }).unwrap();
      openCapture(newSession.id);
      await closeSession(session.id).unwrap();
    });

  const resumeDialog = pastSession && (
    <ConfirmDialog
      isVisible
      icon="calendar-outline"
      title={t('resume.title')}
      message={t('resume.message', { date: formatDate(pastSession.date) })}
      confirmLabel={t('resume.startToday')}
      isLoading={creation.isLoading}
      onConfirm={() => replaceSession(pastSession)}
      alternative={{
        label: t('resume.continue', { date: formatDate(pastSession.date) }),
        onPress: () => openCapture(pastSession.id),
      }}
      onCancel={() => setPastSession(null)}
    />
  );

  return { resumeSession, resumeDialog };
}
