import { test } from '../support/fixtures';
import { CONTRACTOR_LIST, KNOWN_CREW, uploadFile } from '../support/imports';
import { waitForMail } from '../support/mail';
import { saveScreenshot } from '../support/screenshots';

test('worker import', async ({ office, farm, translateOffice: t }) => {
  async function saveWhenVisible(name: string, text: string): Promise<void> {
    await office.getByText(text).first().waitFor();
    await saveScreenshot(office, name);
  }

  await uploadFile(office, 'cuadrilla-2026.csv', KNOWN_CREW);
  await office.getByRole('button', { name: t('imports:commit', { count: 2 }) }).click();
  await office.getByText(t('imports:done.description')).waitFor();

  await uploadFile(office, 'sin-encabezados.csv', 'Ana Soto;15.220.331-4\nLuis Paz;14.980.112-9');
  await saveWhenVisible('import-columns-unknown', t('imports:problems.missing_columns'));

  await uploadFile(office, `${farm.contractor.name} cerezas.csv`, CONTRACTOR_LIST);
  await saveWhenVisible('import-preview', t('imports:notices.showRefused'));
  await office.getByRole('button', { name: t('imports:commit', { count: 3 }) }).click();
  await saveWhenVisible('import-committed', t('imports:done.description'));

  await office.goto('/activity');
  await saveWhenVisible('import-activity', t('auditLog:fields.newRowCount'));
  await office.goto('/workers');
  await saveWhenVisible('import-workers', 'Joaquín');
  await office.goto('/workers/import');
  await saveWhenVisible('import-upload', t('imports:recent'));

  await office.route(/imports\/workers\/.+/, async (route) => {
    const detail = await (await route.fetch()).json();
    await route.fulfill({
      json: { ...detail, status: 'processing', layout: null, readRowCount: 12_000 },
    });
  });
  await uploadFile(office, 'temporada.csv', KNOWN_CREW);
  await saveWhenVisible('import-progress', t('imports:progress.reading'));
  await office.unrouteAll({ behavior: 'ignoreErrors' });
});

test('mail', async ({ office, adminApi, logins, translateOffice: t }) => {
  const email = `ana@${logins.companyCode}.example.com`;
  await adminApi.POST('/admin/administrators', { body: { name: 'Ana Soto', email } });
  const invitation = await waitForMail(email);

  await office.goto('/administrators');
  await office.getByText(t('mail:invitation.statuses.sent'), { exact: true }).waitFor();
  await saveScreenshot(office, 'administrators-invited');

  await office.goto(invitation.link);
  await office.getByText(t('mail:choose.welcome')).waitFor();
  await saveScreenshot(office, 'choose-password');

  await office.goto('/forgot-password');
  await office.getByLabel(t('signIn:email')).fill(logins.administratorEmail);
  await office.getByRole('button', { name: t('mail:forgot.submit') }).click();
  await office.getByText(t('mail:forgot.sent', { email: logins.administratorEmail })).waitFor();
  await saveScreenshot(office, 'forgot-password');

  await office.goto('/choose-password');
  await office.getByText(t('mail:expired.title')).waitFor();
  await saveScreenshot(office, 'choose-password-expired');

  await office.setContent((await waitForMail(logins.administratorEmail)).html);
  await saveScreenshot(office, 'mail-password-reset');
});
