import type { ReactNode } from 'react';

import { Text } from './Text';

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" size="title" weight="semibold" className="shrink py-1">
      {title}
    </Text>
  );
}
