import { Button, type ButtonProps } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoArrowUndoOutline, IoCreateOutline, IoRemoveCircleOutline } from 'react-icons/io5';

import { ReasonDialog } from './ReasonDialog';
import { ReplacementDialog } from './ReplacementDialog';
import type { EntrySelection } from './selection';

const ICON_BY_ACTION = {
  replace: IoCreateOutline,
  exclude: IoRemoveCircleOutline,
  restore: IoArrowUndoOutline,
};

interface CorrectionButtonProps extends ButtonProps {
  action: keyof typeof ICON_BY_ACTION;
  entryIds: string[];
  onSaved?: () => void;
}

/** Opens the dialog of one kind of correction. It is hidden while `entryIds` is empty. */
export function CorrectionButton(props: CorrectionButtonProps): ReactNode {
  const { action, entryIds, onSaved, children, ...buttonProps } = props;
  const { t } = useTranslation('corrections');
  // A refetch must not change the entries of an open dialog.
  const [dialogEntryIds, setDialogEntryIds] = useState<string[]>();
  const Icon = ICON_BY_ACTION[action];
  const dialogProps = dialogEntryIds && {
    entryIds: dialogEntryIds,
    onCancel: () => setDialogEntryIds(undefined),
    onSaved() {
      setDialogEntryIds(undefined);
      onSaved?.();
    },
  };
  return (
    <>
      {entryIds.length > 0 && (
        <Button
          leftSection={<Icon size={16} aria-hidden />}
          onClick={() => setDialogEntryIds(entryIds)}
          {...buttonProps}
        >
          {children ?? t(`${action}.action`)}
        </Button>
      )}
      {dialogProps && action === 'replace' && <ReplacementDialog {...dialogProps} />}
      {dialogProps && action !== 'replace' && <ReasonDialog action={action} {...dialogProps} />}
    </>
  );
}

interface CorrectionButtonsProps extends Pick<CorrectionButtonProps, 'size' | 'onSaved'> {
  selection: EntrySelection;
}

export function CorrectionButtons({ selection, ...props }: CorrectionButtonsProps): ReactNode {
  const { countedIds, excludedIds } = selection;
  return (
    <>
      <CorrectionButton action="replace" entryIds={countedIds} {...props} />
      <CorrectionButton
        action="exclude"
        entryIds={countedIds}
        variant="light"
        color="danger"
        {...props}
      />
      <CorrectionButton action="restore" entryIds={excludedIds} {...props} />
    </>
  );
}
