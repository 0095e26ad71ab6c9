import type { Page } from '@playwright/test';

import { findSeriousViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { fillFields, pressDialogButton, saveForm } from '../support/office-controls';

async function submitSignIn(page: Page, email: string, password: string) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

async function renewSignIn(office: Page, password: string) {
  await expect(office.getByText('You were signed out')).toBeVisible();
  await expect(office.getByLabel('Password', { exact: true })).toBeFocused();
  await office.keyboard.type(password);
  await office.keyboard.press('Enter');
  await office.getByRole('dialog', { name: 'Sign in' }).waitFor({ state: 'detached' });
}

test('signing in opens the address that was asked for', async ({ page, logins }) => {
  await page.goto('/yield?view=task');
  await submitSignIn(page, logins.administratorEmail, logins.password);

  await expect(page.getByRole('heading', { name: 'Yield report' })).toBeVisible();
  await expect(page).toHaveURL('/yield?view=task');
});

test('a wrong password is explained and the email is kept', async ({ page, logins }) => {
  await page.goto('/sign-in');
  await submitSignIn(page, logins.administratorEmail, 'wrong password');

  await expect(page.getByRole('alert')).toContainText('The email or password is wrong');
  await expect(page.getByLabel('Email')).toHaveValue(logins.administratorEmail);
});

test('after signing out, pages ask for a sign-in', async ({ office }) => {
  await office.goto('/yield');
  await office.getByRole('button', { name: 'Fundo El Roble' }).click();
  await office.getByRole('menuitem', { name: 'Sign out' }).click();
  await office.waitForURL('/sign-in');

  await office.goto('/yield');

  await expect(office.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('an expired sign-in resumes on the same page', async ({ office, logins }) => {
  await office.goto('/yield');
  await expect(office.getByText('No yield on these dates')).toBeVisible();
  await office.context().clearCookies();

  await office.getByRole('link', { name: 'Fields' }).click();
  await renewSignIn(office, logins.password);

  await expect(office.getByText('No active fields')).toBeVisible();
});

test('a form keeps its text when the sign-in expires', async ({ office, logins }) => {
  await office.goto('/fields/new');
  await fillFields(office, { Name: 'Block 5', Code: 'B5' });
  await office.context().clearCookies();

  await pressDialogButton(office, 'Save');
  await renewSignIn(office, logins.password);
  await saveForm(office);

  await expect(office.getByRole('row', { name: 'Block 5 B5' })).toBeVisible();
});

test('the language chosen before signing in survives a reload', async ({ page }) => {
  await page.goto('/sign-in');
  await page.getByText('Español').click();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Iniciar sesión' })).toBeVisible();
});

test('the sign-in page has no serious accessibility violation', async ({ page }) => {
  await page.goto('/sign-in');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('Enter your password')).toBeVisible();

  expect(await findSeriousViolations(page)).toEqual([]);
});
