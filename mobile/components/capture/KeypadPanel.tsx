import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { canWeigh } from '../../domain/capture/settings';
import type { Delivery } from '../../domain/capture/types';
import type { SessionDetails } from '../../domain/records';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { useFormatters } from '../common/useFormatters';
import { useHeight } from '../common/useHeight';
import { useIsCompact } from '../common/useIsCompact';
import { DeliveryErrorBadge } from './DeliveryErrorBadge';
import { Figure } from './Figure';
import { Keypad } from './Keypad';
import { useCaptureEvents } from './useCapture';

const LARGE_FIGURE_MINIMUM_HEIGHT = 108;

interface KeypadPanelProps {
  session: SessionDetails;
  delivery: Delivery;
  /** The formatted amount that the typed quantity earns. */
  amount?: string;
}

export function KeypadPanel({ session: { unit }, delivery, amount }: KeypadPanelProps): ReactNode {
  const { t } = useTranslation(['capture', 'common']);
  const { decimalSeparator } = useFormatters();
  const { keyPressed, inputChosen, saveRequested } = useCaptureEvents();
  const [height, onLayout] = useHeight();
  const isCompact = useIsCompact();
  const isFigureLarge = height === null ? !isCompact : height >= LARGE_FIGURE_MINIMUM_HEIGHT;
  const { typedQuantity, error } = delivery;
  const buttonSize = isCompact ? 'medium' : 'large';

  return (
    <>
      <View onLayout={onLayout} className="flex-1 items-center justify-center">
        <Figure
          value={typedQuantity.replace('.', decimalSeparator) || '0'}
          unitName={unit.name}
          size={isFigureLarge ? 'quantity' : 'total'}
          color={typedQuantity ? 'text' : 'textDisabled'}
        />
        <View className="h-8 max-w-full justify-center">
          {error && <DeliveryErrorBadge error={error} />}
          {!error && amount && <Badge tone="success" label={amount} />}
        </View>
      </View>
      <Keypad hasDecimals={unit.decimals > 0} onKeyPress={keyPressed} />
      <View className="flex-row gap-2">
        <Button
          label={t('delivery.weigh')}
          icon="scale-outline"
          variant="muted"
          size={buttonSize}
          isDisabled={!canWeigh(unit)}
          onPress={() => inputChosen('scale')}
        />
        <Button
          label={t('common:actions.save')}
          size={buttonSize}
          className="flex-1"
          isDisabled={typedQuantity === ''}
          onPress={saveRequested}
        />
      </View>
    </>
  );
}
