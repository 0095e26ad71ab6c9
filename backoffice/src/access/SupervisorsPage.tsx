import { Switch, Text, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoShieldCheckmarkOutline } from 'react-icons/io5';

import { Person } from '../common/Person';
import type { RecordFormProps } from '../common/records/RecordDrawer';
import { RecordForm } from '../common/records/RecordForm';
import { RecordsPage } from '../common/records/RecordsPage';
import { useRecordForm } from '../common/records/useRecordForm';
import { RelativeTime } from '../common/RelativeTime';
import { CompanyCode } from './CompanyCode';
import { PasswordField } from './PasswordField';
import { saveAccount } from './save-account';

function SupervisorForm(props: RecordFormProps<'/admin/supervisors'>): ReactNode {
  const { path, record, onClose } = props;
  const { t } = useTranslation('access');
  const editor = useRecordForm({
    path,
    record,
    getValues: (saved) => ({
      name: saved?.name ?? '',
      username: saved?.username ?? '',
      password: '',
      canLinkTags: saved?.canLinkTags ?? false,
    }),
    save: (values, saved) => saveAccount(path, saved, values),
    onSaved: onClose,
  });
  const { getInputProps } = editor.form;
  return (
    <RecordForm editor={editor} onCancel={onClose}>
      <TextInput label={t('name')} data-autofocus {...getInputProps('name')} />
      <TextInput
        label={t('supervisors.username')}
        description={t('supervisors.usernameHint')}
        autoCapitalize="none"
        spellCheck={false}
        {...getInputProps('username')}
      />
      <PasswordField
        label={t(record ? 'password.new' : 'password.label')}
        description={t(record ? 'supervisors.newPasswordHint' : 'password.hint')}
        {...getInputProps('password')}
      />
      <CompanyCode />
      <Switch
        label={t('supervisors.canLinkTags')}
        description={t('supervisors.canLinkTagsHint')}
        {...getInputProps('canLinkTags', { type: 'checkbox' })}
      />
    </RecordForm>
  );
}

export function SupervisorsPage(): ReactNode {
  const { t } = useTranslation('access');
  return (
    <RecordsPage
      path="/admin/supervisors"
      icon={IoShieldCheckmarkOutline}
      texts={t('supervisors', { returnObjects: true })}
      columns={[
        {
          accessor: 'name',
          title: t('name'),
          sortable: true,
          render: ({ name }) => <Person name={name} />,
        },
        { accessor: 'username', title: t('supervisors.username'), sortable: true },
        {
          accessor: 'canLinkTags',
          title: t('supervisors.canLinkTags'),
          sortable: true,
          render: ({ canLinkTags }) => t(canLinkTags ? 'yes' : 'no'),
        },
        {
          accessor: 'lastContactAt',
          title: t('lastContact'),
          sortable: true,
          render: ({ lastContactAt }) =>
            lastContactAt ? (
              <RelativeTime timestamp={lastContactAt} />
            ) : (
              <Text span inherit c="dimmed">
                {t('supervisors.noDevice')}
              </Text>
            ),
        },
      ]}
      Form={SupervisorForm}
    />
  );
}
