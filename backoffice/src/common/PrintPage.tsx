import { Button, Pagination, Stack, type PaginationProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoPrintOutline } from 'react-icons/io5';

import { Banner } from './Banner';
import { PageHeader } from './PageHeader';
import classes from './PrintPage.module.css';

interface PrintPageProps {
  title: string;
  description?: ReactNode;
  backPath: string;
  canPrint: boolean;
  /** Controls beside the Print button. */
  options?: ReactNode;
  /** Shown above the sheets, on the screen only. */
  notices: ReactNode;
  children: ReactNode;
}

/** A page that fills the window, and of which only `children` are printed. */
export function PrintPage(props: PrintPageProps): ReactNode {
  const { canPrint, options, notices, children, ...header } = props;
  const { t } = useTranslation('cards');
  return (
    <main>
      <div className={classes.toolbar}>
        <PageHeader {...header}>
          {options}
          <Button
            variant="gradient"
            disabled={!canPrint}
            leftSection={<IoPrintOutline size={18} aria-hidden />}
            onClick={() => print()}
          >
            {t('print')}
          </Button>
        </PageHeader>
      </div>
      <Stack className={classes.notices} gap="xs">
        {notices}
      </Stack>
      {children}
    </main>
  );
}

/** Picks which batch of sheets to print, when there are several. */
export function BatchBanner({ children, ...pagination }: PaginationProps): ReactNode {
  if (pagination.total <= 1) return null;
  return (
    <Banner tone="info" action={<Pagination withControls={false} size="sm" {...pagination} />}>
      {children}
    </Banner>
  );
}
