import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckboxOutline, IoPricetagsOutline } from 'react-icons/io5';

import type { Schemas } from '../api/client';
import { MenuLink } from '../common/records/MenuLink';
import { RecordsPage } from '../common/records/RecordsPage';
import { useFormat } from '../common/useFormat';
import { TaskForm } from './TaskForm';

type Task = Schemas['TaskDetail'];

export function TasksPage(): ReactNode {
  const { t } = useTranslation('masterData');
  const format = useFormat();

  function describeMode({ captureMode, fixedQuantity }: Task): string {
    const label = t(`tasks.modes.${captureMode}.label`);
    const hasQuantity = captureMode === 'fixed' && fixedQuantity !== null;
    return hasQuantity ? `${label} · ${format.quantity(fixedQuantity, 0)}` : label;
  }

  function describeRange({ minimumQuantity, maximumQuantity }: Task): string {
    const minimum = minimumQuantity && format.quantity(minimumQuantity, 0);
    const maximum = maximumQuantity && format.quantity(maximumQuantity, 0);
    if (minimum && maximum) return `${minimum} – ${maximum}`;
    if (minimum) return `≥ ${minimum}`;
    return maximum ? `≤ ${maximum}` : '–';
  }

  return (
    <RecordsPage
      path="/admin/tasks"
      icon={IoCheckboxOutline}
      texts={t('tasks', { returnObjects: true })}
      columns={[
        { accessor: 'name', title: t('name'), sortable: true },
        { accessor: 'unitName', title: t('tasks.unit'), sortable: true },
        { accessor: 'captureMode', title: t('tasks.mode'), sortable: true, render: describeMode },
        { accessor: 'range', title: t('tasks.range'), render: describeRange },
      ]}
      Form={TaskForm}
      renderMenuItems={({ id }) => (
        <MenuLink to={`/rates?taskId=${id}`} icon={IoPricetagsOutline}>
          {t('tasks.showRates')}
        </MenuLink>
      )}
    />
  );
}
