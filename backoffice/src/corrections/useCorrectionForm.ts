import { useForm, type FormValidateInput, type UseFormReturnType } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import type { Schemas } from '../api/client';
import { ApiError } from '../api/errors';
import { notifySuccess } from '../common/notifications';
import { showFieldErrors } from '../common/records/field-errors';

interface CorrectionFormOptions<Values> {
  initialValues: Values;
  validate?: FormValidateInput<Values>;
  send: (values: Values & { requestId: string }) => Promise<{ data?: Schemas['SavedCorrection'] }>;
  successMessage: string;
  onSaved: (correctionId: string) => void;
}

export interface CorrectionForm<Values> {
  form: UseFormReturnType<Values>;
  submit: () => void;
  isPending: boolean;
  /** A failure that no input shows. */
  error: unknown;
}

/** Sends every attempt with one id, so that a retry after a lost response adds nothing twice. */
export function useCorrectionForm<Values extends Record<string, unknown>>(
  options: CorrectionFormOptions<Values>,
): CorrectionForm<Values> {
  const { initialValues, validate, send, successMessage, onSaved } = options;
  const [requestId] = useState(() => createUuid());
  const form = useForm<Values>({ initialValues, validate });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (values: Values) => send({ ...values, requestId }),
    onError: (failure) => showFieldErrors(form, failure),
    onSuccess({ data }) {
      form.resetDirty();
      notifySuccess(successMessage);
      if (data) onSaved(data.id);
    },
  });
  const fieldNames = Object.keys((error instanceof ApiError && error.fields) || {});
  const isShownAtInput = fieldNames.some((name) => form.getInputNode(name));
  return {
    form,
    submit: form.onSubmit(
      (values) => mutate(values),
      (errors) => form.getInputNode(Object.keys(errors)[0] ?? '')?.focus(),
    ),
    isPending,
    error: isShownAtInput ? null : error,
  };
}
