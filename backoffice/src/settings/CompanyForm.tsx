import { Button, Select, Switch, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CompanyCode } from '../access/CompanyCode';
import { accountQuery, api, type Schemas } from '../api/client';
import { hasStatus } from '../api/errors';
import { notifyError, notifySuccess } from '../common/notifications';
import { showFieldErrors } from '../common/records/field-errors';
import { rebaseForm } from '../common/records/rebase-form';
import { UnsavedChangesGuard } from '../common/records/UnsavedChangesGuard';
import { useAccount } from '../common/useAccount';
import { useFormat } from '../common/useFormat';
import { LANGUAGE_OPTIONS, listCurrencyOptions, listTimeZoneOptions } from './options';
import { SettingsForm } from './SettingsForm';

type Company = Schemas['CompanyPublic'];

export function CompanyForm(): ReactNode {
  const { t } = useTranslation(['settings', 'common', 'records']);
  const { company } = useAccount();
  const { locale } = useFormat();
  const queryClient = useQueryClient();
  const form = useForm<Company>({ initialValues: company });
  const { timeZone, currency } = form.getInitialValues();
  const timeZoneOptions = useMemo(() => listTimeZoneOptions(timeZone), [timeZone]);
  const currencyOptions = useMemo(() => listCurrencyOptions(currency, locale), [currency, locale]);

  const save = api.useMutation('patch', '/admin/company', {
    onError: (error) => showFieldErrors(form, error),
    onSuccess(saved) {
      form.setInitialValues(saved);
      form.reset();
      notifySuccess(t('records:saved'));
    },
  });

  function loadLatest(): void {
    queryClient.fetchQuery(accountQuery).then((account) => {
      rebaseForm(form, account.company);
      save.reset();
    }, notifyError);
  }

  const searchProps = { searchable: true, nothingFoundMessage: t('common:filters.noMatch') };
  return (
    <SettingsForm
      submitLabel={t('common:actions.save')}
      mutation={save}
      isMainAction
      errorAction={
        hasStatus(save.error, 409) && (
          <Button size="xs" onClick={loadLatest}>
            {t('records:stale.reload')}
          </Button>
        )
      }
      onSubmit={form.onSubmit((body) => save.mutate({ body }))}
    >
      <CompanyCode />
      <TextInput label={t('company.name')} {...form.getInputProps('name')} />
      <Select
        label={t('company.timeZone')}
        description={t('company.timeZoneHint')}
        data={timeZoneOptions}
        allowDeselect={false}
        {...searchProps}
        {...form.getInputProps('timeZone')}
      />
      <Select
        label={t('company.currency')}
        description={t('company.currencyHint')}
        data={currencyOptions}
        allowDeselect={false}
        {...searchProps}
        {...form.getInputProps('currency')}
      />
      <Select
        label={t('company.language')}
        description={t('company.languageHint')}
        data={LANGUAGE_OPTIONS}
        allowDeselect={false}
        {...form.getInputProps('language')}
      />
      <Switch
        label={t('company.crewClock')}
        description={t('company.crewClockHint')}
        {...form.getInputProps('usesCrewClock', { type: 'checkbox' })}
      />
      <UnsavedChangesGuard isDirty={() => form.isDirty()} />
    </SettingsForm>
  );
}
