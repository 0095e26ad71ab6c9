import { TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordFormProps } from '../common/records/RecordDrawer';
import { RecordForm } from '../common/records/RecordForm';
import { useRecordForm } from '../common/records/useRecordForm';

type Path = '/admin/fields' | '/admin/cost-centers';

export function NameAndCodeForm(props: RecordFormProps<Path>): ReactNode {
  const { path, record, onClose } = props;
  const { t } = useTranslation('masterData');
  const editor = useRecordForm({
    path,
    record,
    getValues: (saved) => ({ name: saved?.name ?? '', code: saved?.code ?? '' }),
    onSaved: onClose,
  });
  const { getInputProps } = editor.form;
  return (
    <RecordForm editor={editor} onCancel={onClose}>
      <TextInput label={t('name')} data-autofocus {...getInputProps('name')} />
      <TextInput label={t('code')} description={t('codeHint')} {...getInputProps('code')} />
    </RecordForm>
  );
}
