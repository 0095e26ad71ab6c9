import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Animation } from '../common/Animation';
import { StateView } from '../common/StateView';

export function NoEntries({ isFiltered }: { isFiltered: boolean }): ReactNode {
  const { t } = useTranslation('entries');
  if (isFiltered) {
    return <StateView icon="search" title={t('noMatch.title')} message={t('noMatch.message')} />;
  }
  return (
    <StateView
      image={<Animation name="emptyCrate" />}
      title={t('empty.title')}
      message={t('empty.message')}
    />
  );
}
