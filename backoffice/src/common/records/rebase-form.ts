import type { UseFormReturnType } from '@mantine/form';

/** Makes `latestValues` the base of `form`, and keeps the values that the user changed. */
export function rebaseForm<Values extends Record<string, unknown>>(
  form: UseFormReturnType<Values>,
  latestValues: Values,
): void {
  const changedEntries = Object.entries(form.getValues()).filter(([name]) => form.isDirty(name));
  form.setInitialValues(latestValues);
  form.setValues({ ...latestValues, ...Object.fromEntries(changedEntries) });
}
