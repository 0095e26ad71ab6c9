import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RefusedTagLink } from '../../services/database/tag-links';
import { useResolveRefusedTagLinkMutation } from '../../store/api/tag-links';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { useSave } from '../common/useSave';
import { AttentionCard } from './AttentionCard';

export function RefusedTagLinkCard({ link }: { link: RefusedTagLink }): ReactNode {
  const { t } = useTranslation(['sync', 'tagLink']);
  const save = useSave();
  const [resolveLink] = useResolveRefusedTagLinkMutation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { workerName, holderName } = link;

  const applyResolution = (resolution: 'move' | 'discard') =>
    save(async () => {
      setIsDialogVisible(false);
      await resolveLink({ id: link.id, resolution }).unwrap();
    });

  const conflict = {
    title: t(`tagLink:${link.kind}.inUse`),
    message: holderName
      ? t('tagLink:moveQuestion', { holder: holderName, name: workerName })
      : t('tagConflict.released', { workerName }),
    confirmLabel: t('tagConflict.move', { workerName }),
    onConfirm: () => applyResolution('move'),
    alternative: { label: t('tagConflict.discard'), onPress: () => applyResolution('discard') },
  };
  const refusal = {
    title: t(`tagRefusal.title.${link.kind}`),
    message: t('tagRefusal.message', { workerName }),
    confirmLabel: t('tagRefusal.discard'),
    onConfirm: () => applyResolution('discard'),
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
