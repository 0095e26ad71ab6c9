import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Animation } from '../common/Animation';
import { EmptyState } from '../common/EmptyState';
import { IconCircle } from '../common/IconCircle';

export function NoEntries({ isFiltered }: { isFiltered: boolean }): ReactNode {
  const { t } = useTranslation('entries');
  const state = isFiltered ? 'noMatch' : 'empty';
  return (
    <EmptyState
      image={isFiltered ? <IconCircle icon="search" size={72} /> : <Animation name="emptyCrate" />}
      title={t(`${state}.title`)}
      message={t(`${state}.message`)}
    />
  );
}
