import type { Mass } from '../../domain/scale/mass';
import type { Queries } from './database';
import { recordedLoad } from './schema';

export async function findRecordedWeight(db: Queries): Promise<Mass | null> {
  return (await db.select().from(recordedLoad).get()) ?? null;
}

export async function deleteRecordedWeight(db: Queries): Promise<void> {
  await db.delete(recordedLoad);
}

export async function storeRecordedWeight(db: Queries, weight: Mass): Promise<void> {
  await deleteRecordedWeight(db);
  await db.insert(recordedLoad).values(weight);
}
