import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { MasterData } from '../../services/database/master-data';
import type { SessionWithTotals } from '../../services/database/sessions';
import { useCreateSessionMutation } from '../../store/api/sessions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updateSettings } from '../../store/settings-thunks';
import { Button } from '../common/Button';
import { useSave } from '../common/useSave';
import { useServices } from '../common/useServices';
import { HomeLayout } from './HomeLayout';
import { NewSessionBanner } from './NewSessionBanner';
import { getInitialValues, hasChoices, toSessionChoices } from './session-form';
import { SessionFields } from './SessionFields';

interface NewSessionFormProps {
  masterData: MasterData;
  openSessions: SessionWithTotals[];
}

/** Choices that match an open session resume it, so that its total stays in one piece. */
export function NewSessionForm({ masterData, openSessions }: NewSessionFormProps): ReactNode {
  const { t } = useTranslation('sessions');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const save = useSave();
  const [createSession] = useCreateSessionMutation();
  const lastChoices = useAppSelector((state) => state.settings.lastChoices);
  const form = useForm({ defaultValues: getInitialValues(masterData, lastChoices) });

  const startSession = form.handleSubmit((values) =>
    save(async () => {
      const choices = toSessionChoices(values, system.getTime());
      const openSession = openSessions.find((session) => hasChoices(session, choices));
      const session = openSession ?? (await createSession(choices).unwrap());
      void dispatch(updateSettings({ lastChoices: choices }));
      form.setValue('date', null);
      navigation.navigate('Capture', { sessionId: session.id });
    }),
  );

  return (
    <HomeLayout
      openSessions={openSessions}
      banner={<NewSessionBanner />}
      action={
        <Button label={t('start')} isLoading={form.formState.isSubmitting} onPress={startSession} />
      }
    >
      <SessionFields control={form.control} masterData={masterData} />
    </HomeLayout>
  );
}
