import { Badge, Group, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoKeyOutline } from 'react-icons/io5';

import { Person } from '../common/Person';
import type { RecordFormProps } from '../common/records/RecordDrawer';
import { RecordForm } from '../common/records/RecordForm';
import { RecordsPage } from '../common/records/RecordsPage';
import { useRecordForm } from '../common/records/useRecordForm';
import { useAccount } from '../common/useAccount';
import { InvitationStatus } from './InvitationStatus';
import { PasswordField } from './PasswordField';
import { saveAccount } from './save-account';

function AdministratorForm(props: RecordFormProps<'/admin/administrators'>): ReactNode {
  const { path, record, onClose } = props;
  const { t } = useTranslation('access');
  const editor = useRecordForm({
    path,
    record,
    getValues: (saved) => ({ name: saved?.name ?? '', email: saved?.email ?? '', password: '' }),
    save: (values, saved) => saveAccount(path, saved, values),
    onSaved: onClose,
  });
  const { getInputProps } = editor.form;
  return (
    <RecordForm editor={editor} onCancel={onClose}>
      <TextInput label={t('name')} data-autofocus {...getInputProps('name')} />
      <TextInput
        label={t('administrators.email')}
        description={t('administrators.emailHint')}
        inputMode="email"
        spellCheck={false}
        {...getInputProps('email')}
      />
      {!record && (
        <PasswordField
          label={t('password.label')}
          description={t('administrators.passwordHint')}
          placeholder={t('administrators.passwordPlaceholder')}
          {...getInputProps('password')}
        />
      )}
    </RecordForm>
  );
}

export function AdministratorsPage(): ReactNode {
  const { t } = useTranslation('access');
  const { administrator } = useAccount();
  return (
    <RecordsPage
      path="/admin/administrators"
      icon={IoKeyOutline}
      texts={t('administrators', { returnObjects: true })}
      columns={[
        {
          accessor: 'name',
          title: t('name'),
          sortable: true,
          render: ({ id, name }) => (
            <Group gap="xs" wrap="nowrap">
              <Person name={name} />
              {id === administrator.id && <Badge color="info">{t('administrators.you')}</Badge>}
            </Group>
          ),
        },
        { accessor: 'email', title: t('administrators.email'), sortable: true },
        {
          accessor: 'invitationStatus',
          title: t('administrators.invitation'),
          render: (record) => record.invitationStatus && <InvitationStatus {...record} />,
        },
      ]}
      Form={AdministratorForm}
    />
  );
}
