import type common from './translations/en/common.json';
import type errors from './translations/en/errors.json';
import type live from './translations/en/live.json';
import type masterData from './translations/en/masterData.json';
import type records from './translations/en/records.json';
import type reports from './translations/en/reports.json';
import type signIn from './translations/en/signIn.json';

/** The English files define the keys that `t` accepts. Add a line for each new namespace. */
interface Namespaces {
  common: typeof common;
  errors: typeof errors;
  live: typeof live;
  masterData: typeof masterData;
  records: typeof records;
  reports: typeof reports;
  signIn: typeof signIn;
}

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: Namespaces;
  }
}
