import Big from 'big.js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { canWeigh } from '../../domain/capture/settings';
import { MAXIMUM_QUANTITY, parseQuantity, type QuantityError } from '../../domain/quantity';
import type { CaptureMode, Unit } from '../../domain/records';
import { Button } from '../common/Button';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { SelectionMark } from '../common/SelectionMark';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';
import { useFormatters } from '../common/useFormatters';
import { MODE_ICONS } from './ToolBar';
import { useCaptureEvents, useCaptureState } from './useCapture';

interface ModeSheetProps {
  unit: Unit;
  isVisible: boolean;
  onClose: () => void;
}

export function ModeSheet({ unit, isVisible, onClose }: ModeSheetProps): ReactNode {
  const { t } = useTranslation(['capture', 'common']);
  const { decimalSeparator } = useFormatters();
  const { settingsChanged } = useCaptureEvents();
  const settings = useCaptureState('settings');
  const [mode, setMode] = useState(settings.mode);
  const [quantityText, setQuantityText] = useState(
    settings.fixedQuantity.replace('.', decimalSeparator),
  );
  const [error, setError] = useState<QuantityError>();
  const modes: CaptureMode[] = canWeigh(unit)
    ? ['quantity', 'fixed', 'weigh']
    : ['quantity', 'fixed'];

  const chooseMode = (chosenMode: CaptureMode) => {
    setMode(chosenMode);
    if (chosenMode === 'fixed') return;
    settingsChanged({ mode: chosenMode });
    onClose();
  };
  const applyFixedMode = () => {
    const result = parseQuantity(quantityText, unit.decimals);
    if ('error' in result) return setError(result.error);
    settingsChanged({ mode: 'fixed', fixedQuantity: new Big(result.quantity).toFixed() });
    onClose();
  };

  return (
    <Sheet isVisible={isVisible} title={t('mode.title')} onClose={onClose}>
      <View>
        {modes.map((option, index) => (
          <ListRow
            key={option}
            title={t(`mode.${option}.title`)}
            subtitle={t(`mode.${option}.description`)}
            leading={
              <IconCircle
                icon={MODE_ICONS[option]}
                tone={option === mode ? 'success' : 'neutral'}
              />
            }
            trailing={<SelectionMark isSelected={option === mode} />}
            hasDivider={index < modes.length - 1}
            isChecked={option === mode}
            onPress={() => chooseMode(option)}
          />
        ))}
      </View>
      {mode === 'fixed' && (
        <>
          <TextField
            label={t('mode.fixedQuantity', { unit: unit.name })}
            value={quantityText}
            onChangeText={setQuantityText}
            inputMode={unit.decimals > 0 ? 'decimal' : 'numeric'}
            selectTextOnFocus
            error={error && t(`error.${error}`, { maximum: MAXIMUM_QUANTITY })}
          />
          <Button label={t('common:actions.done')} onPress={applyFixedMode} />
        </>
      )}
    </Sheet>
  );
}
