import { ActionIcon, Box, Group, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoChevronBack } from 'react-icons/io5';
import { Link } from 'react-router';

import { PRODUCT_NAME } from './Brand';

interface PageHeaderProps {
  title: string;
  description?: ReactNode;
  backPath?: string;
  /** The page's actions, shown at the right. */
  children?: ReactNode;
}

export function PageHeader({ title, description, backPath, children }: PageHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Group component="header" mih={42} gap="sm" wrap="nowrap">
      <title>{`${title} · ${PRODUCT_NAME}`}</title>
      {backPath && (
        <ActionIcon
          component={Link}
          to={backPath}
          variant="default"
          size={40}
          aria-label={t('actions.back')}
        >
          <IoChevronBack size={20} aria-hidden />
        </ActionIcon>
      )}
      <Box flex={1} miw={0}>
        <Title order={1} lts="-0.01em" lineClamp={2}>
          {title}
        </Title>
        {description && (
          <Text component="div" size="sm" c="dimmed">
            {description}
          </Text>
        )}
      </Box>
      <Group gap="xs" wrap="nowrap">
        {children}
      </Group>
    </Group>
  );
}
