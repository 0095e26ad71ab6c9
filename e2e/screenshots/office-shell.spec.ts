import { expect, test } from '../support/fixtures';
import { saveScreenshot } from '../support/screenshots';

test('sign-in', async ({ page, translateOffice: t }) => {
  await page.goto('/sign-in');
  const submitButton = page.getByRole('button', { name: t('signIn:submit') });
  await expect(submitButton).toBeVisible();
  await saveScreenshot(page, 'sign-in');

  await page.getByLabel(t('signIn:email')).fill(`${crypto.randomUUID().slice(0, 8)}@example.com`);
  await page.getByLabel(t('signIn:password')).fill('wrong password');
  await submitButton.click();
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot(page, 'sign-in-refused');
});

test('expired sign-in', async ({ office, translateOffice: t }) => {
  await office.goto('/fields/new');
  await office.getByLabel(t('masterData:name'), { exact: true }).fill('Block 5');
  await office.context().clearCookies();
  await office.getByRole('button', { name: t('common:actions.save') }).click();
  await expect(office.getByText(t('signIn:expired'))).toBeVisible();
  await saveScreenshot(office, 'sign-in-expired');
});

test('shell', async ({ office, translateOffice: t }) => {
  await office.goto('/no-such-page');
  await office.getByRole('button', { name: 'Fundo El Roble' }).click();
  await expect(office.getByRole('menu')).toHaveCSS('opacity', '1');
  await saveScreenshot(office, 'not-found');

  await office.route('**/assets/YieldReportPage*', (route) => route.abort());
  await office.goto('/yield');
  await expect(office.getByText(t('common:crash.title'))).toBeVisible();
  await saveScreenshot(office, 'page-failed');
});
