import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { CaptureMode } from '../../domain/records';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { useCaptureEvents, useCaptureState } from './useCapture';

export const MODE_ICONS: Record<CaptureMode, IconName> = {
  quantity: 'keypad-outline',
  fixed: 'flash-outline',
  weigh: 'scale-outline',
};

interface ToolProps {
  icon: IconName;
  label: string;
  /** The accessible name, which has room for more words than `label`. */
  title: string;
  onPress: () => void;
}

function Tool({ icon, label, title, onPress }: ToolProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={title}
      onPress={() => onPress()}
      className="h-14 flex-1 items-center justify-center gap-0.5 rounded-tile active:bg-surfaceMuted"
    >
      <Icon name={icon} size={24} color="success" />
      <Text size="caption" weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Pressable>
  );
}

interface ToolBarProps {
  onChangeMode: () => void;
  onChangeWork: () => void;
  /** Absent when the supervisor may not add workers. */
  onAddWorker?: () => void;
}

export function ToolBar({ onChangeMode, onChangeWork, onAddWorker }: ToolBarProps): ReactNode {
  const { t } = useTranslation('capture');
  const { mode } = useCaptureState('settings');
  const { teamStarted, workerCheckStarted } = useCaptureEvents();

  return (
    <View className="flex-row">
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
