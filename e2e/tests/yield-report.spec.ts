import { findSeriousViolations } from '../support/accessibility';
import { getDate } from '../support/crew-clock';
import { uploadEntry } from '../support/farm';
import { test as base, expect } from '../support/fixtures';
import { uploadRefusedEntry } from '../support/master-data';
import { YieldReport } from '../support/yield-report';

const YESTERDAY = getDate(-1);

const test = base.extend<{ report: YieldReport }>({
  // Rosa earned 10.00 yesterday. Today Diego earned 6.00, and Mateo picked 2.5 kg with no rate.
  report: async ({ office, farm }, use) => {
    const { mateo, diego } = farm.workers;
    await uploadEntry(farm, { quantity: '10', date: YESTERDAY });
    await uploadEntry(farm, { quantity: '5', worker: diego });
    await uploadEntry(farm, { quantity: '2.5', worker: mateo, task: farm.weightTask });
    const report = new YieldReport(office);
    await report.open();
    await use(report);
  },
});

test('each unit and the amount have a total', async ({ report }) => {
  await expect(report.getTotal('Amount')).toContainText('$16.00');
  await expect(report.getTotal('Yield (box)')).toContainText('15');
  await expect(report.getTotal('Yield (kg)')).toContainText('2.50');
});

test('each filter narrows the report', async ({ report, office, adminApi }) => {
  await adminApi.POST('/admin/fields', { body: { name: 'Block 9', code: 'B9' } });
  await adminApi.POST('/admin/cost-centers', { body: { name: 'Packing', code: 'P1' } });
  await report.open();
  const cases: [string, string, RegExp[]][] = [
    ['Task', 'Blueberry picking', [/Mateo/]],
    ['Field', 'Block 9', []],
    ['Contractor', 'Valle Verde', [/Diego/]],
    ['Cost centre', 'Packing', []],
    ['Contractor', 'Own workers', [/Rosa/, /Mateo/]],
    ['Worker', 'Rosa Quispe', [/Rosa/]],
  ];

  for (const [filter, option, expectedRows] of cases) {
    await expect(report.getRows()).toHaveCount(3);
    await report.chooseFilter(filter, option);
    await expect(report.getRows()).toHaveText(expectedRows);
    await office.getByRole('button', { name: 'Clear filters' }).click();
  }
});

test('a date preset narrows the report', async ({ report, office }) => {
  await office.getByRole('button', { name: 'Dates' }).click();
  await office.getByRole('button', { name: 'Yesterday' }).click();

  await expect(report.getRows()).toHaveText([/Rosa/]);
});

test('a filter is searched and chosen by keyboard', async ({ report, office }) => {
  await office.getByRole('button', { name: 'Worker All' }).press('Enter');
  await expect(office.getByLabel('Search: Worker')).toBeFocused();
  await office.keyboard.type('huanca');
  await expect(office.getByRole('option')).toHaveText(['Diego Huanca']);
  await office.keyboard.press('ArrowDown');
  await office.keyboard.press('Enter');

  await expect(report.getRows()).toHaveText([/Diego/]);
});

test('filters survive a reload', async ({ report, office }) => {
  await report.chooseFilter('Contractor', 'Valle Verde');

  await office.reload();

  await expect(office.getByRole('button', { name: 'Contractor Valle Verde' })).toBeVisible();
  await expect(report.getTotal('Amount')).toContainText('$6.00');
});

test('a group leads to its entries, and an entry to its price', async ({ report, office }) => {
  await report.showTab('Contractors');
  await office.getByRole('link', { name: 'Valle Verde' }).click();
  await office.getByRole('tabpanel').getByRole('button', { name: 'Diego Huanca' }).press('Enter');

  await expect(office.getByRole('dialog')).toContainText('$1.20 per box');
});

test('the CSV has the entries of the filtered report', async ({ report, office, farm }) => {
  const entryId = await uploadEntry(farm, { quantity: '3', worker: farm.workers.diego });
  await report.chooseFilter('Contractor', 'Valle Verde');
  await office.getByRole('button', { name: 'Export CSV' }).click();

  const [, ...rows] = await report.downloadLines('Every entry');

  expect(rows).toEqual([
    expect.stringContaining(',5,box,1.2,6.00,USD,'),
    expect.stringMatching(`,3,box,1.2,3.60,USD,.*${entryId}`),
  ]);
});

test('the CSV of totals can use a decimal comma', async ({ report, office }) => {
  await report.showTab('Contractors');
  await office.getByRole('button', { name: 'Export CSV' }).click();
  await office.getByRole('menuitemradio', { name: 'A decimal comma' }).click();

  expect(await report.downloadLines('Totals by contractor')).toEqual([
    'Contractor;Entries;Entries with no rate;Yield (box);Yield (kg);Amount (USD)',
    'Valle Verde;1;0;5;;6,00',
    'Own workers;2;1;10;2,5;10,00',
  ]);
});

test("adding a missing rate makes the report's amount right", async ({ report, office }) => {
  await expect(office.getByText('1 entry has no rate')).toBeVisible();
  await office.getByRole('button', { name: 'Review' }).click();
  await office.getByRole('link', { name: 'Add rate' }).click();

  await office.getByRole('textbox', { name: /^Price/ }).fill('0.80');
  await office.getByRole('button', { name: 'Save' }).click();
  await office.getByRole('button', { name: 'Save and reprice' }).click();

  await expect(report.getTotal('Amount')).toContainText('$18.00');
  await expect(office.getByText('1 entry has no rate')).toBeHidden();
});

test('a report that failed to load can be tried again', async ({ report, office }) => {
  await office.route('**/admin/reports/**', (route) => route.abort());
  await report.open();
  await expect(office.getByRole('alert')).toContainText('The server cannot be reached');
  await office.unrouteAll();

  await office.getByRole('button', { name: 'Try again' }).click();

  await expect(report.getTotal('Amount')).toContainText('$16.00');
});

test('the report warns of refused entries, which its totals lack', async ({ office, farm }) => {
  await uploadRefusedEntry(farm, 'Rosita');
  await office.goto('/yield');

  await office.getByRole('link', { name: 'Review' }).click();

  await expect(office.getByRole('link', { name: 'Rosita' })).toBeVisible();
});

test('the report warns of a phone that still holds entries', async ({ office, farm }) => {
  await farm.phoneApi.POST('/auth/refresh', { body: { pendingCount: 3 } });

  await office.goto('/yield');

  await expect(office.getByRole('link', { name: '1 phone not reporting' })).toBeVisible();
});

test('the report has no serious accessibility violation', async ({ report, office }) => {
  // A dialog that is still fading in would fail the contrast rule.
  await office.emulateMedia({ reducedMotion: 'reduce' });
  await expect(report.getRows()).toHaveCount(3);
  expect(await findSeriousViolations(office)).toEqual([]);

  await office.getByRole('button', { name: 'Review' }).click();
  await expect(office.getByRole('link', { name: 'Add rate' })).toBeVisible();
  expect(await findSeriousViolations(office)).toEqual([]);

  await office.getByRole('link', { name: 'Show the entries' }).click();
  await office.getByRole('tabpanel').getByRole('button', { name: 'Mateo Rojas' }).click();
  await expect(office.getByRole('heading', { name: 'History' })).toBeVisible();
  expect(await findSeriousViolations(office)).toEqual([]);
});
