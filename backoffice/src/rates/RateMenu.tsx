import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCalendarOutline, IoCreateOutline } from 'react-icons/io5';
import { useLocation } from 'react-router';

import { notifyError, notifySuccess } from '../common/notifications';
import { MenuLink } from '../common/records/MenuLink';
import { ActivationMenuItem, RowMenu } from '../common/records/RowMenu';
import { useRateSave } from './useRateSave';
import { useRateText, type Rate } from './useRateText';

export function RateMenu({ rate }: { rate: Rate }): ReactNode {
  const { t } = useTranslation(['rates', 'records']);
  const { search } = useLocation();
  const name = `${rate.taskName}, ${useRateText().getPrice(rate)}`;
  const [dialog, saveRate] = useRateSave();
  const activation = useMutation({
    mutationFn: () => saveRate({ active: !rate.active }, rate),
    onSuccess: (saved) =>
      saved &&
      notifySuccess(t(`records:${saved.active ? 'reactivated' : 'deactivated'}`, { name })),
    onError: notifyError,
  });

  return (
    <>
      <RowMenu name={name}>
        {rate.active && (
          <MenuLink to={{ pathname: `/rates/${rate.id}/price`, search }} icon={IoCalendarOutline}>
            {t('priceChange.title')}
          </MenuLink>
        )}
        <MenuLink to={{ pathname: `/rates/${rate.id}`, search }} icon={IoCreateOutline}>
          {t('records:edit')}
        </MenuLink>
        <ActivationMenuItem active={rate.active} onClick={() => activation.mutate()} />
      </RowMenu>
      {dialog}
    </>
  );
}
