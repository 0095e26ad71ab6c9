import { Button, Group, Stack } from '@mantine/core';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, translateError } from '../../api/errors';
import { Banner } from '../Banner';
import classes from './RecordForm.module.css';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';
import type { RecordEditor } from './useRecordForm';

interface RecordFormProps<Values> {
  editor: RecordEditor<Values>;
  onCancel: () => void;
  /** Replaces the standard message of a failed save. */
  failure?: ReactNode;
  children: ReactNode;
}

function FormStatus<Values>({ editor }: { editor: RecordEditor<Values> }): ReactNode {
  const { t } = useTranslation('records');
  const { error, form } = editor;
  if (!error) return editor.isReloaded && <Banner tone="info">{t('stale.reloaded')}</Banner>;
  if (error instanceof ApiError && error.code === 'stale_record') {
    const action = (
      <Button size="xs" onClick={editor.reload}>
        {t('stale.reload')}
      </Button>
    );
    return (
      <Banner tone="warning" action={action}>
        {t('stale.description')}
      </Banner>
    );
  }
  const hasFieldErrors = error instanceof ApiError && error.fields;
  if (hasFieldErrors && Object.keys(form.errors).length === 0) return null;
  return <Banner tone="danger">{hasFieldErrors ? t('checkFields') : translateError(error)}</Banner>;
}

/** The inputs of a drawer, with its buttons, its failure and the question about unsaved changes. */
export function RecordForm<Values>(props: RecordFormProps<Values>): ReactNode {
  const { editor, onCancel, failure, children } = props;
  const { t } = useTranslation();
  const formRef = useRef<HTMLFormElement>(null);

  // The drawer sets its focus on opening, when the record may still be loading.
  useEffect(() => formRef.current?.querySelector<HTMLElement>('[data-autofocus]')?.focus(), []);

  return (
    <form ref={formRef} className={classes.form} onSubmit={editor.submit} autoComplete="off">
      <Stack pb="lg">{children}</Stack>
      <Stack className={classes.footer} gap="sm">
        {failure || <FormStatus editor={editor} />}
        <Group justify="flex-end" gap="xs">
          <Button variant="default" onClick={onCancel}>
            {t('actions.cancel')}
          </Button>
          <Button type="submit" variant="gradient" miw={120} loading={editor.isSaving}>
            {t('actions.save')}
          </Button>
        </Group>
      </Stack>
      <UnsavedChangesGuard isDirty={() => editor.form.isDirty()} />
    </form>
  );
}
