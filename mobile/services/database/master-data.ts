import { eq } from 'drizzle-orm';

import type { Company, Contractor, CostCenter, Field, Task, Unit } from '../../domain/records';
import type { Queries } from './database';
import { companies, contractors, costCenters, fields, tasks, units } from './schema';

export interface TaskWithUnit extends Task {
  unit: Unit;
}

/** The active records, sorted by name. */
export interface MasterData {
  /** Null until the first download has finished. */
  company: Company | null;
  fields: Field[];
  costCenters: CostCenter[];
  contractors: Contractor[];
  tasks: TaskWithUnit[];
}

// SQLite's collations would put "Block 10" before "Block 2", and "Álamo" after "Zarza".
const nameCollator = new Intl.Collator(undefined, { numeric: true });

function sortByName<Row extends { name: string }>(rows: Row[]): Row[] {
  return rows.sort((a, b) => nameCollator.compare(a.name, b.name));
}

export async function getMasterData(db: Queries): Promise<MasterData> {
  const taskRows = await db
    .select()
    .from(tasks)
    .innerJoin(units, eq(units.id, tasks.unitId))
    .where(eq(tasks.active, true));
  return {
    company: (await db.select().from(companies).get()) ?? null,
    fields: sortByName(await db.select().from(fields).where(eq(fields.active, true))),
    costCenters: sortByName(
      await db.select().from(costCenters).where(eq(costCenters.active, true)),
    ),
    contractors: sortByName(
      await db.select().from(contractors).where(eq(contractors.active, true)),
    ),
    tasks: sortByName(taskRows.map((row) => ({ ...row.tasks, unit: row.units }))),
  };
}
