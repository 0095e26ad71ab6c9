import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RefusedTagLink } from '../../services/database/tag-links';
import { useResolveRefusedTagLinkMutation } from '../../store/api/tag-links';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { useSave } from '../common/useSave';
import { AttentionCard } from './AttentionCard';

export function RefusedTagLinkCard({ link }: { link: RefusedTagLink }): ReactNode {
  const { t } = useTranslation('sync');
  const save = useSave();
  const [resolveLink] = useResolveRefusedTagLinkMutation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { workerName, holderName } = link;

  const resolve = (resolution: 'move' | 'discard') =>
    save(async () => {
      setIsDialogVisible(false);
      await resolveLink({ id: link.id, resolution }).unwrap();
    });

  const conflict = {
    title: t(`tagConflict.title.${link.kind}`),
    message: holderName
      ? t('tagConflict.held', { holderName, workerName })
      : t('tagConflict.released', { workerName }),
    confirmLabel: t('tagConflict.move', { workerName }),
    onConfirm: () => resolve('move'),
    alternative: { label: t('tagConflict.discard'), onPress: () => resolve('discard') },
  };
  const refusal = {
    title: t(`tagRefusal.title.${link.kind}`),
    message: t('tagRefusal.message', { workerName }),
    confirmLabel: t('tagRefusal.discard'),
    onConfirm: () => resolve('discard'),
  };
  const dialog = link.syncError === 'tag_in_use' ? conflict : refusal;

  return (
    <>
      <AttentionCard
        title={dialog.title}
        message={dialog.message}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        {...dialog}
        isVisible={isDialogVisible}
        icon="pricetag-outline"
        cancelLabel={t('decideLater')}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
