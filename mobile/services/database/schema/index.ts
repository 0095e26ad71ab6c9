export * from './field-records';
export * from './master-data';
