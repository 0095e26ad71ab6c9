import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SessionDetails } from '../../domain/records';
import type { MasterData } from '../../services/database/master-data';
import { useMoveEntriesMutation } from '../../store/api/entries';
import { useGetMasterDataQuery } from '../../store/api/master-data';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { QueryContent } from '../common/QueryContent';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { showToast } from '../common/toast';
import { useSave } from '../common/useSave';
import { useServices } from '../common/useServices';
import { useSessionLabels } from '../common/useSessionLabels';
import {
  getInitialValues,
  hasChoices,
  toSessionChoices,
  type SessionFormValues,
} from '../session-setup/session-form';
import { SessionFields } from '../session-setup/SessionFields';

interface MoveProps {
  session: SessionDetails;
  entryIds: string[];
  onClose: () => void;
}

export function MoveTargetSheet(props: MoveProps & { isVisible: boolean }): ReactNode {
  const { t } = useTranslation('entries');
  const query = useGetMasterDataQuery();
  return (
    <Sheet isVisible={props.isVisible} title={t('move.destination')} onClose={props.onClose}>
      <QueryContent query={query}>
        {(masterData) => <MoveTargetForm {...props} masterData={masterData} />}
      </QueryContent>
    </Sheet>
  );
}

function MoveTargetForm({
  session,
  entryIds,
  masterData,
  onClose,
}: MoveProps & { masterData: MasterData }): ReactNode {
  const { t } = useTranslation('entries');
  const navigation = useNavigation();
  const { system } = useServices();
  const { getTitle } = useSessionLabels();
  const save = useSave();
  const [moveEntries] = useMoveEntriesMutation();
  const tasks = masterData.tasks.filter((task) => task.unitId === session.unit.id);
  const targetOptions = { ...masterData, tasks };
  const form = useForm<SessionFormValues>({
    defaultValues: { ...getInitialValues(targetOptions, session), date: session.date },
  });
  const count = entryIds.length;

  const submitMove = form.handleSubmit((values) =>
    save(async () => {
      const { contractorFilter, allCrews, ...target } = toSessionChoices(values, system.getTime());
      if (hasChoices(session, target)) return form.setError('root', { type: 'unchanged' });
      const move = moveEntries({ sessionId: session.id, ids: entryIds, target });
      const targetSession = await move.unwrap().finally(onClose);
      const message = getTitle(targetSession);
      showToast({ tone: 'success', title: t('move.done', { count }), message });
      navigation.goBack();
    }),
  );

  return (
    <>
      <SessionFields control={form.control} masterData={targetOptions} hasCrew={false} />
      {form.formState.errors.root ? (
        <Notice tone="warning" title={t('move.unchanged')} />
      ) : (
        <Text size="secondary" color="textMuted" className="px-1">
          {t('move.repriced')}
        </Text>
      )}
      <Button
        label={t('move.confirm', { count })}
        isLoading={form.formState.isSubmitting}
        onPress={submitMove}
      />
    </>
  );
}
