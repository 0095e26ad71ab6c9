import { Menu } from '@mantine/core';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { Link, type To } from 'react-router';

interface MenuLinkProps {
  to: To;
  icon: IconType;
  children: string;
}

export function MenuLink({ to, icon: Icon, children }: MenuLinkProps): ReactNode {
  return (
    <Menu.Item component={Link} to={to} leftSection={<Icon size={16} aria-hidden />}>
      {children}
    </Menu.Item>
  );
}
