import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBeforeUnload, useBlocker } from 'react-router';

import { ConfirmDialog } from './ConfirmDialog';

/** Asks before leaving the page or closing the tab while `isDirty()` is true. */
export function UnsavedChangesGuard({ isDirty }: { isDirty: () => boolean }): ReactNode {
  const { t } = useTranslation('records');
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) =>
      isDirty() && currentLocation.pathname !== nextLocation.pathname,
  );
  useBeforeUnload((event) => {
    if (isDirty()) event.preventDefault();
  });

  if (blocker.state !== 'blocked') return null;
  return (
    <ConfirmDialog
      title={t('unsaved.title')}
      confirmLabel={t('unsaved.discard')}
      cancelLabel={t('unsaved.keepEditing')}
      isDestructive
      onConfirm={blocker.proceed}
      onCancel={blocker.reset}
    >
      {t('unsaved.description')}
    </ConfirmDialog>
  );
}
