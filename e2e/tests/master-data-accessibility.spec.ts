import type { Page } from '@playwright/test';

import { findSeriousViolations } from '../support/accessibility';
import { uploadEntry } from '../support/farm';
import { expect, test } from '../support/fixtures';
import { RECORD_PAGES, uploadRefusedEntry, uploadWorker } from '../support/master-data';
import { openLoadedPage } from '../support/office-loading';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function findViolationsAt(office: Page, paths: string[]): Promise<string[]> {
  test.slow();
  const violations: string[] = [];
  for (const path of paths) {
    await openLoadedPage(office, path);
    violations.push(...(await findSeriousViolations(office)).map((line) => `/${path} ${line}`));
  }
  return violations;
}

test('the lists have no serious accessibility violation', async ({ office, farm }) => {
  await uploadWorker(farm, { fullName: 'Inés Paredes' });
  await uploadRefusedEntry(farm, 'Rosita');

  const paths = [...RECORD_PAGES, 'workers/review', 'refused-entries'];

  expect(await findViolationsAt(office, paths)).toEqual([]);
});

test('the forms have no serious accessibility violation', async ({ office, farm }) => {
  const paths = [...RECORD_PAGES.map((page) => `${page}/new`), `rates/${farm.rate.id}/price`];

  expect(await findViolationsAt(office, paths)).toEqual([]);
});

test('the other pages have no serious accessibility violation', async ({ office, farm }) => {
  await uploadEntry(farm, { quantity: '10' });

  const paths = [`workers/${farm.workers.rosa.id}`, 'rates/check', 'cards'];

  expect(await findViolationsAt(office, paths)).toEqual([]);
});
