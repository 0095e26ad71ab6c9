import type access from './translations/en/access.json';
import type auditLog from './translations/en/auditLog.json';
import type cards from './translations/en/cards.json';
import type common from './translations/en/common.json';
import type corrections from './translations/en/corrections.json';
import type dashboard from './translations/en/dashboard.json';
import type errors from './translations/en/errors.json';
import type imports from './translations/en/imports.json';
import type hours from './translations/en/hours.json';
import type live from './translations/en/live.json';
import type mail from './translations/en/mail.json';
import type masterData from './translations/en/masterData.json';
import type pay from './translations/en/pay.json';
import type payrollExceptions from './translations/en/payrollExceptions.json';
import type rates from './translations/en/rates.json';
import type records from './translations/en/records.json';
import type refusedEntries from './translations/en/refusedEntries.json';
import type reports from './translations/en/reports.json';
import type settings from './translations/en/settings.json';
import type signIn from './translations/en/signIn.json';
import type workers from './translations/en/workers.json';

/** The English files define the keys that `t` accepts. Add a line for each new namespace. */
interface Namespaces {
  access: typeof access;
  auditLog: typeof auditLog;
  cards: typeof cards;
  common: typeof common;
  corrections: typeof corrections;
  dashboard: typeof dashboard;
  errors: typeof errors;
  imports: typeof imports;
  hours: typeof hours;
  live: typeof live;
  mail: typeof mail;
  masterData: typeof masterData;
  pay: typeof pay;
  payrollExceptions: typeof payrollExceptions;
  rates: typeof rates;
  records: typeof records;
  refusedEntries: typeof refusedEntries;
  reports: typeof reports;
  settings: typeof settings;
  signIn: typeof signIn;
  workers: typeof workers;
}

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: Namespaces;
  }
}
