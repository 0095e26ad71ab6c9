import { SegmentedControl, SimpleGrid, Stack, Text } from '@mantine/core';
import type { Language } from '@yieldband/shared/formatting';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../common/Card';
import { PageHeader } from '../common/PageHeader';
import { chooseLanguage } from '../i18n/i18n';
import { CommissionsCard } from '../pay/CommissionsCard';
import { WageRulesCard } from '../pay/WageRulesCard';
import { CompanyForm } from './CompanyForm';
import { DailySummaryCard } from './DailySummaryCard';
import { LANGUAGE_OPTIONS } from './options';
import { PasswordForm } from './PasswordForm';

function LanguageCard(): ReactNode {
  const { t, i18n } = useTranslation('settings');
  return (
    <Card title={t('language.title')}>
      <SegmentedControl
        aria-label={t('language.title')}
        data={LANGUAGE_OPTIONS}
        value={i18n.language as Language}
        onChange={chooseLanguage}
        withItemsBorders={false}
        fullWidth
      />
      <Text size="xs" c="dimmed" mt="xs">
        {t('language.hint')}
      </Text>
    </Card>
  );
}

export function SettingsPage(): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <>
      <PageHeader title={t('title')} description={t('description')} />
      <SimpleGrid cols={{ md: 2 }} maw={1200}>
        <Card title={t('company.title')}>
          <CompanyForm />
        </Card>
        <Stack>
          <LanguageCard />
          <DailySummaryCard />
          <Card title={t('password.title')} flex={1}>
            <PasswordForm />
          </Card>
        </Stack>
        <WageRulesCard />
        <CommissionsCard />
      </SimpleGrid>
    </>
  );
}
