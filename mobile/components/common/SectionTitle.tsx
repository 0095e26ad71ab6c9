import type { ReactNode } from 'react';

import { Text } from './Text';

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" size="title" weight="semibold" className="px-1 pt-2">
      {title}
    </Text>
  );
}
