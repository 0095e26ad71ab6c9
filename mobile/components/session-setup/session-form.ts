import { getLocalDate } from '../../domain/dates';
import type { SessionChoices } from '../../domain/records';
import type { MasterData } from '../../services/database/master-data';
import { ALL_CREWS, OWN_WORKERS, toContractorId } from '../common/crew-choice';

export interface SessionFormValues {
  fieldId: string;
  taskId: string;
  costCenterId: string;
  /** A contractor's id, `OWN_WORKERS` or `ALL_CREWS`. */
  crew: string;
  /** Null means today, so that a form left open overnight does not keep yesterday's date. */
  date: string | null;
}

/** Returns `preferredId` if it is still active, or the only record, or an empty string. */
function selectInitialId(records: { id: string }[], preferredId?: string): string {
  const onlyRecord = records.length === 1 ? records[0] : undefined;
  return (records.find(({ id }) => id === preferredId) ?? onlyRecord)?.id ?? '';
}

export function getInitialValues(
  masterData: MasterData,
  choices: SessionChoices | null,
): SessionFormValues {
  const contractor = masterData.contractors.find(({ id }) => id === choices?.contractorFilter);
  return {
    fieldId: selectInitialId(masterData.fields, choices?.fieldId),
    taskId: selectInitialId(masterData.tasks, choices?.taskId),
    costCenterId: selectInitialId(masterData.costCenters, choices?.costCenterId),
    crew: choices?.allCrews ? ALL_CREWS : (contractor?.id ?? OWN_WORKERS),
    date: null,
  };
}

export function toSessionChoices(
  { crew, date, ...ids }: SessionFormValues,
  now: number,
): SessionChoices {
  return {
    ...ids,
    contractorFilter: toContractorId(crew),
    allCrews: crew === ALL_CREWS,
    date: date ?? getLocalDate(now),
  };
}

export function hasChoices(session: SessionChoices, choices: Partial<SessionChoices>): boolean {
  const names = Object.keys(choices) as (keyof SessionChoices)[];
  return names.every((name) => session[name] === choices[name]);
}
