import { Table, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../common/useFormat';
import type { PayLine } from './pay-api';
import classes from './PayDocument.module.css';
import { usePayText } from './usePayText';

interface PayLineTableProps {
  lines: PayLine[];
  showsPayee?: boolean;
}

interface Row {
  line: PayLine;
  hours?: PayLine;
}

function isSameDay(first: PayLine, second?: PayLine): boolean {
  return first.workDate === second?.workDate && first.workerId === second.workerId;
}

/** A day's hours, which come first among its lines, share the row of the line after them. */
function buildRows(lines: PayLine[]): Row[] {
  const sharesRow = (index: number): boolean => {
    const [line, next] = [lines[index], lines[index + 1]];
    return line?.kind === 'hours' && !line.sourcePeriod && isSameDay(line, next);
  };
  return lines.flatMap((line, index) => {
    if (sharesRow(index)) return [];
    if (sharesRow(index - 1)) return { line, hours: lines[index - 1] };
    return { line, hours: line.kind === 'hours' && !line.sourcePeriod ? line : undefined };
  });
}

export function PayLineTable({ lines, showsPayee }: PayLineTableProps): ReactNode {
  const { t } = useTranslation('pay');
  const format = useFormat();
  const { describeLine, formatAmount, formatDay, formatHours } = usePayText();
  const rows = buildRows(lines);
  const hasDates = lines.some(({ workDate }) => workDate);
  const hasHours = rows.some(({ hours }) => hours);

  function renderRow({ line, hours }: Row, index: number): ReactNode {
    const { title, detail, quantity, rate } = describeLine(line);
    const { workDate, sourcePeriod: source } = line;
    const dates = source && format.dateRange(source.dateFrom, source.dateTo);
    const caption = [detail, dates && t('adjustments.label', { dates })].filter(Boolean);
    const repeatsDate = !showsPayee && isSameDay(line, rows[index - 1]?.line);
    return (
      <Table.Tr key={index}>
        {showsPayee && <Table.Td fw={600}>{line.workerName ?? line.contractorName}</Table.Td>}
        {hasDates && (
          <Table.Td className={classes.date}>
            {!repeatsDate && (workDate ? formatDay(workDate) : t('wholePeriod'))}
          </Table.Td>
        )}
        {hasHours && <Table.Td>{hours && formatHours(hours.paidSeconds)}</Table.Td>}
        <Table.Td>
          {title}
          <Text span inherit c="dimmed">
            {caption.map((text) => ` · ${text}`).join('')}
          </Text>
        </Table.Td>
        <Table.Td className={classes.number}>{line !== hours && quantity}</Table.Td>
        <Table.Td className={classes.number}>{rate}</Table.Td>
        <Table.Td className={classes.number} fw={600}>
          {line.currency && formatAmount(line.amount, line.currency)}
        </Table.Td>
      </Table.Tr>
    );
  }

  return (
    <Table verticalSpacing="sm" className={classes.lines}>
      <Table.Thead>
        <Table.Tr>
          {showsPayee && <Table.Th>{t('columns.payee')}</Table.Th>}
          {hasDates && <Table.Th>{t('columns.date')}</Table.Th>}
          {hasHours && <Table.Th>{t('columns.hours')}</Table.Th>}
          <Table.Th>{t('columns.description')}</Table.Th>
          <Table.Th className={classes.number}>{t('columns.quantity')}</Table.Th>
          <Table.Th className={classes.number}>{t('columns.rate')}</Table.Th>
          <Table.Th className={classes.number}>{t('columns.amount')}</Table.Th>
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>{rows.map(renderRow)}</Table.Tbody>
    </Table>
  );
}
