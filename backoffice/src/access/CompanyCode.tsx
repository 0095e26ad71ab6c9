import { ActionIcon, CopyButton, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmark, IoCopyOutline } from 'react-icons/io5';

import { useAccount } from '../common/useAccount';

export function CompanyCode(): ReactNode {
  const { t } = useTranslation('access');
  const { code } = useAccount().company;
  return (
    <Group bg="var(--color-surface-muted)" bdrs="md" px="md" py="xs" wrap="nowrap">
      <div style={{ flex: 1 }}>
        <Text size="xs" c="dimmed">
          {t('companyCode.label')}
        </Text>
        <Text fw={700} style={{ overflowWrap: 'anywhere' }}>
          {code}
        </Text>
      </div>
      <CopyButton value={code}>
        {({ copied, copy }) => (
          <ActionIcon
            size={36}
            aria-label={t(copied ? 'companyCode.copied' : 'companyCode.copy')}
            onClick={copy}
          >
            {copied ? (
              <IoCheckmark size={18} aria-hidden />
            ) : (
              <IoCopyOutline size={18} aria-hidden />
            )}
          </ActionIcon>
        )}
      </CopyButton>
    </Group>
  );
}
