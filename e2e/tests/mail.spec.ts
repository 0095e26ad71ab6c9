import type { Page } from '@playwright/test';

import { findSeriousViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { waitForMail } from '../support/mail';

async function choosePassword(page: Page, link: string): Promise<void> {
  await page.goto(link);
  await page.getByLabel('New password', { exact: true }).fill('a brand new password');
  expect(await findSeriousViolations(page)).toEqual([]);
  await page.getByRole('button', { name: 'Save and sign in' }).click();
}

test('a forgotten password is replaced through a link that works once', async ({
  page,
  logins,
}) => {
  await page.goto('/sign-in');
  await page.getByRole('link', { name: 'Forgot your password?' }).click();
  await page.getByRole('heading', { name: 'Reset your password' }).waitFor();
  await page.getByLabel('Email').fill(logins.administratorEmail);
  expect(await findSeriousViolations(page)).toEqual([]);
  await page.getByRole('button', { name: 'Send the link' }).click();
  const { link } = await waitForMail(logins.administratorEmail);

  await choosePassword(page, link);

  await expect(page).toHaveURL('/today');
  await page.goto(link);
  await expect(page.getByRole('heading', { name: 'This link no longer works' })).toBeVisible();
});

test('an invited administrator chooses a password and is signed in', async ({ office, logins }) => {
  const email = `ana@${logins.companyCode}.example.com`;
  await office.goto('/administrators/new');
  await office.getByLabel('Name', { exact: true }).fill('Ana Soto');
  await office.getByLabel('Email', { exact: true }).fill(email);
  await office.getByRole('button', { name: 'Save' }).click();
  await expect(office.getByRole('row', { name: /Ana Soto/ })).toContainText('Sent');

  await choosePassword(office, (await waitForMail(email)).link);

  await expect(office.getByRole('button', { name: /Ana Soto/ })).toBeVisible();
});

test('the choice of the daily summary is kept', async ({ office }) => {
  await office.goto('/settings');
  const toggle = office.getByRole('switch', { name: /Email me every morning/ });

  await toggle.press('Space');
  await office.getByText('Saved').waitFor();
  await office.reload();

  await expect(toggle).toBeChecked();
});
