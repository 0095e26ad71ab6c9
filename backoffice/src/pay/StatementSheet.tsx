import { Table, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../api/client';
import { useFormat } from '../common/useFormat';
import { listUsedParts, type PayFigures, type PayPeriod } from './pay-api';
import { PayDocument, type TotalRows } from './PayDocument';
import classes from './PayDocument.module.css';
import { PayLineTable } from './PayLineTable';

type Statement = Schemas['Statement'];

function NoteTable({ notes }: Pick<Statement, 'notes'>): ReactNode {
  const { t } = useTranslation('pay');
  const format = useFormat();
  return (
    <Table>
      <Table.Tbody>
        {notes.map((note, index) => (
          <Table.Tr key={index}>
            <Table.Td className={classes.date}>{format.day(note.workDate)}</Table.Td>
            <Table.Td>
              {t(`notes.${note.kind}`, {
                task: note.taskName,
                quantity: `${format.quantity(note.quantity ?? '0', 0)} ${note.unitName}`,
              })}
              <Text span inherit c="dimmed">
                {` · ${note.reason} · ${note.administratorName}`}
              </Text>
            </Table.Td>
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}

export function StatementSheet(props: { statement: Statement; period: PayPeriod }): ReactNode {
  const { statement, period } = props;
  const { t } = useTranslation(['pay', 'common']);
  const format = useFormat();
  const ownLines = statement.lines.filter(({ sourcePeriod }) => !sourcePeriod);
  const adjustments = statement.lines.filter(({ sourcePeriod }) => sourcePeriod);

  function listTotals(figures: PayFigures): TotalRows {
    const times = (['paidSeconds', 'restSeconds'] as const).filter((name) => figures[name] > 0);
    const amounts = [...listUsedParts([figures]), 'pay' as const];
    return [
      ...times.map((name): TotalRows[0] => [t(`statement.${name}`), format.hours(figures[name])]),
      ...amounts.map((name): TotalRows[0] => [
        t(`figures.${name}`),
        format.money(figures[name], figures.currency),
      ]),
    ];
  }

  return (
    <PayDocument
      title={t('statement.title')}
      period={period}
      payeeName={statement.workerName}
      payeeDetails={[statement.employeeCode, statement.nationalId, ...statement.contractorNames]}
      totals={statement.totals.map(listTotals)}
    >
      {ownLines.length > 0 && <PayLineTable lines={ownLines} />}
      {adjustments.length > 0 && (
        <>
          <Title order={3}>{t('figures.retroactiveAdjustment')}</Title>
          <PayLineTable lines={adjustments} />
        </>
      )}
      {statement.notes.length > 0 && (
        <>
          <Title order={3}>{t('notes.title')}</Title>
          <NoteTable notes={statement.notes} />
        </>
      )}
    </PayDocument>
  );
}
