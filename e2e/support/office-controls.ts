import type { Locator, Page } from '@playwright/test';

export function getButton(container: Page | Locator, name: string): Locator {
  return container.getByRole('button', { name, exact: true });
}

/** Returns the topmost drawer or dialog. */
export function getDialog(office: Page): Locator {
  return office.getByRole('dialog').last();
}

export async function pressDialogButton(office: Page, name: string): Promise<void> {
  await getButton(getDialog(office), name).click();
}

export async function fillFields(office: Page, textByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textByLabel)) {
    await office.getByLabel(label, { exact: true }).fill(text);
  }
}

/** Searches a record picker for `text`, and chooses the first match. */
export async function chooseRecord(office: Page, label: string, text: string): Promise<void> {
  await office.getByRole('combobox', { name: label, exact: true }).fill(text);
  await office.getByRole('option', { name: text }).first().click();
}

/** Saves the open form, and waits for its drawer to close. */
export async function saveForm(office: Page): Promise<void> {
  await pressDialogButton(office, 'Save');
  await office.getByRole('dialog').waitFor({ state: 'detached' });
}

/** Opens the menu of a table row or card, and chooses the item `name`. */
export async function chooseAction(container: Locator, name: string): Promise<void> {
  await container.locator('[aria-haspopup="menu"]').click();
  await container.page().getByRole('menuitem', { name }).click();
}
