import { readData } from '../support/api-clients';
import { ROSA_WRISTBAND } from '../support/farm';
import { expect, test } from '../support/fixtures';

test('a wristband moved offline reaches the server after a restart', async ({
  phone,
  logins,
  adminApi,
  farm,
}) => {
  const { page, controls } = phone;
  const params = { path: { id: farm.workers.diego.id } };
  await phone.signIn(logins);
  await page.getByRole('switch', { name: 'Network off' }).click();
  await phone.pressButton('sessions:tiles.tags');
  await page.getByRole('button', { name: 'Diego Huanca' }).click();
  await page.getByRole('button', { name: 'Wristband of Rosa Quispe' }).click();
  await phone.pressButton('tag-link:move');
  await page.getByText('Wristband linked to Diego Huanca').waitFor();

  await page.reload();
  await expect(page.getByRole('switch', { name: 'Network off' })).toBeChecked();
  await controls.changeSettings({ isNetworkOff: false });

  await expect
    .poll(async () => (await readData(adminApi.GET('/admin/workers/{id}', { params }))).nfcUid)
    .toBe(ROSA_WRISTBAND);
});
