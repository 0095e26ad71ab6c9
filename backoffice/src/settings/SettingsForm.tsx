import { Button, Group, Stack } from '@mantine/core';
import type { FormEventHandler, ReactNode } from 'react';

import { ApiError, translateError } from '../api/errors';
import { Banner } from '../common/Banner';

interface SettingsFormProps {
  submitLabel: string;
  mutation: { isPending: boolean; error: unknown };
  /** Shown in the banner of a failed save. */
  errorAction?: ReactNode;
  isMainAction?: boolean;
  onSubmit: FormEventHandler<HTMLFormElement>;
  children: ReactNode;
}

/** Inputs above their submit button. An error that names a field is shown at that input only. */
export function SettingsForm(props: SettingsFormProps): ReactNode {
  const { isPending, error } = props.mutation;
  const isFieldError = error instanceof ApiError && Boolean(error.fields);
  return (
    <form onSubmit={props.onSubmit}>
      <Stack pb={4}>
        {props.children}
        {Boolean(error) && !isFieldError && (
          <Banner tone="danger" action={props.errorAction}>
            {translateError(error)}
          </Banner>
        )}
        <Group justify="flex-end">
          <Button
            type="submit"
            variant={props.isMainAction ? 'gradient' : 'filled'}
            miw={120}
            loading={isPending}
          >
            {props.submitLabel}
          </Button>
        </Group>
      </Stack>
    </form>
  );
}
