import type { ReactNode } from 'react';

import { Card } from '../common/Card';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';

interface AttentionCardProps {
  title: string;
  message: string;
  onPress: () => void;
}

export function AttentionCard({ title, message, onPress }: AttentionCardProps): ReactNode {
  return (
    <Card className="px-4 py-2" onPress={onPress}>
      <ListRow
        hasDivider={false}
        leading={<IconCircle icon="alert" tone="danger" />}
        title={title}
        subtitle={message}
        hasChevron
      />
    </Card>
  );
}
