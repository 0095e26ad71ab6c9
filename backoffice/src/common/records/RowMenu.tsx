import { ActionIcon, Menu } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoArchiveOutline, IoEllipsisHorizontal, IoRefreshOutline } from 'react-icons/io5';

export function RowMenu({ name, children }: { name: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation('records');
  return (
    <Menu position="bottom-end">
      <Menu.Target>
        <ActionIcon size={32} display="flex" aria-label={t('list.actionsFor', { name })}>
          <IoEllipsisHorizontal size={18} aria-hidden />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown miw={180}>{children}</Menu.Dropdown>
    </Menu>
  );
}

interface ActivationMenuItemProps {
  active: boolean;
  onClick: () => void;
}

export function ActivationMenuItem({ active, onClick }: ActivationMenuItemProps): ReactNode {
  const { t } = useTranslation('records');
  const Icon = active ? IoArchiveOutline : IoRefreshOutline;
  return (
    <Menu.Item leftSection={<Icon size={16} aria-hidden />} onClick={onClick}>
      {t(active ? 'deactivate' : 'reactivate')}
    </Menu.Item>
  );
}
