import { saveRecord, type MasterRecord, type RecordOf } from '../common/records/record-api';

type AccountPath = '/admin/administrators' | '/admin/supervisors';

/** An empty `password` is left out, which keeps the current one or sends an invitation. */
export function saveAccount<Path extends AccountPath>(
  path: Path,
  account: MasterRecord | undefined,
  values: { password: string },
): Promise<RecordOf<Path>> {
  return saveRecord(path, account, { ...values, password: values.password || undefined });
}
