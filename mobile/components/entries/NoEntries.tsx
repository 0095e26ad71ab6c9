import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Animation } from '../common/Animation';
import { EmptyState } from '../common/EmptyState';

export function NoEntries({ isFiltered }: { isFiltered: boolean }): ReactNode {
  const { t } = useTranslation('entries');
  if (isFiltered) {
    return <EmptyState icon="search" title={t('noMatch.title')} message={t('noMatch.message')} />;
  }
  return (
    <EmptyState
      image={<Animation name="emptyCrate" />}
      title={t('empty.title')}
      message={t('empty.message')}
    />
  );
}
