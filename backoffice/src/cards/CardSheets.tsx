import { Group, Text } from '@mantine/core';
import { QRCodeSVG } from 'qrcode.react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../api/client';
import logoUrl from '../common/logo.svg';
import { useAccount } from '../common/useAccount';
import classes from './Cards.module.css';

export type Paper = 'a4' | 'letter';
type Worker = Schemas['WorkerDetail'];

export const CARDS_PER_SHEET = 10;
// The QR standard requires this many blank modules around a symbol.
const QUIET_ZONE_MODULES = 4;
const LONG_NAME_LENGTH = 32;

function WorkerCard({ worker }: { worker: Worker }): ReactNode {
  const { t } = useTranslation('cards');
  const { company } = useAccount();
  const { fullName, contractorName } = worker;
  return (
    <article className={classes.card} aria-label={fullName}>
      <div className={classes.text}>
        <Group gap="1.5mm" wrap="nowrap">
          <img src={logoUrl} width={20} height={20} alt="" />
          <Text fz="7.5pt" fw={600} lh={1.15} lineClamp={2}>
            {company.name}
          </Text>
        </Group>
        <div>
          <Text
            fz={fullName.length > LONG_NAME_LENGTH ? '9.5pt' : '13pt'}
            fw={800}
            lh={1.15}
            lineClamp={4}
          >
            {fullName}
          </Text>
          <Text fz="7.5pt" c="dimmed" mt="0.5mm" truncate>
            {contractorName}
          </Text>
        </div>
        <div className={classes.code}>{worker.cardCode}</div>
      </div>
      <QRCodeSVG
        className={classes.symbol}
        value={worker.qrCode ?? ''}
        level="Q"
        marginSize={QUIET_ZONE_MODULES}
        title={t('symbol', { name: fullName })}
      />
    </article>
  );
}

export function CardSheets({ workers, paper }: { workers: Worker[]; paper: Paper }): ReactNode {
  const sheetCount = Math.ceil(workers.length / CARDS_PER_SHEET);
  return Array.from({ length: sheetCount }, (_, index) => (
    <div key={index} className={classes.sheet} data-paper={paper}>
      {workers.slice(index * CARDS_PER_SHEET, (index + 1) * CARDS_PER_SHEET).map((worker) => (
        <WorkerCard key={worker.id} worker={worker} />
      ))}
    </div>
  ));
}
