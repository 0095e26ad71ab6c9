import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Returns one line per element that has a serious or critical axe violation. */
export async function findSeriousViolations(page: Page): Promise<string[]> {
  // The default mode opens a second page for cross-origin frames, of which the apps have none.
  // Describing every element that passes would take longer than the checks.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
