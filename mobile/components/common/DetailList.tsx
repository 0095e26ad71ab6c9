import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';

export interface Detail {
  label: string;
  value: string;
}

export function DetailList({ details }: { details: Detail[] }): ReactNode {
  return (
    <Card className="px-4">
      {details.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          className={clsx(
            'min-h-12 flex-row items-center justify-between gap-4 py-2',
            index > 0 && 'border-t border-border',
          )}
        >
          <Text color="textMuted" className="flex-1">
            {label}
          </Text>
          <Text weight="semibold" className="max-w-[60%] text-right">
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
}
