import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CaptureMode } from '../../domain/records';
import type { IconName } from '../common/Icon';
import { useIsCrewClockEnabled } from '../crew-clock/useCrewClock';
import { Tool } from './Tool';
import { useCaptureEvents, useCaptureState } from './useCapture';

export const MODE_ICONS: Record<CaptureMode, IconName> = {
  quantity: 'keypad-outline',
  fixed: 'flash-outline',
  weigh: 'scale-outline',
};

interface ToolBarProps {
  onChangeMode: () => void;
  onChangeWork: () => void;
  /** Absent when the supervisor may not add workers. */
  onAddWorker?: () => void;
}

export function ToolBar({ onChangeMode, onChangeWork, onAddWorker }: ToolBarProps): ReactNode {
  const { t } = useTranslation(['capture', 'crewClock']);
  const navigation = useNavigation();
  const isCrewClockEnabled = useIsCrewClockEnabled();
  const { mode } = useCaptureState('settings');
  const { teamStarted, workerCheckStarted } = useCaptureEvents();

  return (
    // The negative margin keeps six tools 56 dp wide on a 360 dp screen.
    <View className="-mx-2 flex-row">
      <Tool
        icon={MODE_ICONS[mode]}
        label={t('tools.mode')}
        title={t('mode.title')}
        onPress={onChangeMode}
      />
      <Tool
        icon="swap-horizontal-outline"
        label={t('tools.change')}
        title={t('change.title')}
        onPress={onChangeWork}
      />
      <Tool
        icon="pie-chart-outline"
        label={t('tools.share')}
        title={t('team.title')}
        onPress={teamStarted}
      />
      <Tool
        icon="receipt-outline"
        label={t('tools.check')}
        title={t('check.title')}
        onPress={workerCheckStarted}
      />
      {isCrewClockEnabled && (
        <Tool
          icon="stopwatch-outline"
          label={t('crewClock:tool')}
          title={t('crewClock:title')}
          onPress={() => navigation.navigate('CrewClock')}
        />
      )}
      {onAddWorker && (
        <Tool
          icon="person-add-outline"
          label={t('tools.add')}
          title={t('newWorker.title')}
          onPress={onAddWorker}
        />
      )}
    </View>
  );
}
