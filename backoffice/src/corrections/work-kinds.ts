/** The records that, with the date, say which work an entry is for. */
export const WORK_KINDS = ['task', 'field', 'costCenter'] as const;
