import { useFocusReturn } from '@mantine/hooks';
import type { ComponentType, ReactNode } from 'react';
import { useLocation, useMatch, useNavigate } from 'react-router';

import { QueryState } from '../QueryState';
import { NEW_RECORD_ID } from './AddButton';
import { FormDrawer } from './FormDrawer';
import { getPagePath, useRecord, type RecordOf, type RecordPath } from './record-api';

export interface RecordFormProps<Path extends RecordPath> {
  path: Path;
  /** Undefined for a new record. */
  record?: RecordOf<Path>;
  onClose: () => void;
}

interface RecordDrawerProps<Path extends RecordPath> {
  path: Path;
  texts: { add: string; edit: string };
  Form: ComponentType<RecordFormProps<Path>>;
}

/** Shows `Form` over the list while the URL is `<page path>/new` or `<page path>/<id>`. */
export function RecordDrawer<Path extends RecordPath>({
  path,
  texts,
  Form,
}: RecordDrawerProps<Path>): ReactNode {
  const pagePath = getPagePath(path);
  const recordId = useMatch(`${pagePath}/:recordId`)?.params.recordId;
  const isNew = recordId === NEW_RECORD_ID;
  const query = useRecord(path, isNew ? undefined : recordId);
  const navigate = useNavigate();
  const { search } = useLocation();
  useFocusReturn({ opened: recordId !== undefined });

  const close = (): void =>
    void navigate({ pathname: pagePath, search }, { preventScrollReset: true });

  if (recordId === undefined) return null;
  return (
    <FormDrawer key={recordId} title={isNew ? texts.add : texts.edit} onClose={close}>
      {isNew ? (
        <Form path={path} onClose={close} />
      ) : (
        <QueryState query={query}>
          {(record) => <Form path={path} record={record} onClose={close} />}
        </QueryState>
      )}
    </FormDrawer>
  );
}
