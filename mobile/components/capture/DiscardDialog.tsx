import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../common/ConfirmDialog';

interface DiscardDialogProps {
  /** The workers for whom something would be lost. */
  names: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DiscardDialog({ names, ...handlers }: DiscardDialogProps): ReactNode {
  const { t } = useTranslation('capture');
  return (
    <ConfirmDialog
      isVisible
      tone="danger"
      title={t('discard.title')}
      message={t('discard.message', { names })}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      {...handlers}
    />
  );
}
