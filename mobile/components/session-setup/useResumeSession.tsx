import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { getLocalDate } from '../../domain/dates';
import type { SessionDetails } from '../../domain/records';
import { useReplaceSessionMutation } from '../../store/api/capture';
import { useAppSelector } from '../../store/hooks';
import { useSave } from '../common/useSave';
import { useServices } from '../common/useServices';
import { DateQuestionDialog } from './DateQuestionDialog';

interface ResumeSession {
  resumeSession(session: SessionDetails): void;
  /** The question asked about a session that is not dated today. The caller renders it. */
  resumeDialog: ReactNode;
}

export function useResumeSession(): ResumeSession {
  const navigation = useNavigation();
  const { system } = useServices();
  const save = useSave();
  const isExpired = useAppSelector((state) => state.auth.validity === 'expired');
  const [replaceSession] = useReplaceSessionMutation();
  const [pastSession, setPastSession] = useState<SessionDetails | null>(null);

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
    <DateQuestionDialog
      session={pastSession}
      onContinue={() => openCapture(pastSession.id)}
      onStartToday={() => startToday(pastSession)}
      onCancel={() => setPastSession(null)}
    />
  );

  return { resumeSession, resumeDialog };
}
