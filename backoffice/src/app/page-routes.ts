import type { ComponentType } from 'react';
import { replace, type RouteObject } from 'react-router';

import { DashboardPage } from '../dashboard/DashboardPage';

/** Downloads the module on the first visit to `path`, and renders its `exportName`. */
function createPageRoute<Name extends string>(
  path: string,
  importModule: () => Promise<Record<NoInfer<Name>, ComponentType>>,
  exportName: Name,
): RouteObject {
  return { path, lazy: async () => ({ Component: (await importModule())[exportName] }) };
}

/** The pages of a signed-in administrator. Paths under /admin/ belong to the API. */
export const pageRoutes: RouteObject[] = [
  { index: true, loader: () => replace('/today') },
  // The start page is in the main bundle, which saves the first load several round trips.
  { path: 'today', Component: DashboardPage },
  createPageRoute('yield', () => import('../reports/YieldReportPage'), 'YieldReportPage'),
  createPageRoute('pay/new?', () => import('../pay/PayPeriodsPage'), 'PayPeriodsPage'),
  createPageRoute('pay/:periodId/:action?', () => import('../pay/PayPeriodPage'), 'PayPeriodPage'),
  createPageRoute('yield/tally', () => import('../corrections/TallyPage'), 'TallyPage'),
  createPageRoute('yield/review', () => import('../payroll-exceptions/ReviewPage'), 'ReviewPage'),
  createPageRoute(
    'corrections/:correctionId',
    () => import('../corrections/CorrectionPage'),
    'CorrectionPage',
  ),
  createPageRoute('hours/:workerId?/:workDate?', () => import('../hours/HoursPage'), 'HoursPage'),
  createPageRoute('fields/:recordId?', () => import('../master-data/FieldsPage'), 'FieldsPage'),
  createPageRoute(
    'cost-centers/:recordId?',
    () => import('../master-data/CostCentersPage'),
    'CostCentersPage',
  ),
  createPageRoute(
    'contractors/:recordId?',
    () => import('../master-data/ContractorsPage'),
    'ContractorsPage',
  ),
  createPageRoute('units/:recordId?', () => import('../master-data/UnitsPage'), 'UnitsPage'),
  createPageRoute('tasks/:recordId?', () => import('../master-data/TasksPage'), 'TasksPage'),
  createPageRoute('rates/:recordId?/price?', () => import('../rates/RatesPage'), 'RatesPage'),
  createPageRoute('workers/new?', () => import('../workers/WorkersPage'), 'WorkersPage'),
  createPageRoute('workers/import', () => import('../imports/UploadPage'), 'UploadPage'),
  createPageRoute('workers/import/:importId', () => import('../imports/ImportPage'), 'ImportPage'),
  createPageRoute(
    'workers/review',
    () => import('../workers/WorkerReviewPage'),
    'WorkerReviewPage',
  ),
  createPageRoute(
    'refused-entries/:entryId?',
    () => import('../refused-entries/RefusedEntriesPage'),
    'RefusedEntriesPage',
  ),
  createPageRoute(
    'workers/:workerId/:action?',
    () => import('../workers/WorkerPage'),
    'WorkerPage',
  ),
  createPageRoute(
    'supervisors/:recordId?',
    () => import('../access/SupervisorsPage'),
    'SupervisorsPage',
  ),
  createPageRoute(
    'administrators/:recordId?',
    () => import('../access/AdministratorsPage'),
    'AdministratorsPage',
  ),
  createPageRoute('phones', () => import('../access/DevicesPage'), 'DevicesPage'),
  createPageRoute('activity', () => import('../audit-log/AuditLogPage'), 'AuditLogPage'),
  createPageRoute(
    'settings/:section?/:recordId?',
    () => import('../settings/SettingsPage'),
    'SettingsPage',
  ),
];

/** Pages that need no sign-in. */
export const publicRoutes: RouteObject[] = [
  createPageRoute(
    'forgot-password',
    () => import('../sign-in/ForgotPasswordPage'),
    'ForgotPasswordPage',
  ),
  createPageRoute(
    'choose-password',
    () => import('../sign-in/ChoosePasswordPage'),
    'ChoosePasswordPage',
  ),
];

/** Pages that fill the window, without the sidebar. */
export const printRoutes: RouteObject[] = [
  createPageRoute('cards', () => import('../cards/CardsPage'), 'CardsPage'),
  createPageRoute('statements/:periodId', () => import('../pay/StatementsPage'), 'StatementsPage'),
  createPageRoute(
    'settlements/:periodId',
    () => import('../pay/SettlementsPage'),
    'SettlementsPage',
  ),
];
