import { useForm, type UseFormReturnType } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import { useState, type FormEventHandler } from 'react';
import { useTranslation } from 'react-i18next';

import { notifyError, notifySuccess } from '../notifications';
import { showFieldErrors } from './field-errors';
import { rebaseForm } from './rebase-form';
import { fetchRecord, saveRecord, type RecordOf, type RecordPath } from './record-api';

interface RecordFormOptions<Path extends RecordPath, Values> {
  path: Path;
  record: RecordOf<Path> | undefined;
  /** Names the form's values as the request names its fields, so that errors find their input. */
  getValues: (record: RecordOf<Path> | undefined) => Values;
  /** Replaces the plain POST or PATCH of the values. Resolves to undefined if the user cancels. */
  save?: (
    values: Values,
    record: RecordOf<Path> | undefined,
  ) => Promise<RecordOf<Path> | undefined>;
  onSaved: (record: RecordOf<Path>) => void;
}

export interface RecordEditor<Values> {
  form: UseFormReturnType<Values>;
  submit: FormEventHandler<HTMLFormElement>;
  isSaving: boolean;
  error: unknown;
  /** Loads the record again after a stale edit, and keeps the values that the user changed. */
  reload: () => void;
  isReloaded: boolean;
}

/** The server alone validates, so each rule is declared once. */
export function useRecordForm<Path extends RecordPath, Values extends Record<string, unknown>>(
  options: RecordFormOptions<Path, Values>,
): RecordEditor<Values> {
  const { path, getValues, onSaved } = options;
  const { save = (values, record) => saveRecord(path, record, values) } = options;
  const { t } = useTranslation('records');
  // A background refetch must not advance the `updatedAt` that this edit is based on.
  const [baseRecord, setBaseRecord] = useState(options.record);
  const [isReloaded, setIsReloaded] = useState(false);
  const form = useForm<Values>({ initialValues: getValues(baseRecord) });

  const mutation = useMutation({
    mutationFn: (values: Values) => save(values, baseRecord),
    onError: (error) => showFieldErrors(form, error),
    onSuccess(saved) {
      if (!saved) return;
      form.resetDirty();
      notifySuccess(t('saved'));
      onSaved(saved);
    },
  });

  function rebaseOnRecord(latestRecord: RecordOf<Path>): void {
    rebaseForm(form, getValues(latestRecord));
    setBaseRecord(latestRecord);
    setIsReloaded(true);
    mutation.reset();
  }

  return {
    form,
    submit: form.onSubmit((values) => mutation.mutate(values)),
    isSaving: mutation.isPending,
    error: mutation.error,
    reload: () =>
      baseRecord && void fetchRecord(path, baseRecord.id).then(rebaseOnRecord, notifyError),
    isReloaded,
  };
}
