import { Button, Group, Modal, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { translateError } from '../../api/errors';
import { Banner } from '../Banner';
import { createEscapeHandler } from './escape-key';
import { useFocusRestoration } from './useFocusRestoration';

interface ConfirmDialogProps {
  title: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isPending?: boolean;
  /** Hides the dialog while one of its children asks a further question. */
  isCovered?: boolean;
  error?: unknown;
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** A question that is open while it is mounted. Enter in one of its inputs confirms. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  useFocusRestoration();
  const { title, error, onCancel, cancelLabel = t('actions.cancel') } = props;
  return (
    <Modal
      styles={{ inner: { opacity: props.isCovered ? 0 : 1 } }}
      opened
      title={title}
      onClose={onCancel}
      size={480}
      withCloseButton={false}
      closeOnClickOutside={false}
      closeOnEscape={false}
      onKeyDown={createEscapeHandler(onCancel)}
      zIndex={250}
    >
      <form
        onSubmit={(event) => {
          event.preventDefault();
          event.stopPropagation();
          props.onConfirm();
        }}
      >
        <Stack>
          {props.children}
          {Boolean(error) && <Banner tone="danger">{translateError(error)}</Banner>}
          <Group justify="flex-end" gap="xs" mt="xs">
            <Button variant="default" onClick={onCancel}>
              {cancelLabel}
            </Button>
            <Button
              type="submit"
              color={props.isDestructive ? 'danger' : undefined}
              disabled={props.isDisabled}
              loading={props.isPending}
            >
              {props.confirmLabel}
            </Button>
          </Group>
        </Stack>
      </form>
    </Modal>
  );
}
