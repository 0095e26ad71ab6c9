import moment from 'moment';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getLocalDate } from '../../domain/dates';
import type { MasterData } from '../../services/database/master-data';
import { ALL_CREWS, useCrewOptions } from '../common/crew-choice';
import { DateTimeField } from '../common/DateTimeField';
import { PickerField, type PickerOption } from '../common/PickerField';
import { useFormatters } from '../common/useFormatters';
import { useIsCompact } from '../common/useIsCompact';
import type { SessionFormValues } from './session-form';

interface SessionFieldsProps {
  control: Control<SessionFormValues>;
  masterData: MasterData;
  hasCrew?: boolean;
}

function toOption({ id, name }: { id: string; name: string }): PickerOption {
  return { value: id, label: name };
}

export function SessionFields({
  control,
  masterData,
  hasCrew = true,
}: SessionFieldsProps): ReactNode {
  const { t } = useTranslation();
  const taskOptions = masterData.tasks.map((task) => ({
    ...toOption(task),
    badge: task.unit.name,
  }));
  const crewOptions = [...useCrewOptions(), { value: ALL_CREWS, label: t('allCrews') }];
  return (
    <View className="gap-2">
      <ChoiceField control={control} name="fieldId" options={masterData.fields.map(toOption)} />
      <ChoiceField control={control} name="taskId" options={taskOptions} />
      <ChoiceField
        control={control}
        name="costCenterId"
        options={masterData.costCenters.map(toOption)}
      />
      <View className="flex-row gap-2">
        {hasCrew && (
          <ChoiceField control={control} name="crew" options={crewOptions} className="flex-[4]" />
        )}
        <WorkDateField control={control} />
      </View>
    </View>
  );
}

interface ChoiceFieldProps {
  control: Control<SessionFormValues>;
  name: Exclude<keyof SessionFormValues, 'date'>;
  options: PickerOption[];
  className?: string;
}

function ChoiceField({ control, name, options, className }: ChoiceFieldProps): ReactNode {
  const { t } = useTranslation('sessions');
  const isCompact = useIsCompact();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: (value) => options.some((option) => option.value === value) },
  });
  return (
    <PickerField
      label={t(`labels.${name}`)}
      isLabelInline={isCompact}
      options={options}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.invalid ? t(`required.${name}`) : undefined}
      className={className}
    />
  );
}

function WorkDateField({ control }: Pick<SessionFieldsProps, 'control'>): ReactNode {
  const { t } = useTranslation('sessions');
  const isCompact = useIsCompact();
  const { today } = useFormatters();
  const { field } = useController({ control, name: 'date' });
  return (
    <DateTimeField
      label={t('labels.date')}
      isLabelInline={isCompact}
      mode="date"
      value={moment(field.value ?? today).toDate()}
      maximumDate={moment(today).endOf('day').toDate()}
      onChange={(value) => {
        const date = getLocalDate(value.getTime());
        field.onChange(date === today ? null : date);
      }}
      className="flex-[3]"
    />
  );
}
