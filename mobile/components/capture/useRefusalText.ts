import { useTranslation } from 'react-i18next';

import type { Refusal } from '../../domain/capture/types';

export function useRefusalText(): (refusal: Refusal) => { title: string; message: string } {
  const { t } = useTranslation('capture');
  return (refusal) => ({
    title: t(`refusal.${refusal.reason}.title`, {
      workerName: 'workerName' in refusal ? refusal.workerName : '',
    }),
    message: t(`refusal.${refusal.reason}.message`),
  });
}
