import type { ComponentType, ReactNode } from 'react';
import { useMatch } from 'react-router';

import { QueryState } from '../QueryState';
import { NEW_RECORD_ID } from './AddButton';
import { FormDrawer } from './FormDrawer';
import { getPagePath, useRecord, type RecordOf, type RecordPath } from './record-api';
import { useCloseForm } from './useCloseForm';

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
  /** A last segment that the URL must have, for a record's second form. */
  pathSuffix?: string;
  /** For a list that is part of another page. */
  pagePath?: string;
}

/** Shows `Form` over the list while the URL is `<page path>/new` or `<page path>/<id>`. */
export function RecordDrawer<Path extends RecordPath>({
  path,
  texts,
  Form,
  pathSuffix = '',
  pagePath = getPagePath(path),
}: RecordDrawerProps<Path>): ReactNode {
  const recordId = useMatch(`${pagePath}/:recordId${pathSuffix}`)?.params.recordId;
  const isNew = recordId === NEW_RECORD_ID;
  const query = useRecord(path, isNew ? undefined : recordId);
  const close = useCloseForm(pagePath);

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
