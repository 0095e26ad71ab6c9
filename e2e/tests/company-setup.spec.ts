import { expect, test } from '../support/fixtures';
import { chooseRecord, fillFields, saveForm } from '../support/office-controls';

const WRISTBAND = '04A1B2C3D4E580';

test('a new company is set up through the screens until a phone can record', async ({
  office,
  phone,
  logins,
}) => {
  test.slow();
  async function openForm(pageName: string, buttonName: string) {
    await office.getByRole('navigation').getByRole('link', { name: pageName }).click();
    await office.getByRole('heading', { name: pageName, level: 1 }).waitFor();
    await office.getByRole('link', { name: buttonName }).click();
  }

  await office.goto('/');
  await openForm('Fields', 'Add field');
  await fillFields(office, { Name: 'Block 4', Code: 'B4' });
  await saveForm(office);
  await openForm('Cost centres', 'Add cost centre');
  await fillFields(office, { Name: 'Harvest', Code: 'H1' });
  await saveForm(office);
  await openForm('Tasks', 'Add task');
  await fillFields(office, { Name: 'Cherry picking' });
  await chooseRecord(office, 'Unit', 'box');
  await office.getByRole('radio', { name: 'Fixed quantity' }).check();
  await fillFields(office, { 'Quantity per scan': '2' });
  await saveForm(office);
  await openForm('Rates', 'Add rate');
  await chooseRecord(office, 'Task', 'Cherry picking');
  await fillFields(office, { Price: '1,25' });
  await saveForm(office);
  await openForm('Workers', 'Add worker');
  await fillFields(office, { 'Full name': 'Rosa Quispe', 'Wristband UID': '04:a1:b2:c3:d4:e5:80' });
  await saveForm(office);
  await openForm('Supervisors', 'Add supervisor');
  const { supervisorUsername, password } = logins;
  await fillFields(office, {
    Name: 'Elena Soto',
    Username: supervisorUsername,
    Password: password,
  });
  await saveForm(office);

  await phone.signIn(logins);
  await phone.startSession();
  await phone.controls.tapWristband(WRISTBAND);

  await expect(async () => {
    await office.goto('/yield');
    const row = office.getByRole('row', { name: 'Rosa Quispe' });
    await expect(row).toContainText('$2.50', { timeout: 3000 });
  }).toPass();
});
