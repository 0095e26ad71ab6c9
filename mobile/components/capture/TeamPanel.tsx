import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { MINIMUM_TEAM_SIZE } from '../../domain/capture/rules';
import type { IdentifiedWorker } from '../../domain/capture/types';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { IconCircle } from '../common/IconCircle';
import { Text } from '../common/Text';
import { CameraCard } from './CameraCard';
import { Column } from './Column';
import { DeliveryHeader } from './DeliveryHeader';
import { IdentificationButtons } from './IdentificationButtons';
import { Prompt } from './Prompt';
import { useCaptureEvents, useCaptureState } from './useCapture';
import type { Identification } from './useIdentification';

function TeamMember({ worker }: { worker: IdentifiedWorker }): ReactNode {
  const { t } = useTranslation('capture');
  const { teamMemberRemoved } = useCaptureEvents();
  return (
    <Pressable
      role="button"
      aria-label={t('team.remove', { workerName: worker.fullName })}
      onPress={() => teamMemberRemoved(worker.id)}
      className="h-14 flex-row items-center gap-2 rounded-control bg-surfaceMuted pl-2 pr-4 active:opacity-60"
    >
      <Avatar name={worker.fullName} size={40} />
      <Text weight="semibold" numberOfLines={1} className="shrink grow">
        {worker.fullName}
      </Text>
      <Icon name="close" size={18} color="textMuted" />
    </Pressable>
  );
}

interface TeamPanelProps {
  team: IdentifiedWorker[];
  identification: Identification;
}

/** Collects the workers of a shared bin. Only their list scrolls, as a team has no size limit. */
export function TeamPanel({ team, identification }: TeamPanelProps): ReactNode {
  const { t } = useTranslation(['capture', 'common']);
  const { teamCompleted, lastTeamRestored } = useCaptureEvents();
  const hasLastTeam = useCaptureState('lastTeam').length > 0;
  const isCameraShown = identification.cameraStatus !== 'closed';
  const members = team.map((worker) => <TeamMember key={worker.id} worker={worker} />).reverse();

  return (
    <Column>
      <DeliveryHeader
        image={<IconCircle icon="people" tone="info" size={52} />}
        title={t('team.title')}
        subtitle={t('common:workerCount', { count: team.length })}
      />
      {isCameraShown && <CameraCard identification={identification} />}
      {!isCameraShown && team.length === 0 && (
        <Prompt wristband={identification.wristband} purpose={t('team.hint')} />
      )}
      {team.length > 0 && (
        <View className={isCameraShown ? 'h-14' : 'flex-1'}>
          <ScrollView horizontal={isCameraShown}>
            <View className={clsx('gap-2', isCameraShown && 'flex-row')}>{members}</View>
          </ScrollView>
        </View>
      )}
      <IdentificationButtons identification={identification} />
      {team.length === 0 && hasLastTeam ? (
        <Button label={t('team.useLast')} onPress={lastTeamRestored} />
      ) : (
        <Button
          label={t('team.continue')}
          isDisabled={team.length < MINIMUM_TEAM_SIZE}
          onPress={teamCompleted}
        />
      )}
    </Column>
  );
}
