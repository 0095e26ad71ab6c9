import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import type { Unit } from '../../domain/records';
import { Text } from '../common/Text';
import { useFormatters } from '../common/useFormatters';

interface QuantityProps {
  quantity: string;
  unit: Unit;
  isVoided?: boolean;
}

export function Quantity({ quantity, unit, isVoided = false }: QuantityProps): ReactNode {
  const { formatQuantity } = useFormatters();
  return (
    <Text
      size="title"
      weight="bold"
      color={isVoided ? 'textMuted' : 'text'}
      isTabular
      className={clsx(isVoided && 'line-through')}
    >
      {formatQuantity(quantity, unit.decimals)}{' '}
      <Text size="secondary" color="textMuted">
        {unit.name}
      </Text>
    </Text>
  );
}
