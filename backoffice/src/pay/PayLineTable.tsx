import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../common/useFormat';
import { describeLine } from './describe-line';
import type { PayLine } from './pay-api';
import classes from './PayDocument.module.css';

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

/** Uses plain elements, because a batch of statements has tens of thousands of cells. */
export function PayLineTable({ lines, showsPayee }: PayLineTableProps): ReactNode {
  const { t } = useTranslation('pay');
  const format = useFormat();
  const rows = buildRows(lines);
  const hasDates = lines.some(({ workDate }) => workDate);
  const hasHours = rows.some(({ hours }) => hours);

  function renderRow({ line, hours }: Row, index: number): ReactNode {
    const { title, detail, quantity, rate } = describeLine(line, t, format);
    const { workDate, sourcePeriod: source } = line;
    const dates = source && format.dateRange(source.dateFrom, source.dateTo);
    const caption = [detail, dates && t('adjustments.label', { dates })].filter(Boolean);
    const repeatsDate = !showsPayee && isSameDay(line, rows[index - 1]?.line);
    return (
      <tr key={index}>
        {showsPayee && <td className={classes.payee}>{line.workerName ?? line.contractorName}</td>}
        {hasDates && (
          <td className={classes.date}>
            {!repeatsDate && (workDate ? format.day(workDate) : t('wholePeriod'))}
          </td>
        )}
        {hasHours && <td>{hours && format.hours(hours.paidSeconds)}</td>}
        <td>
          {title}
          <span className={classes.caption}>{caption.map((text) => ` · ${text}`).join('')}</span>
        </td>
        <td className={classes.number}>{line !== hours && quantity}</td>
        <td className={classes.number}>{rate}</td>
        <td className={classes.amount}>
          {line.currency && format.money(line.amount, line.currency)}
        </td>
      </tr>
    );
  }

  return (
    <table className={classes.lines}>
      <thead>
        <tr>
          {showsPayee && <th>{t('columns.payee')}</th>}
          {hasDates && <th>{t('columns.date')}</th>}
          {hasHours && <th>{t('columns.hours')}</th>}
          <th>{t('columns.description')}</th>
          <th className={classes.number}>{t('columns.quantity')}</th>
          <th className={classes.number}>{t('columns.rate')}</th>
          <th className={classes.number}>{t('columns.amount')}</th>
        </tr>
      </thead>
      <tbody>{rows.map(renderRow)}</tbody>
    </table>
  );
}
