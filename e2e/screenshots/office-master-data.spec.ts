import type { Page } from '@playwright/test';

import { readData } from '../support/api-clients';
import { ROSA_WRISTBAND, uploadEntry } from '../support/farm';
import { test } from '../support/fixtures';
import { RECORD_PAGES, uploadRefusedEntry, uploadWorker } from '../support/master-data';
import {
  chooseAction,
  chooseRecord,
  fillFields,
  getDialog,
  pressDialogButton,
} from '../support/office-controls';
import { openLoadedPage } from '../support/office-loading';
import { saveScreenshot } from '../support/screenshots';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

const OTHER_PAGES = ['workers/review', 'refused-entries', 'cards'];

async function capturePage(office: Page, path: string, name: string) {
  await openLoadedPage(office, path);
  await saveScreenshot(office, name.replace('/', '-'));
}

async function captureText(office: Page, text: string, name: string) {
  await office.getByText(text).first().waitFor();
  await saveScreenshot(office, name);
}

test.describe('with the demo farm', () => {
  test.use({ companyKind: 'demo' });

  test('lists and forms', async ({ office }) => {
    test.slow();
    for (const page of RECORD_PAGES) {
      await capturePage(office, page, page);
      const path = await office.getByRole('table').getByRole('link').first().getAttribute('href');
      await capturePage(office, path!.slice(1), `${page}-record`);
    }
    await openLoadedPage(office, 'workers');
    await office.getByRole('checkbox').nth(2).check();
    await saveScreenshot(office, 'workers-selection');
    await capturePage(office, 'workers?search=nobody', 'workers-no-match');
  });

  test('cards', async ({ office, translateOffice: t }) => {
    await capturePage(office, 'cards?contractorId=own', 'cards');
    const directory = test.info().outputDir;
    await office.pdf({ path: `${directory}/cards-a4.pdf`, preferCSSPageSize: true });
    await office.getByText(t('cards:letter'), { exact: true }).click();
    await office.pdf({ path: `${directory}/cards-letter.pdf`, preferCSSPageSize: true });
  });
});

test('empty pages', async ({ office }) => {
  const pages = [...RECORD_PAGES.filter((page) => page !== 'units'), ...OTHER_PAGES];
  for (const page of pages) await capturePage(office, page, `${page}-empty`);
});

test('failing pages', async ({ office, translateOffice: t }) => {
  await office.route(/\/admin\/(?!me$)/, (route) => route.abort());
  for (const page of [...RECORD_PAGES, ...OTHER_PAGES]) {
    await office.goto(`/${page}`);
    await captureText(office, t('common:states.loadFailed'), `${page.replace('/', '-')}-failing`);
  }
});

test('form states', async ({ office, farm, adminApi, translateOffice: t }) => {
  const { id, updatedAt } = farm.field;
  await office.goto('/tasks/new');
  await pressDialogButton(office, t('common:actions.save'));
  await captureText(office, t('records:checkFields'), 'tasks-form-refused');

  await office.goto(`/fields/${id}`);
  await fillFields(office, { [t('masterData:name')]: 'River block' });
  const body = { code: 'R1', updatedAt };
  await adminApi.PATCH('/admin/fields/{id}', { params: { path: { id } }, body });
  await pressDialogButton(office, t('common:actions.save'));
  await captureText(office, t('records:stale.description'), 'fields-form-stale');
  await pressDialogButton(office, t('common:actions.cancel'));
  await captureText(office, t('records:unsaved.title'), 'fields-form-unsaved');
});

test('rate states', async ({ office, farm, translateOffice: t }) => {
  await uploadEntry(farm, { quantity: '1250' });
  await office.goto('/rates/check');
  await chooseRecord(office, t('rates:task'), farm.boxTask.name);
  await chooseRecord(office, t('rates:contractor'), farm.contractor.name);
  await captureText(office, t('rates:checker.overridden'), 'rates-checker');

  await office.goto(`/rates/new?taskId=${farm.boxTask.id}`);
  await fillFields(office, { [t('rates:price')]: '1,5' });
  await pressDialogButton(office, t('common:actions.save'));
  await captureText(office, t('rates:overlap.action'), 'rates-overlap');

  await office.getByRole('link', { name: t('rates:overlap.action') }).click();
  await captureText(office, t('rates:priceChange.price'), 'rates-price-change');
  await pressDialogButton(office, t('common:actions.save'));
  await captureText(office, t('rates:preview.confirm'), 'rates-preview');
});

test('worker states', async ({ office, farm, translateOffice: t }) => {
  const { diego, mateo } = farm.workers;
  const uidLabel = t('workers:tags.nfc.value');
  await capturePage(office, 'cards', 'cards-missing');
  await capturePage(office, `workers/${diego.id}`, 'workers-record-empty');

  await office.getByRole('button', { name: t('workers:tags.nfc.link') }).click();
  await fillFields(office, { [uidLabel]: '3685287048' });
  await office.keyboard.press('Enter');
  await captureText(office, t('records:fieldErrors.ambiguous_tag'), 'workers-uid-refused');
  await fillFields(office, { [uidLabel]: ROSA_WRISTBAND });
  await office.keyboard.press('Enter');
  await captureText(office, t('workers:move.title', { name: 'Rosa Quispe' }), 'workers-tag-move');

  await office.goto(`/workers/${mateo.id}`);
  const card = office.getByRole('region', { name: t('workers:tags.qr.title') });
  await chooseAction(card, t('workers:tags.qr.replace'));
  await captureText(office, t('workers:tags.qr.replaceWarning'), 'workers-card-replacement');

  await office.goto(`/workers/${mateo.id}/edit`);
  await chooseRecord(office, t('workers:contractor'), farm.contractor.name);
  await captureText(office, t('workers:contractorValidFrom'), 'workers-form');
});

test('reviews', async ({ office, farm, adminApi, translateOffice: t }) => {
  const nationalId = '15.204.318-K';
  await readData(
    adminApi.POST('/admin/workers', { body: { fullName: 'Inés Paredes Mamani', nationalId } }),
  );
  const worker = await uploadWorker(farm, { fullName: 'Inés Paredes', nationalId });
  await uploadWorker(farm, { fullName: 'Tomás Aguilera', contractorId: farm.contractor.id });
  await uploadRefusedEntry(farm, 'Camila Fuentes');
  await uploadRefusedEntry(farm, 'Rosa Quispe');

  await capturePage(office, 'workers', 'workers-review-banner');
  await capturePage(office, `workers/${worker.id}`, 'workers-record-provisional');
  await capturePage(office, 'workers/review', 'workers-review');
  await office
    .getByRole('button', { name: t('workers:review.approve') })
    .first()
    .click();
  await getDialog(office).waitFor();
  await chooseRecord(office, t('workers:review.target'), 'Inés');
  await saveScreenshot(office, 'workers-merge');

  await capturePage(office, 'refused-entries', 'refused-entries');
  await office
    .getByRole('button', { name: t('refusedEntries:mapping.action') })
    .first()
    .click();
  await captureText(office, t('refusedEntries:mapping.description'), 'refused-entries-mapping');
  await office.keyboard.press('Escape');
  await office.getByRole('link', { name: 'Camila Fuentes' }).click();
  await captureText(office, t('refusedEntries:payload'), 'refused-entries-record');
});
