import { uploadEntry } from '../support/farm';
import { expect, test } from '../support/fixtures';
import {
  chooseAction,
  chooseRecord,
  fillFields,
  getDialog,
  pressDialogButton,
} from '../support/office-controls';

test('a price change is previewed, then ends one rate and starts the next', async ({
  office,
  farm,
}) => {
  await uploadEntry(farm, { quantity: '10' });
  await office.goto('/rates');
  await chooseAction(office.getByRole('row', { name: 'All workers' }), 'Change price from a date');
  await fillFields(office, { 'New price': '1.5' });

  await pressDialogButton(office, 'Save');

  await expect(getDialog(office)).toContainText(/1 entry.*\$10\.00.*\$15\.00.*Valle Verde/);
  await pressDialogButton(office, 'Save and reprice');
  await expect(office.getByRole('row', { name: 'All workers' })).toContainText([
    /Expired.*\$1\.00/,
    /Current.*\$1\.50/,
  ]);
});

test('cancelling the preview saves nothing', async ({ office, farm, adminApi }) => {
  const { id } = farm.rate;
  await office.goto(`/rates/${id}`);
  await fillFields(office, { Price: '9' });
  await pressDialogButton(office, 'Save');
  await office.getByText('No recorded amount changes').waitFor();

  await pressDialogButton(office, 'Cancel');

  await expect(getDialog(office).getByLabel('Price')).toHaveValue('9');
  const { data } = await adminApi.GET('/admin/rates/{id}', { params: { path: { id } } });
  expect(data!.pricePerUnit).toBe('1.0000');
});

test('an overlap names the other rate', async ({ office, farm }) => {
  await office.goto(`/rates/new?taskId=${farm.boxTask.id}&contractorId=${farm.contractor.id}`);
  await fillFields(office, { Price: '2' });

  await pressDialogButton(office, 'Save');

  await expect(getDialog(office).getByRole('alert')).toContainText('$1.20 / box (From 1 Jan 2020)');
});

test('an overlap leads to a price change with the typed price', async ({ office, farm }) => {
  await office.goto(`/rates/new?taskId=${farm.boxTask.id}`);
  await fillFields(office, { Price: '2.5' });
  await pressDialogButton(office, 'Save');

  await getDialog(office).getByRole('alert').getByRole('link').click();

  await expect(office.getByLabel('New price', { exact: true })).toHaveValue('2.5');
});

test('a price typed with a thousands separator is refused', async ({ office, farm }) => {
  await office.goto(`/rates/new?taskId=${farm.weightTask.id}`);
  const price = getDialog(office).getByLabel('Price');
  await price.pressSequentially('1,500');

  await pressDialogButton(office, 'Save');

  await expect(price).toHaveAccessibleDescription(/no thousands separator/);
});

test("the checker shows a contractor's rate over the general one", async ({ office, farm }) => {
  await office.goto('/rates/check');

  await chooseRecord(office, 'Task', farm.boxTask.name);
  await chooseRecord(office, 'Contractor', farm.contractor.name);

  await expect(office.getByRole('group', { name: 'This work pays' })).toContainText('$1.20 / box');
});
