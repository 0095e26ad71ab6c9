import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconType } from 'react-icons';
import { IoCreateOutline } from 'react-icons/io5';
import { useLocation } from 'react-router';

import { EmptyState } from '../EmptyState';
import { PageHeader } from '../PageHeader';
import { AddButton } from './AddButton';
import { ListFilters } from './ListFilters';
import { MenuLink } from './MenuLink';
import { getPagePath, useRecordList, type RecordOf, type RecordPath } from './record-api';
import { RecordDrawer, type RecordFormProps } from './RecordDrawer';
import { RecordListCard } from './RecordListCard';
import type { RecordTableProps } from './RecordTable';
import { ActivationMenuItem, RowMenu } from './RowMenu';
import { createStatusColumn } from './StatusBadge';
import { useActivation } from './useActivation';
import { useListState } from './useListState';

interface RecordTexts {
  title: string;
  description: string;
  search: string;
  add: string;
  edit: string;
  emptyTitle: string;
  emptyDescription: string;
}

interface RecordsPageProps<Path extends RecordPath> {
  path: Path;
  icon: IconType;
  texts: RecordTexts;
  /** The first column is the record's name, by which the list is sorted at first. */
  columns: RecordTableProps<RecordOf<Path>>['columns'];
  Form: ComponentType<RecordFormProps<Path>>;
  /** Items of a row's menu besides Edit and Deactivate. */
  renderMenuItems?: (record: RecordOf<Path>) => ReactNode;
}

/** The list and form of one kind of master record. Its route is `<page path>/:recordId?`. */
export function RecordsPage<Path extends RecordPath>(props: RecordsPageProps<Path>): ReactNode {
  const { path, icon, texts, columns, Form, renderMenuItems } = props;
  const { t } = useTranslation('records');
  const { search } = useLocation();
  const nameKey = columns[0].accessor as keyof RecordOf<Path>;
  const list = useListState(String(nameKey));
  const query = useRecordList(path, list.query);
  const toggleActive = useActivation(path);
  const pagePath = getPagePath(path);

  function renderActions(record: RecordOf<Path>): ReactNode {
    const name = String(record[nameKey]);
    return (
      <RowMenu name={name}>
        <MenuLink to={{ pathname: `${pagePath}/${record.id}`, search }} icon={IoCreateOutline}>
          {t('edit')}
        </MenuLink>
        {renderMenuItems?.(record)}
        <ActivationMenuItem active={record.active} onClick={() => toggleActive(record, name)} />
      </RowMenu>
    );
  }

  return (
    <>
      <PageHeader title={texts.title} description={texts.description}>
        <AddButton pagePath={pagePath}>{texts.add}</AddButton>
      </PageHeader>
      <ListFilters list={list} searchLabel={texts.search} />
      <RecordListCard
        list={list}
        query={query}
        pagePath={pagePath}
        columns={[...columns, createStatusColumn()]}
        renderActions={renderActions}
        emptyState={
          <EmptyState icon={icon} title={texts.emptyTitle} description={texts.emptyDescription} />
        }
      />
      <RecordDrawer path={path} texts={texts} Form={Form} />
    </>
  );
}
