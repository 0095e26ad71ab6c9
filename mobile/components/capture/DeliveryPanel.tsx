import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinNames, parseDeliveryQuantity } from '../../domain/capture/rules';
import type { Delivery } from '../../domain/capture/types';
import { calculateAmount } from '../../domain/pricing';
import type { SessionDetails } from '../../domain/records';
import { useGetWorkerSummaryQuery } from '../../store/api/workers';
import { Avatar } from '../common/Avatar';
import { IconCircle } from '../common/IconCircle';
import { useFormatters } from '../common/useFormatters';
import { Column } from './Column';
import { DeliveryHeader } from './DeliveryHeader';
import { KeypadPanel } from './KeypadPanel';
import { ScalePanel } from './ScalePanel';

interface DeliveryProps {
  session: SessionDetails;
  delivery: Delivery;
}

/** Shows whose delivery this is, above the keypad or the scale. */
export function DeliveryPanel({ session, delivery }: DeliveryProps): ReactNode {
  const { t } = useTranslation(['capture', 'common']);
  const { formatMoney } = useFormatters();
  const worker = delivery.workers.length === 1 ? delivery.workers[0] : undefined;
  const { currentData: summary } = useGetWorkerSummaryQuery(
    worker ? { sessionId: session.id, workerId: worker.id } : skipToken,
  );
  const rate = summary?.rate;

  const parsed = parseDeliveryQuantity(delivery, session.unit);
  const amount =
    rate && 'quantity' in parsed
      ? formatMoney(calculateAmount(parsed.quantity, rate.pricePerUnit), rate.currency)
      : undefined;
  const rateText = rate
    ? t('delivery.pricePerUnit', {
        price: formatMoney(rate.pricePerUnit, rate.currency),
        unit: session.unit.name,
      })
    : summary && t('common:noRate');

  return (
    <Column>
      {worker ? (
        <DeliveryHeader
          image={<Avatar name={worker.fullName} size={52} />}
          title={worker.fullName}
          subtitle={[rateText, worker.contractorName ?? t('common:ownWorker')]
            .filter(Boolean)
            .join(' · ')}
        />
      ) : (
        <DeliveryHeader
          image={<IconCircle icon="people" tone="info" size={52} />}
          title={t('common:workerCount', { count: delivery.workers.length })}
          subtitle={joinNames(delivery.workers)}
        />
      )}
      {delivery.step === 'scale' ? (
        <ScalePanel session={session} delivery={delivery} amount={amount} />
      ) : (
        <KeypadPanel session={session} delivery={delivery} amount={amount} />
      )}
    </Column>
  );
}
