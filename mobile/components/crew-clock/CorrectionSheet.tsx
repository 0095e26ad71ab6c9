import moment from 'moment';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ClockEventGroup } from '../../domain/crew-clock';
import {
  useCorrectClockTimeMutation,
  useVoidClockEventsMutation,
} from '../../store/api/crew-clock';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { DateTimeField } from '../common/DateTimeField';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { showToast } from '../common/toast';
import { useFormatters } from '../common/useFormatters';
import { useSave, useSaveErrorText } from '../common/useSave';
import { useClockLabels } from './useClockLabels';

interface CorrectionSheetProps {
  group: ClockEventGroup;
  onClose: () => void;
}

/** Gives the events of `group` one new time, or voids them. */
export function CorrectionSheet({ group, onClose }: CorrectionSheetProps): ReactNode {
  const { t } = useTranslation(['crewClock', 'common']);
  const { today } = useFormatters();
  const save = useSave();
  const getSaveErrorText = useSaveErrorText();
  const [{ kind, occurredAt }] = group;
  const [time, setTime] = useState(new Date(occurredAt));
  const [isConfirmingVoid, setIsConfirmingVoid] = useState(false);
  const [correctTime, correction] = useCorrectClockTimeMutation();
  const [voidEvents, voiding] = useVoidClockEventsMutation();
  const ids = group.map(({ id }) => id);
  const name = useClockLabels().describeWorkers(group);

  async function saveTime(): Promise<void> {
    const { error } = await correctTime({ ids, time: time.getTime() });
    if (error) return;
    onClose();
    showToast({ tone: 'success', title: t('correction.saved') });
  }

  async function confirmVoid(): Promise<void> {
    await voidEvents(ids).unwrap().finally(onClose);
    showToast({ tone: 'success', title: t('correction.removed') });
  }

  /** Takes the date from one value and the time of day from the other. */
  function setDateAndTime(date: Date, timeOfDay: Date): void {
    const combined = new Date(date);
    combined.setHours(timeOfDay.getHours(), timeOfDay.getMinutes(), 0, 0);
    setTime(combined);
    correction.reset();
  }

  if (isConfirmingVoid) {
    return (
      <ConfirmDialog
        isVisible
        tone="danger"
        icon="trash-outline"
        title={`${t(`events.${kind}`)} · ${name}`}
        message={t(kind === 'clockIn' ? 'correction.removeShift' : 'correction.removeEvent')}
        confirmLabel={t('correction.confirmRemove')}
        isLoading={voiding.isLoading}
        onConfirm={() => save(confirmVoid)}
        onCancel={() => setIsConfirmingVoid(false)}
      />
    );
  }
  return (
    <Sheet isVisible title={t(`events.${kind}`)} message={name} onClose={onClose}>
      <View className="flex-row gap-2">
        <DateTimeField
          label={t('correction.date')}
          mode="date"
          value={time}
          maximumDate={moment(today).endOf('day').toDate()}
          className="flex-1"
          onChange={(date) => setDateAndTime(date, time)}
        />
        <DateTimeField
          label={t('correction.time')}
          mode="time"
          value={time}
          className="flex-1"
          onChange={(timeOfDay) => setDateAndTime(time, timeOfDay)}
        />
      </View>
      {correction.error && <Notice tone="danger" {...getSaveErrorText(correction.error)} />}
      <Button
        label={t('common:actions.save')}
        isLoading={correction.isLoading}
        onPress={saveTime}
      />
      <Button
        label={t('correction.remove')}
        variant="dangerMuted"
        onPress={() => setIsConfirmingVoid(true)}
      />
    </Sheet>
  );
}
