import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { SessionChoices, SessionDetails } from '../../domain/records';
import { useGetMasterDataQuery } from '../../store/api/master-data';
import { Icon } from '../common/Icon';
import { QueryContent } from '../common/QueryContent';
import { SectionTitle } from '../common/SectionTitle';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { useChangeSession } from './useChangeSession';

interface ChoicesProps {
  title: string;
  options: { id: string; name: string }[];
  currentId: string;
  onChoose: (id: string) => void;
}

function Choices({ title, options, currentId, onChoose }: ChoicesProps): ReactNode {
  return (
    <>
      <SectionTitle title={title} />
      <View className="flex-row flex-wrap gap-2">
        {options.map(({ id, name }) => {
          const isCurrent = id === currentId;
          return (
            <Pressable
              key={id}
              role="button"
              disabled={isCurrent}
              onPress={() => onChoose(id)}
              className={clsx(
                'min-h-14 max-w-full flex-row items-center gap-1 rounded-control px-4 active:opacity-60',
                isCurrent ? 'bg-successSurface' : 'bg-surfaceMuted',
              )}
            >
              {isCurrent && <Icon name="checkmark" size={18} color="success" />}
              <Text weight="medium" color={isCurrent ? 'success' : 'text'} className="shrink">
                {name}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </>
  );
}

interface ChangeWorkSheetProps {
  session: SessionDetails;
  isVisible: boolean;
  onClose: () => void;
}

export function ChangeWorkSheet({ session, ...sheet }: ChangeWorkSheetProps): ReactNode {
  const { t } = useTranslation('capture');
  const changeSession = useChangeSession(session);
  const masterDataQuery = useGetMasterDataQuery();

  const applyChange = (change: Partial<SessionChoices>) => {
    sheet.onClose();
    void changeSession(change);
  };

  return (
    <Sheet {...sheet} title={t('change.title')} message={t('change.message')}>
      <QueryContent query={masterDataQuery}>
        {({ fields, tasks }) => (
          <>
            <Choices
              title={t('change.tasks')}
              options={tasks}
              currentId={session.taskId}
              onChoose={(taskId) => applyChange({ taskId })}
            />
            <Choices
              title={t('change.fields')}
              options={fields}
              currentId={session.fieldId}
              onChoose={(fieldId) => applyChange({ fieldId })}
            />
          </>
        )}
      </QueryContent>
    </Sheet>
  );
}
