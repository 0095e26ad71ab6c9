import { Button, type ButtonProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoAdd } from 'react-icons/io5';
import { Link, useLocation } from 'react-router';

export const NEW_RECORD_ID = 'new';

export function AddButton({ pagePath, ...props }: ButtonProps & { pagePath: string }): ReactNode {
  const { search } = useLocation();
  return (
    <Button
      component={Link}
      to={{ pathname: `${pagePath}/${NEW_RECORD_ID}`, search }}
      preventScrollReset
      variant="gradient"
      leftSection={<IoAdd size={20} aria-hidden />}
      {...props}
    />
  );
}
