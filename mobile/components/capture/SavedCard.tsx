import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getRepeatQuantity } from '../../domain/capture/settings';
import type { SavedDelivery } from '../../domain/capture/types';
import type { SessionDetails } from '../../domain/records';
import { useGetReceiptQuery } from '../../store/api/capture';
import { undoEntries } from '../../store/capture/thunks';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { useFormatters } from '../common/useFormatters';
import { useIsCompact } from '../common/useIsCompact';
import { useSave } from '../common/useSave';
import { Tool } from './Tool';
import { useCaptureEvents, useCaptureState } from './useCapture';

interface SavedCardProps {
  session: SessionDetails;
  saved: SavedDelivery;
}

/** The last delivery as it is stored now, so a later edit or void shows here too. */
export function SavedCard({ session, saved }: SavedCardProps): ReactNode {
  const { t } = useTranslation(['capture', 'common']);
  const { formatQuantity, formatQuantityWithUnit } = useFormatters();
  const dispatch = useAppDispatch();
  const { repeatRequested, lastTeamRestored } = useCaptureEvents();
  const repeatQuantity = getRepeatQuantity(session.unit, useCaptureState('settings'));
  const save = useSave();
  const isCompact = useIsCompact();
  const { data: receipt } = useGetReceiptQuery(saved.entryIds);
  if (!receipt) return null;

  const { entryIds, workerNames, firstWorker, quantity, dayQuantity, isVoided, hasRate } = receipt;
  const isShared = entryIds.length > 1;
  const details = [
    isVoided && t('saved.undone'),
    !isVoided && !hasRate && t('common:noRate'),
    isShared
      ? t('common:workerCount', { count: entryIds.length })
      : t('saved.dayTotal', { quantity: formatQuantityWithUnit(dayQuantity, session.unit) }),
  ];
  const undoDelivery = () => save(() => dispatch(undoEntries(entryIds, t('saved.undone'))));

  return (
    <Card className="px-3 py-2">
      <View className="flex-row items-center gap-2">
        <Icon
          name={isVoided ? 'arrow-undo-circle' : 'checkmark-circle'}
          size={28}
          color={isVoided ? 'textMuted' : 'primary'}
        />
        <Text
          size={isCompact ? 'heading' : 'headline'}
          weight="bold"
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          className="flex-1"
        >
          {workerNames.join(', ')}
        </Text>
      </View>
      <View className="min-h-14 flex-row items-center gap-1">
        <View className="flex-1 pl-1">
          <Text
            size="title"
            weight="bold"
            color={isVoided ? 'textMuted' : 'success'}
            numberOfLines={1}
            className={isVoided ? 'line-through' : undefined}
          >
            {formatQuantityWithUnit(quantity, session.unit)}
          </Text>
          <Text size="secondary" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.15}>
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
        {!isVoided && (
          <Tool
            icon="arrow-undo-outline"
            label={t('saved.undo')}
            className="min-w-16 px-1"
            onPress={undoDelivery}
          />
        )}
        {isShared && (
          <Tool
            icon="people-outline"
            label={t('saved.sameTeam')}
            className="bg-surfaceMuted px-2"
            onPress={lastTeamRestored}
          />
        )}
        {!isShared && !isVoided && repeatQuantity && (
          <Button
            label={`+${formatQuantity(repeatQuantity, 0)}`}
            variant="muted"
            className="min-w-16"
            onPress={() => repeatRequested({ worker: firstWorker, quantity: repeatQuantity })}
          />
        )}
      </View>
    </Card>
  );
}
