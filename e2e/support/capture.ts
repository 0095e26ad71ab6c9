import { readData, type ApiClient, type Schemas } from './api-clients';
import type { Phone } from './phone';

export async function typeDigits(phone: Phone, digits: string): Promise<void> {
  for (const digit of digits) {
    await phone.page.getByRole('button', { name: digit, exact: true }).click();
  }
}

export async function updateTask(
  api: ApiClient,
  { id, updatedAt }: Schemas['TaskPublic'],
  changes: Omit<Schemas['TaskUpdate'], 'updatedAt'>,
): Promise<void> {
  const body = { ...changes, updatedAt };
  await readData(api.PATCH('/admin/tasks/{id}', { params: { path: { id } }, body }));
}
