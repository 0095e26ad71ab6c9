import { test, type Page } from '@playwright/test';

import { resolveFromRoot } from '../../dev/tooling/paths';

/** Writes `screenshots/<project>/<name>.png`. The project sets the size and the language. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({
    path: resolveFromRoot(`screenshots/${test.info().project.name}/${name}.png`),
    animations: 'disabled',
    fullPage: true,
  });
}
