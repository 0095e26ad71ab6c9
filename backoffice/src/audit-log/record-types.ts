/** The page of each kind of record that the audit log names. */
const PAGE_PATH_BY_RECORD_TYPE = {
  worker: '/workers',
  workerImport: '/workers/import',
  contractor: '/contractors',
  supervisor: '/supervisors',
  field: '/fields',
  costCenter: '/cost-centers',
  task: '/tasks',
  unit: '/units',
  rate: '/rates',
  wageRule: '/settings/wage-rules',
  commission: '/settings/commissions',
  extraPay: '/pay',
  correction: '/corrections',
  administrator: '/administrators',
  company: '/settings',
};

type RecordType = keyof typeof PAGE_PATH_BY_RECORD_TYPE;

export const RECORD_TYPES = Object.keys(PAGE_PATH_BY_RECORD_TYPE) as RecordType[];

export function isRecordType(name: string): name is RecordType {
  return name in PAGE_PATH_BY_RECORD_TYPE;
}

export function getRecordPath(recordType: RecordType, recordId: string): string {
  const pagePath = PAGE_PATH_BY_RECORD_TYPE[recordType];
  return ['company', 'extraPay'].includes(recordType) ? pagePath : `${pagePath}/${recordId}`;
}
