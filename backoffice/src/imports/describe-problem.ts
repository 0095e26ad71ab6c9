import i18next from 'i18next';

import type { ImportProblem } from './import-api';

export function describeProblem({ code, field, ...values }: ImportProblem): string {
  const fieldName = field && i18next.t(`fields.${field}`, { ns: 'imports' });
  return i18next.t(`problems.${code}`, { ns: 'imports', replace: { ...values, field: fieldName } });
}
