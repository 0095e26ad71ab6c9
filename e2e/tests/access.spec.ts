import { findSeriousViolations } from '../support/accessibility';
import { createAdministratorClient, createSupervisorClient } from '../support/api-clients';
import { expect, test } from '../support/fixtures';
import { fillFields, getButton, saveForm } from '../support/office-controls';
import { openLoadedPage } from '../support/office-loading';

const NEW_PASSWORD = 'a longer password';

test('a supervisor added in the office can sign in', async ({ office, logins }) => {
  await office.goto('/supervisors/new');
  await fillFields(office, { Name: 'Marco Riquelme', Username: 'marco', Password: NEW_PASSWORD });
  await saveForm(office);

  const supervisorLogins = { ...logins, supervisorUsername: 'marco', password: NEW_PASSWORD };
  await expect(createSupervisorClient(supervisorLogins)).resolves.toBeDefined();
});

test('editing a supervisor without a new password keeps them signed in', async ({
  office,
  farm,
}) => {
  await office.goto(`/supervisors/${farm.supervisor.id}`);
  await office.getByRole('switch', { name: 'Can link tags' }).uncheck();
  await saveForm(office);

  const { data } = await farm.phoneApi.POST('/auth/refresh');
  expect(data!.supervisor.canLinkTags).toBe(false);
});

test('a phone that the office signs out must sign in again', async ({
  office,
  phone,
  logins,
  farm,
}) => {
  await phone.signIn(logins);
  await office.goto('/phones?sort=lastContactAt&direction=desc');

  await office.getByRole('button', { name: 'Sign this phone out' }).first().click();
  await office.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await office
    .getByRole('row', { name: `${farm.supervisor.name} Phone` })
    .getByText('Signed out')
    .waitFor();
  await phone.page.reload();

  await expect(phone.page.getByText('Sign in again to continue')).toBeVisible();
});

test('the last administrator cannot be deactivated', async ({ office }) => {
  await office.goto('/administrators');
  await office.getByRole('button', { name: 'Actions for' }).click();
  await office.getByRole('menuitem', { name: 'Deactivate' }).click();

  await expect(office.getByText('at least one active administrator')).toBeVisible();
});

test('an administrator changes their own password', async ({ office, logins }) => {
  await office.goto('/settings');
  await fillFields(office, { 'Current password': logins.password, 'New password': NEW_PASSWORD });
  await office.getByRole('button', { name: 'Change password' }).click();
  await office.getByText('Your password was changed').waitFor();

  const newLogins = { ...logins, password: NEW_PASSWORD };
  await expect(createAdministratorClient(newLogins)).resolves.toBeDefined();
});

test('Activity shows who changed a company setting, from what to what', async ({ office }) => {
  await office.goto('/settings');
  await fillFields(office, { 'Company name': 'Fundo El Maitén' });
  await getButton(office, 'Save').click();
  await office.getByText('Saved', { exact: true }).waitFor();

  await office.getByRole('link', { name: 'Activity' }).click();

  await expect(office.getByRole('row').nth(1)).toContainText(
    /admin.*Name Fundo El Roble.*Fundo El Maitén/,
  );
});

test('the language chosen in Settings survives a reload', async ({ office }) => {
  await office.goto('/settings');
  await office.getByRole('radiogroup').getByText('Português').click();

  await office.reload();

  await expect(office.getByRole('heading', { level: 1 })).toHaveText('Configurações');
});

test.describe('with the demo farm', () => {
  test.use({ companyKind: 'demo', contextOptions: { reducedMotion: 'reduce' } });

  const paths = [
    '/today',
    '/supervisors',
    '/supervisors/new',
    '/administrators',
    '/administrators/new',
    '/phones',
    '/activity',
    '/settings',
  ];
  for (const path of paths) {
    test(`${path} has no serious accessibility violation`, async ({ office }) => {
      await openLoadedPage(office, path);

      expect(await findSeriousViolations(office)).toEqual([]);
    });
  }
});
