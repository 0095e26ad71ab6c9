import type { ReactNode } from 'react';

import { fetchClient, type Schemas } from '../api/client';
import { saveRecord } from '../common/records/record-api';
import { useRepricingDialog } from './RepricingDialog';
import type { Rate } from './useRateText';

type SaveRate = (values: object, rate: Rate | undefined) => Promise<Rate | undefined>;

function requestPreview(values: object, rate: Rate | undefined) {
  if (!rate)
    return fetchClient.POST('/admin/rates/preview', { body: values as Schemas['RateCreate'] });
  return fetchClient.POST('/admin/rates/{id}/preview', {
    params: { path: { id: rate.id } },
    body: { ...values, updatedAt: rate.updatedAt },
  });
}

/** Returns the dialog to render, and a function that saves a rate after previewing its effect. */
export function useRateSave(): [ReactNode, SaveRate] {
  const [dialog, confirm] = useRepricingDialog();
  const save: SaveRate = async (values, rate) => {
    const isConfirmed = await confirm(requestPreview(values, rate));
    return isConfirmed ? saveRecord('/admin/rates', rate, values) : undefined;
  };
  return [dialog, save];
}
