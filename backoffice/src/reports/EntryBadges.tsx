import { Badge, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../api/client';
import { isCounted } from '../corrections/selection';

export function EntryBadges({ entry }: { entry: Schemas['ReportEntry'] }): ReactNode {
  const { t } = useTranslation('reports');
  const isVoided = entry.status === 'voided';
  return (
    <Group gap={4}>
      {isVoided && <Badge color="danger">{t('entry.voided')}</Badge>}
      {entry.isExcluded && <Badge color="danger">{t('entry.excluded')}</Badge>}
      {isCounted(entry) && entry.payableAmount === null && (
        <Badge color="info">{t('entry.noRate')}</Badge>
      )}
      {entry.isEdited && <Badge color="warning">{t('entry.edited')}</Badge>}
      {entry.groupId && <Badge color="neutral">{t('entry.sharedBin')}</Badge>}
    </Group>
  );
}
