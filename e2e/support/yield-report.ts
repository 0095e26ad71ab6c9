import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

/** Finds the controls of the yield report by their English names. */
export class YieldReport {
  constructor(private readonly page: Page) {}

  async open(query = ''): Promise<void> {
    await this.page.goto(`/yield?${query}`);
  }

  getTotal(label: string): Locator {
    return this.page.getByRole('group', { name: label, exact: true });
  }

  getRows(): Locator {
    return this.page.getByRole('tabpanel').locator('tbody tr');
  }

  async chooseFilter(label: string, option: string): Promise<void> {
    await this.page.getByRole('button', { name: `${label} All` }).click();
    await this.page.getByRole('option', { name: option }).click();
  }

  async showTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Clicks `itemName` in the open export menu, and returns the file's lines without the BOM. */
  async downloadLines(itemName: string): Promise<string[]> {
    const download = this.page.waitForEvent('download');
    await this.page.getByRole('menuitem', { name: itemName }).click();
    const text = await readFile(await (await download).path(), 'utf8');
    return text.trim().split('\n');
  }
}
