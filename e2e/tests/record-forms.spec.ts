import { readData } from '../support/api-clients';
import { expect, test } from '../support/fixtures';
import {
  chooseAction,
  fillFields,
  getDialog,
  pressDialogButton,
  saveForm,
} from '../support/office-controls';

test('a refused value is shown at its field, and the typed text stays', async ({
  office,
  farm,
}) => {
  await office.goto('/fields/new');
  await fillFields(office, { Name: 'Block 5', Code: farm.field.code });

  await pressDialogButton(office, 'Save');

  const dialog = getDialog(office);
  await expect(dialog.getByLabel('Code')).toHaveAccessibleDescription(/already in use/);
  await expect(dialog.getByLabel('Name')).toHaveValue('Block 5');
});

test('closing a form with unsaved text asks first', async ({ office }) => {
  await office.goto('/fields/new');
  await fillFields(office, { Name: 'Block 5' });

  await office.keyboard.press('Escape');
  await pressDialogButton(office, 'Keep editing');

  await expect(getDialog(office).getByLabel('Name')).toHaveValue('Block 5');
});

test("a stale edit is saved only on top of the colleague's", async ({ office, farm, adminApi }) => {
  const { id, updatedAt } = farm.field;
  await office.goto(`/fields/${id}`);
  await fillFields(office, { Name: 'River block' });
  await adminApi.PATCH('/admin/fields/{id}', {
    params: { path: { id } },
    body: { code: 'R1', updatedAt },
  });

  await pressDialogButton(office, 'Save');
  await pressDialogButton(office, 'Load their changes');
  await expect(getDialog(office).getByLabel('Code')).toHaveValue('R1');
  await saveForm(office);

  await expect(office.getByRole('row', { name: 'River block R1' })).toBeVisible();
});

test('a stale edit of the settings keeps the typed text', async ({ office, adminApi }) => {
  const { updatedAt } = (await readData(adminApi.GET('/admin/me'))).company;
  await office.goto('/settings');
  await office.getByLabel('Company name').fill('Fundo Los Aromos');
  await adminApi.PATCH('/admin/company', { body: { currency: 'EUR', updatedAt } });

  await office.getByRole('button', { name: 'Save' }).click();
  await office.getByRole('button', { name: 'Load their changes' }).click();

  await expect(office.getByRole('combobox', { name: 'Currency' })).toHaveValue(/EUR/);
  await expect(office.getByLabel('Company name')).toHaveValue('Fundo Los Aromos');
});

test('search and sort survive a reload', async ({ office, farm }) => {
  const names = office.getByRole('table').getByRole('link');
  await office.goto('/workers');
  await office.getByRole('searchbox').fill('ro');
  await office.getByRole('table').getByText('Name', { exact: true }).click();
  await expect(office).toHaveURL(/search=ro.*direction=desc/);

  await office.reload();

  const { rosa, mateo } = farm.workers;
  await expect(names).toContainText([rosa.fullName, mateo.fullName]);
  await expect(names).toHaveCount(2);
});

test('a deactivated record moves to the inactive list', async ({ office, farm }) => {
  const row = office.getByRole('row', { name: farm.field.name });
  await office.goto('/fields');

  await chooseAction(row, 'Deactivate');

  await expect(office.getByText('No active fields')).toBeVisible();
  await office.getByRole('button', { name: 'Status' }).click();
  await office.getByRole('option', { name: 'Inactive' }).click();
  await expect(row).toContainText('Inactive');
});
