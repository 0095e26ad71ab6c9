import type { Page } from '@playwright/test';

import { findSeriousViolations } from '../support/accessibility';
import { addTally } from '../support/corrections';
import { uploadEntry } from '../support/farm';
import { expect, test } from '../support/fixtures';
import { chooseRecord, getButton, getDialog, pressDialogButton } from '../support/office-controls';
import { YieldReport } from '../support/yield-report';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function confirmWithReason(office: Page, buttonName: string, reason: string): Promise<void> {
  await getDialog(office).getByLabel('Reason').fill(reason);
  await pressDialogButton(office, buttonName);
}

test('entries on every page move to another worker, and back', async ({ office, farm }) => {
  await Promise.all(Array.from({ length: 26 }, () => uploadEntry(farm, { quantity: '1' })));
  const report = new YieldReport(office);
  await report.open('view=entries');

  await office.getByRole('checkbox', { name: 'Select this page' }).check();
  await getButton(office, 'Select all pages').click();
  await expect(office.getByText('26 selected')).toBeVisible();
  await getButton(office, 'Correct').click();
  await chooseRecord(office, 'Worker', 'Diego');
  expect(await findSeriousViolations(office)).toEqual([]);
  await confirmWithReason(office, 'Save correction', 'Wristbands were swapped');
  await expect(report.getTotal('Amount')).toContainText('$31.20');

  await office.goto('/activity');
  await office.getByRole('link', { name: 'Wristbands were swapped' }).click();
  await getButton(office, 'Undo this correction').click();
  await confirmWithReason(office, 'Count again', 'They were not');
  await expect(office.getByText('26 exclusions undone')).toBeVisible();
  await report.open();
  await expect(report.getTotal('Amount')).toContainText('$26.00');
});

test('an error toast does not cover the selection bar', async ({ office, farm }) => {
  await Promise.all(Array.from({ length: 26 }, () => uploadEntry(farm, { quantity: '1' })));
  await new YieldReport(office).open('view=entries');
  await office.getByRole('checkbox', { name: 'Select this page' }).check();
  await office.route('**/admin/**', (route) => route.abort());
  await getButton(office, 'Select all pages').click();
  await office.getByRole('alert').getByRole('button', { name: 'Close' }).waitFor();

  const toast = await office.getByRole('alert').boundingBox();
  const bar = await office.getByRole('group').filter({ hasText: '25 selected' }).boundingBox();

  expect(toast!.y + toast!.height).toBeLessThanOrEqual(bar!.y);
});

test('an excluded entry names who excluded it and why', async ({ office, farm }) => {
  const entryId = await uploadEntry(farm, { quantity: '5' });
  await office.goto(`/yield?entryId=${entryId}`);

  await getButton(office, 'Exclude').click();
  await pressDialogButton(office, 'Exclude');
  await expect(office.getByText('Fill this in.')).toBeVisible();
  await confirmWithReason(office, 'Exclude', 'Training entry');

  await expect(office.getByText(/^Excluded by .+: Training entry$/)).toBeVisible();
  expect(await findSeriousViolations(office)).toEqual([]);
});

test('a tally that is saved again after a lost response counts once', async ({ office, farm }) => {
  await office.goto('/yield/tally');
  await chooseRecord(office, 'Task', farm.boxTask.name);
  await chooseRecord(office, 'Field', farm.field.name);
  await chooseRecord(office, 'Cost centre', farm.costCenter.name);
  await office.getByLabel('Reason').fill('Paper tally');
  await chooseRecord(office, 'Worker, row 1', 'Rosa');
  await office.keyboard.type('10\n');
  await expect(office.getByRole('combobox', { name: 'Worker, row 2' })).toBeFocused();
  await chooseRecord(office, 'Worker, row 2', 'Diego');
  await office.keyboard.type('5');
  expect(await findSeriousViolations(office)).toEqual([]);

  await office.route('**/additions', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await getButton(office, 'Save entries').click();
  await expect(office.getByRole('alert')).toContainText('cannot be reached');
  await getButton(office, 'Save entries').click();

  await expect(office.getByRole('heading', { name: 'Paper tally' })).toBeVisible();
  const report = new YieldReport(office);
  await report.open();
  await expect(report.getTotal('Amount')).toContainText('$16.00');
});

test.describe('work that was entered by hand and then sent by a phone', () => {
  test.beforeEach(async ({ office, farm, adminApi }) => {
    await addTally(adminApi, farm);
    await uploadEntry(farm, { quantity: '11' });
    await office.goto('/yield');
    await office.getByRole('link', { name: 'Review' }).click();
  });

  test('leaves the review list when one side is excluded', async ({ office }) => {
    await getButton(office, 'Show entries').click();
    await office.getByRole('checkbox', { name: 'Select 12 box of Rosa Quispe' }).check();
    expect(await findSeriousViolations(office)).toEqual([]);
    await getButton(office, 'Exclude').click();
    await confirmWithReason(office, 'Exclude', 'The phone was found');

    await expect(office.getByText('Nothing to review')).toBeVisible();
  });

  test('can be accepted with a note', async ({ office }) => {
    await getButton(office, 'Accept').click();
    await office.getByLabel('Note').fill('Morning on paper');
    await pressDialogButton(office, 'Accept');
    await office.getByText('Accepted (1)').click();

    await expect(office.getByRole('listitem').filter({ hasText: 'Rosa' })).toContainText(
      'Morning on paper',
    );
  });
});
