import { expect, type Page } from '@playwright/test';

/** Opens a back-office page, and waits until its data has replaced the loading placeholders. */
export async function openLoadedPage(office: Page, path: string): Promise<void> {
  await office.goto(path, { waitUntil: 'networkidle' });
  await office.locator('h1').waitFor();
  await expect(office.locator('.mantine-Skeleton-root')).toHaveCount(0);
}
