import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { EntryDetails } from '../../domain/records';
import { useVoidEntriesMutation } from '../../store/api/entries';
import { useListGroupEntryIdsQuery } from '../../store/api/entry-selection';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';
import { showToast } from '../common/toast';
import { useSave } from '../common/useSave';

const COMMON_REASONS = ['duplicate', 'mistake', 'quality'] as const;
const MAXIMUM_REASON_LENGTH = 200;

interface VoidEntryButtonProps {
  entry: EntryDetails;
  onVoid: () => void;
}

export function VoidEntryButton({ entry, onVoid }: VoidEntryButtonProps): ReactNode {
  const { t } = useTranslation('entries');
  const save = useSave();
  const [voidEntries] = useVoidEntriesMutation();
  const { data: groupEntryIds = [] } = useListGroupEntryIdsQuery(entry.groupId ?? skipToken);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [reason, setReason] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isReasonMissing = reason.trim() === '';
  const isShared = groupEntryIds.length > 1;

  const submitVoid = (ids: string[]) =>
    save(async () => {
      setIsSubmitted(true);
      if (isReasonMissing) return;
      setIsSheetVisible(false);
      await voidEntries({ ids, reason }).unwrap();
      showToast({ tone: 'success', title: t('void.done', { count: ids.length }) });
      onVoid();
    });

  return (
    <>
      <Button
        label={t('void.action')}
        icon="ban"
        variant="dangerMuted"
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('void.title')}
        message={t('void.message')}
        onClose={() => setIsSheetVisible(false)}
      >
        <View className="flex-row flex-wrap gap-2">
          {COMMON_REASONS.map((name) => t(`void.reasons.${name}`)).map((text) => (
            <Button
              key={text}
              label={text}
              size="small"
              variant={text === reason ? 'secondary' : 'muted'}
              onPress={() => setReason(text)}
            />
          ))}
        </View>
        <TextField
          label={t('void.reason')}
          value={reason}
          onChangeText={setReason}
          maxLength={MAXIMUM_REASON_LENGTH}
          error={isSubmitted && isReasonMissing ? t('void.reasonRequired') : undefined}
        />
        {isShared && (
          <Button
            label={t('void.confirmGroup', { count: groupEntryIds.length })}
            variant="danger"
            onPress={() => submitVoid(groupEntryIds)}
          />
        )}
        <Button
          label={t('void.confirm')}
          variant={isShared ? 'dangerMuted' : 'danger'}
          onPress={() => submitVoid([entry.id])}
        />
      </Sheet>
    </>
  );
}
