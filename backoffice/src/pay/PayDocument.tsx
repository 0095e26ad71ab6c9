import { Box, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../common/useAccount';
import { useFormat } from '../common/useFormat';
import type { PayPeriod } from './pay-api';
import classes from './PayDocument.module.css';

/** Labels and values. The last is the total. */
export type TotalRows = [string, string][];

interface PayDocumentProps {
  title: string;
  period: PayPeriod;
  payeeName: string;
  payeeDetails: (string | null)[];
  /** One list for each currency. */
  totals: TotalRows[];
  children: ReactNode;
}

/** The printed sheet of a statement or a settlement. */
export function PayDocument(props: PayDocumentProps): ReactNode {
  const { title, period, payeeName, payeeDetails, totals, children } = props;
  const { t } = useTranslation('pay');
  const format = useFormat();
  const { company } = useAccount();
  return (
    <article className={classes.sheet} aria-label={payeeName}>
      <header className={classes.header}>
        <div>
          <Text inherit c="dimmed" fw={600}>
            {title}
          </Text>
          <Title order={2} fz="17pt" fw={800} lh={1.25}>
            {payeeName}
          </Title>
          {payeeDetails.filter(Boolean).join(' · ')}
        </div>
        <Box ta="right" flex="none" maw="45%">
          <Text fz="11pt" fw={700}>
            {company.name}
          </Text>
          <div>{`${format.date(period.dateFrom)} – ${format.date(period.dateTo)}`}</div>
          {!period.closedAt && (
            <Text inherit c="var(--color-warning)" fw={700}>
              {t('statement.draft')}
            </Text>
          )}
        </Box>
      </header>
      {children}
      <footer className={classes.footer}>
        <div className={classes.signature}>{t('statement.signature')}</div>
        <Stack>
          {totals.map((rows, index) => (
            <dl key={index} className={classes.totals}>
              {rows.map(([label, value]) => (
                <div key={label}>
                  <dt>{label}</dt>
                  <dd>{value}</dd>
                </div>
              ))}
            </dl>
          ))}
        </Stack>
      </footer>
    </article>
  );
}
