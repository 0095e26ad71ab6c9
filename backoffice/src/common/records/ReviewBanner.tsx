import { Button } from '@mantine/core';
import type { Tone } from '@yieldband/shared/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { Banner } from '../Banner';

interface ReviewBannerProps {
  tone: Tone;
  path: string;
  onFollow?: () => void;
  children: ReactNode;
}

/** Announces records that wait for a decision, and links to their page. */
export function ReviewBanner({ tone, path, onFollow, children }: ReviewBannerProps): ReactNode {
  const { t } = useTranslation('records');
  const action = (
    <Button
      component={Link}
      to={path}
      onClick={onFollow}
      variant="transparent"
      color={tone}
      size="compact-sm"
      fw={700}
    >
      {t('review')}
    </Button>
  );
  return (
    <Banner tone={tone} action={action}>
      {children}
    </Banner>
  );
}
