import { Box, Group, Select, SimpleGrid, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type Schemas } from '../api/client';
import { Card } from '../common/Card';
import { notifyError } from '../common/notifications';
import { useFilterOptions } from '../common/records/useFilterOptions';
import { OWN_WORKERS } from '../reports/filters';
import type { ImportDetail, ImportField, ImportOptions } from './import-api';

const MAXIMUM_HEADER_ROW_NUMBER = 50;
const IGNORED = 'ignored';
const NAME_PART_FIELDS = ['firstName', 'lastName'];

interface OptionsCardProps {
  workerImport: ImportDetail;
  layout: Schemas['ImportLayout'];
}

/** Gives the column its field, and takes the field from any other column that had it. */
function assignField(
  columns: Schemas['ImportColumn'][],
  columnIndex: number,
  field: ImportField | null,
): (ImportField | null)[] {
  const isRepeatable = NAME_PART_FIELDS.includes(field ?? '');
  return columns.map((column, index) => {
    if (index === columnIndex) return field;
    return column.field === field && !isRepeatable ? null : column.field;
  });
}

export function OptionsCard({ workerImport, layout }: OptionsCardProps): ReactNode {
  const { t } = useTranslation(['imports', 'common']);
  const { id, options, status } = workerImport;
  const { sheetNames, sheetIndex, headerRowNumber, columns } = layout;
  const contractorOptions = useFilterOptions('/admin/contractors');
  const replace = api.useMutation('put', '/admin/imports/workers/{id}/options', {
    onError: notifyError,
  });
  const sharedProps = {
    allowDeselect: false,
    // Unlike `disabled`, this keeps the keyboard focus while the file is read again.
    readOnly: status === 'processing' || replace.isPending,
  };
  const fieldOptions = [
    ...Object.entries(t('fields', { returnObjects: true })),
    [IGNORED, t('options.ignored')] as const,
  ].map(([value, label]) => ({ value, label }));
  const headerOptions = Array.from({ length: MAXIMUM_HEADER_ROW_NUMBER + 1 }, (_, number) => ({
    value: String(number),
    label: number === 0 ? t('options.noHeadings') : t('options.row', { number }),
  }));

  function changeOptions(changes: ImportOptions): void {
    replace.mutate({ params: { path: { id } }, body: { ...options, ...changes } });
  }

  function changeField(columnIndex: number, value: string | null): void {
    const field = value === IGNORED ? null : (value as ImportField);
    changeOptions({ fields: assignField(columns, columnIndex, field) });
  }

  return (
    <Card title={t('options.title')}>
      <SimpleGrid cols={{ base: 2, md: 4, xl: 6 }} verticalSpacing="sm">
        {columns.map(
          ({ heading, sample, field }, index) =>
            (heading || sample) && (
              <Box key={index} miw={0}>
                <Select
                  {...sharedProps}
                  label={heading || t('options.column', { number: index + 1 })}
                  data={fieldOptions}
                  value={field ?? IGNORED}
                  onChange={(value) => changeField(index, value)}
                />
                <Text size="xs" c="dimmed" px="sm" mt={2} truncate>
                  {sample}
                </Text>
              </Box>
            ),
        )}
      </SimpleGrid>
      <Group mt="sm" pt="sm" pb={4} style={{ borderTop: '1px solid var(--color-border)' }}>
        <Select
          {...sharedProps}
          label={t('options.contractor')}
          w={300}
          data={[
            { value: IGNORED, label: t('options.contractorFromFile') },
            { value: OWN_WORKERS, label: t('common:ownWorkers') },
            ...contractorOptions,
          ]}
          value={options.contractorId ?? IGNORED}
          onChange={(value) => changeOptions({ contractorId: value === IGNORED ? null : value })}
        />
        <Select
          {...sharedProps}
          label={t('options.headings')}
          data={headerOptions}
          value={String(headerRowNumber)}
          onChange={(value) => changeOptions({ headerRowNumber: Number(value), fields: null })}
        />
        {sheetNames.length > 1 && (
          <Select
            {...sharedProps}
            label={t('options.sheet')}
            data={sheetNames.map((label, index) => ({ value: String(index), label }))}
            value={String(sheetIndex)}
            onChange={(value) =>
              changeOptions({ sheetIndex: Number(value), headerRowNumber: null, fields: null })
            }
          />
        )}
      </Group>
    </Card>
  );
}
