import { Anchor, Badge, Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { api } from '../api/client';
import { Card } from '../common/Card';
import { RelativeTime } from '../common/RelativeTime';
import { IMPORT_PAGE_PATH } from './import-api';

const TONE_BY_STATUS = {
  processing: 'info',
  ready: 'warning',
  failed: 'danger',
  committed: 'success',
};

export function RecentImports(): ReactNode {
  const { t } = useTranslation('imports');
  const { data: imports } = api.useQuery('get', '/admin/imports/workers');
  if (!imports?.length) return null;
  return (
    <Card title={t('recent')}>
      <Stack gap="sm" pb={4}>
        {imports.map(({ id, fileName, status, createdAt }) => (
          <Group key={id} wrap="nowrap" fz="sm">
            <Anchor component={Link} to={`${IMPORT_PAGE_PATH}/${id}`} flex={1} truncate>
              {fileName}
            </Anchor>
            <Badge color={TONE_BY_STATUS[status]}>{t(`statuses.${status}`)}</Badge>
            <Text size="sm" c="dimmed" miw={150} ta="right">
              <RelativeTime timestamp={createdAt} />
            </Text>
          </Group>
        ))}
      </Stack>
    </Card>
  );
}
