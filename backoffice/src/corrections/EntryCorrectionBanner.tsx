import { Anchor } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import type { Schemas } from '../api/client';
import { Banner } from '../common/Banner';

/** Says who excluded or added the entry, and why. */
export function EntryCorrectionBanner({ entry }: { entry: Schemas['ReportEntry'] }): ReactNode {
  const { t } = useTranslation('corrections');
  const { isExcluded, isOfficeEntry, correctedBy: name } = entry;
  if (!isExcluded && !isOfficeEntry) return null;
  return (
    <Banner tone={isExcluded ? 'danger' : 'info'}>
      <strong>{t(isExcluded ? 'entry.excludedBy' : 'entry.enteredBy', { name })}</strong>{' '}
      <Anchor
        component={Link}
        to={`/corrections/${entry.correctionId}`}
        c="inherit"
        fw="inherit"
        underline="always"
      >
        {entry.correctionReason}
      </Anchor>
    </Banner>
  );
}
