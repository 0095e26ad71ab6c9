import { Anchor, Box, Group, Stack, Text } from '@mantine/core';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCreateOutline } from 'react-icons/io5';
import { Link } from 'react-router';

import { Card } from '../common/Card';
import { QueryState } from '../common/QueryState';
import { AddButton } from '../common/records/AddButton';
import { MenuLink } from '../common/records/MenuLink';
import { getPagePath, useRecordList, type RecordOf } from '../common/records/record-api';
import { RecordDrawer, type RecordFormProps } from '../common/records/RecordDrawer';
import { ActivationMenuItem, RowMenu } from '../common/records/RowMenu';
import { StatusBadge } from '../common/records/StatusBadge';
import { useActivation } from '../common/records/useActivation';

type TermsPath = '/admin/wage-rules' | '/admin/commissions';

interface TermsCardProps<Path extends TermsPath> {
  path: Path;
  texts: { title: string; add: string; edit: string; empty: string };
  describe: (record: RecordOf<Path>) => { title: string; caption: string };
  Form: ComponentType<RecordFormProps<Path>>;
}

const LIST_QUERY = { sort: 'validFrom', direction: 'desc', limit: 1000 };

/** A settings card that lists dated terms, newest first. */
export function TermsCard<Path extends TermsPath>(props: TermsCardProps<Path>): ReactNode {
  const { path, texts, describe, Form } = props;
  const { t } = useTranslation('records');
  const query = useRecordList(path, LIST_QUERY);
  const toggleActive = useActivation(path);
  const pagePath = `/settings${getPagePath(path)}`;

  function renderRecord(record: RecordOf<Path>): ReactNode {
    const { title, caption } = describe(record);
    const recordPath = `${pagePath}/${record.id}`;
    return (
      <Group key={record.id} gap="xs" wrap="nowrap">
        <Box flex={1}>
          <Anchor component={Link} to={recordPath} c="inherit" preventScrollReset>
            {title}
          </Anchor>
          <Text size="xs" c="dimmed">
            {caption}
          </Text>
        </Box>
        {!record.active && <StatusBadge active={false} />}
        <RowMenu name={title}>
          <MenuLink to={recordPath} icon={IoCreateOutline}>
            {t('edit')}
          </MenuLink>
          <ActivationMenuItem active={record.active} onClick={() => toggleActive(record, title)} />
        </RowMenu>
      </Group>
    );
  }

  return (
    <Card
      title={texts.title}
      actions={
        <AddButton pagePath={pagePath} size="xs" variant="default">
          {texts.add}
        </AddButton>
      }
    >
      <QueryState query={query}>
        {({ items }) =>
          items.length > 0 ? (
            <Stack gap="sm">{items.map(renderRecord)}</Stack>
          ) : (
            <Text size="sm" c="dimmed">
              {texts.empty}
            </Text>
          )
        }
      </QueryState>
      <RecordDrawer path={path} pagePath={pagePath} texts={texts} Form={Form} />
    </Card>
  );
}
