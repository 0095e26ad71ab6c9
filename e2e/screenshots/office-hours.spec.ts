import { enableCrewClock } from '../support/crew-clock';
import { test } from '../support/fixtures';
import { openLoadedPage } from '../support/office-loading';
import { saveScreenshot } from '../support/screenshots';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test.describe('with the demo farm', () => {
  test.use({ companyKind: 'demo' });

  test('Hours', async ({ office, translateOffice: t }) => {
    await openLoadedPage(office, '/hours?page=3');
    await office.getByRole('checkbox').nth(2).check();
    await saveScreenshot(office, 'hours');

    await office.getByRole('row').last().getByRole('link').click();
    await office.getByText(t('hours:events.clockIn')).waitFor();
    await office.getByRole('button', { name: t('common:actions.save') }).click();
    await office.getByText(t('records:checkFields')).waitFor();
    await saveScreenshot(office, 'hours-correction');
  });
});

test('Hours of a new company', async ({ office, adminApi }) => {
  await enableCrewClock(adminApi);
  await openLoadedPage(office, '/hours');
  await saveScreenshot(office, 'hours-empty');

  await openLoadedPage(office, '/hours/new');
  await saveScreenshot(office, 'hours-add');
});
