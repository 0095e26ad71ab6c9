import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QUANTITY_DECIMALS } from '../../domain/decimals';
import { parseQuantity } from '../../domain/quantity';
import type { MassUnit } from '../../domain/records';
import type { Mass } from '../../domain/scale/mass';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';

interface TareSheetProps {
  unit: MassUnit;
  onSave: (tare: Mass) => void;
  onClose: () => void;
}

export function TareSheet({ unit, onSave, onClose }: TareSheetProps): ReactNode {
  const { t } = useTranslation(['scale', 'common']);
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = parseQuantity(text, QUANTITY_DECIMALS);

  function saveTare(): void {
    setIsSubmitted(true);
    if ('quantity' in result) onSave({ value: result.quantity, unit });
  }

  return (
    <Sheet isVisible title={t('tare.type')} onClose={onClose}>
      <TextField
        label={t('tare.label', { unit })}
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveTare}
        inputMode="decimal"
        autoFocus
        error={isSubmitted && 'error' in result ? t('tare.invalid') : undefined}
      />
      <Button label={t('common:actions.save')} onPress={saveTare} />
    </Sheet>
  );
}
