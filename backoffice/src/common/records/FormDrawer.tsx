import { Drawer } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createEscapeHandler } from './escape-key';
import classes from './RecordForm.module.css';
import { useFocusRestoration } from './useFocusRestoration';

interface FormDrawerProps {
  title: string;
  /** Must navigate, so that a form with unsaved changes can block it. */
  onClose: () => void;
  children: ReactNode;
}

export function FormDrawer({ title, onClose, children }: FormDrawerProps): ReactNode {
  const { t } = useTranslation();
  useFocusRestoration();
  return (
    <Drawer
      opened
      title={title}
      onClose={onClose}
      closeOnEscape={false}
      onKeyDown={createEscapeHandler(onClose)}
      size={480}
      classNames={{ content: classes.drawer, body: classes.drawerBody }}
      closeButtonProps={{ 'aria-label': t('actions.close') }}
    >
      {children}
    </Drawer>
  );
}
