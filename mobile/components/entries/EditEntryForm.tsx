import Big from 'big.js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAXIMUM_QUANTITY, parseQuantity } from '../../domain/quantity';
import type { EntryDetails, SessionDetails, Worker } from '../../domain/records';
import { getEntryDecimals } from '../../services/database/entries';
import { useEditEntryMutation } from '../../store/api/entries';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';
import { showToast } from '../common/toast';
import { useFormatters } from '../common/useFormatters';
import { useSave } from '../common/useSave';
import { useSessionLabels } from '../common/useSessionLabels';
import { WorkerSearchModal } from '../common/WorkerSearchModal';
import { useRefusalMessage } from '../sync/useRefusalMessage';
import { EntryDetailList } from './EntryDetailList';
import { Quantity } from './Quantity';
import { useEditedPrice } from './useEditedPrice';
import { useLeaveGuard } from './useLeaveGuard';
import { VoidEntryButton } from './VoidEntryButton';

interface EditEntryFormProps {
  entry: EntryDetails;
  session: SessionDetails;
}

export function EditEntryForm({ entry, session }: EditEntryFormProps): ReactNode {
  const { t } = useTranslation('entries');
  const { decimalSeparator, formatCount } = useFormatters();
  const { getTitle } = useSessionLabels();
  const getRefusalMessage = useRefusalMessage();
  const save = useSave();
  const [editEntry, edit] = useEditEntryMutation();
  // Null until edited, so that an untouched field follows the stored entry.
  const [typedQuantity, setTypedQuantity] = useState<string | null>(null);
  const [newWorker, setNewWorker] = useState<Worker | null>(null);
  const [isSearchVisible, setIsSearchVisible] = useState(false);

  const storedQuantity = new Big(entry.quantity).toString().replace('.', decimalSeparator);
  const quantity = typedQuantity ?? storedQuantity;
  const decimals = getEntryDecimals(entry, session);
  const parsed = parseQuantity(quantity, decimals);
  const isQuantityValid = 'quantity' in parsed;
  const workerId = newWorker?.id ?? entry.workerId;
  const workerName = newWorker?.fullName ?? entry.workerName;
  const hasChanges = quantity !== storedQuantity || workerId !== entry.workerId;
  const isVoided = entry.status === 'voided';
  const price = useEditedPrice(entry, {
    quantity: isQuantityValid ? parsed.quantity : null,
    workerId,
  });
  const { leaveScreen, discardDialog } = useLeaveGuard(hasChanges);

  const saveChanges = () =>
    save(async () => {
      await editEntry({ id: entry.id, quantity: typedQuantity ?? undefined, workerId }).unwrap();
      showToast({ tone: 'success', title: t('edit.saved') });
      leaveScreen();
    });

  return (
    <Screen
      isScrollable
      className="gap-3"
      header={<ScreenHeader title={t('edit.title')} subtitle={getTitle(session)} />}
      footer={
        !isVoided && (
          <Button
            label={t('edit.save')}
            isDisabled={!hasChanges || !isQuantityValid}
            isLoading={edit.isLoading}
            onPress={saveChanges}
          />
        )
      }
    >
      {entry.syncState === 'error' && (
        <Notice
          tone="danger"
          title={t('edit.refused')}
          message={getRefusalMessage(entry.syncError)}
        />
      )}
      <ListRow
        hasDivider={false}
        leading={<Avatar name={workerName} size={56} />}
        title={workerName}
        trailing={
          isVoided ? (
            <Quantity quantity={entry.quantity} unit={session.unit} isVoided />
          ) : (
            <Button
              label={t('edit.changeWorker')}
              variant="muted"
              size="small"
              onPress={() => setIsSearchVisible(true)}
            />
          )
        }
      />
      {isVoided ? (
        <Notice tone="danger" icon="ban" title={t('voided')} message={entry.voidReason ?? ''} />
      ) : (
        <TextField
          label={t('edit.quantity')}
          value={quantity}
          onChangeText={setTypedQuantity}
          isProminent
          inputMode={decimals > 0 ? 'decimal' : 'numeric'}
          selectTextOnFocus
          error={
            isQuantityValid
              ? undefined
              : t('edit.invalidQuantity', { maximum: formatCount(MAXIMUM_QUANTITY) })
          }
          trailing={
            <Text weight="semibold" color="textMuted" className="pr-5">
              {session.unit.name}
            </Text>
          }
        />
      )}
      <EntryDetailList entry={entry} price={price} unit={session.unit} />
      {!isVoided && <VoidEntryButton entry={entry} onVoid={leaveScreen} />}
      <WorkerSearchModal
        isVisible={isSearchVisible}
        title={t('edit.changeWorkerTitle')}
        crew={session.allCrews ? undefined : session.contractorFilter}
        onSelect={(worker) => {
          setNewWorker(worker);
          setIsSearchVisible(false);
        }}
        onClose={() => setIsSearchVisible(false)}
      />
      {discardDialog}
    </Screen>
  );
}
