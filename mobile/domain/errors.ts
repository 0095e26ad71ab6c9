export type RuleErrorCode =
  | 'quantity_invalid'
  | 'quantity_too_small'
  | 'quantity_too_large'
  | 'record_not_found'
  | 'session_closed'
  | 'session_not_reopenable'
  | 'session_of_other_supervisor'
  | 'entry_voided'
  | 'void_reason_required'
  | 'unit_mismatch'
  | 'worker_inactive'
  | 'worker_name_required'
  | 'tag_in_use'
  | 'tag_linking_not_allowed'
  | 'clock_time_in_future'
  | 'clock_time_out_of_order'
  | 'shift_too_long'
  | 'sign_in_expired';

/** Why a write was not stored. */
export type SaveErrorCode = RuleErrorCode | 'disk_full' | 'storage_error';

/** A write that a business rule refuses. Screens translate `code`. */
export class RuleError extends Error {
  constructor(
    readonly code: RuleErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'RuleError';
  }
}

export function requireRecord<Row>(row: Row | undefined, type: string, id: string): Row {
  if (row === undefined) throw new RuleError('record_not_found', `${type} ${id} does not exist`);
  return row;
}
