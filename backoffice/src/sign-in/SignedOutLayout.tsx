import { SegmentedControl, Text, Title } from '@mantine/core';
import { languageNames, languages, type Language } from '@yieldband/shared/formatting';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Brand, PRODUCT_NAME } from '../common/Brand';
import { chooseLanguage } from '../i18n/i18n';
import orchardUrl from './orchard.svg';
import classes from './SignedOutLayout.module.css';

interface SignedOutLayoutProps {
  title: string;
  description: string;
  children: ReactNode;
}

export function SignedOutLayout({ title, description, children }: SignedOutLayoutProps): ReactNode {
  const { t, i18n } = useTranslation(['signIn', 'common']);
  return (
    <div className={classes.layout}>
      <title>{`${title} · ${PRODUCT_NAME}`}</title>
      <aside className={classes.hero}>
        <div className={classes.heroText}>
          <Brand size={40} />
          <p className={classes.headline}>{t('headline')}</p>
          <p className={classes.tagline}>{t('tagline')}</p>
        </div>
        <img src={orchardUrl} alt="" />
      </aside>
      <main className={classes.main}>
        <SegmentedControl
          className={classes.languages}
          aria-label={t('common:account.language')}
          data={languages.map((value) => ({ value, label: languageNames[value] }))}
          value={i18n.language as Language}
          onChange={chooseLanguage}
        />
        <div className={classes.form}>
          <Title order={1}>{title}</Title>
          <Text c="dimmed" mt={4} mb="xl">
            {description}
          </Text>
          {children}
        </div>
      </main>
    </div>
  );
}
