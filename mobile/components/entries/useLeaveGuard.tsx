import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../common/ConfirmDialog';

interface LeaveGuard {
  /** Returns to the previous screen without asking, once the changes are saved. */
  leaveScreen(): void;
  discardDialog: ReactNode;
}

/** Asks before any navigation removes a screen that `hasChanges`. */
export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const { t } = useTranslation('entries');
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isLeaving, setIsLeaving] = useState(false);

  usePreventRemove(hasChanges && !isLeaving, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isLeaving) navigation.goBack();
  }, [isLeaving, navigation]);

  const discardDialog = blockedAction && (
    <ConfirmDialog
      isVisible
      tone="danger"
      icon="create-outline"
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );

  return { leaveScreen: () => setIsLeaving(true), discardDialog };
}
