import type { Locator, Page } from '@playwright/test';

import type { Logins } from './api-clients';
import { ControlPanel } from './control-panel';
import { getEnvironment } from './environment';
import { saveScreenshot } from './screenshots';
import { translate, type TranslationValues } from './translations';

// React Native animates from JavaScript, which Playwright can neither detect nor finish.
const ANIMATION_MILLISECONDS = 400;

interface SessionChoices {
  field?: string;
  task?: string;
  costCenter?: string;
  crew?: string;
}

/** The phone's preview, with its texts in the browser context's language. */
export class Phone {
  readonly controls: ControlPanel;

  constructor(
    readonly page: Page,
    readonly language: string,
  ) {
    this.controls = new ControlPanel(page);
  }

  translate(key: string, values?: TranslationValues): string {
    return translate('mobile', this.language, key, values);
  }

  async open(): Promise<void> {
    await this.page.goto(`${getEnvironment().phoneUrl}/?hideControls`);
  }

  findButton(key: string, values?: TranslationValues): Locator {
    return this.page.getByRole('button', { name: this.translate(key, values), exact: true });
  }

  async pressButton(key: string, values?: TranslationValues): Promise<void> {
    await this.findButton(key, values).click();
  }

  /** Saves a screenshot once the text of `key` is visible and no dialog is still animating in. */
  async saveScreenshot(name: string, key: string, values?: TranslationValues): Promise<void> {
    const text = this.page.getByText(this.translate(key, values));
    await text.filter({ visible: true }).last().waitFor();
    await this.page.waitForTimeout(ANIMATION_MILLISECONDS);
    await saveScreenshot(this.page, name);
  }

  async waitForToastToHide(key: string, values?: TranslationValues): Promise<void> {
    const toast = this.page.getByText(this.translate(key, values), { exact: true });
    await toast.waitFor({ state: 'hidden' });
  }

  async fillField(key: string, text: string): Promise<void> {
    await this.page.getByLabel(this.translate(key), { exact: true }).fill(text);
  }

  async submitSignIn(logins: Logins): Promise<void> {
    await this.fillField('sign-in:companyCode', logins.companyCode);
    await this.fillField('sign-in:username', logins.supervisorUsername);
    await this.fillField('sign-in:password', logins.password);
    await this.pressButton('sign-in:submit');
  }

  /** Opens the app, signs in and waits for the first download. */
  async signIn(logins: Logins): Promise<void> {
    await this.open();
    await this.submitSignIn(logins);
    await this.page.getByRole('button', { name: this.translate('sessions:start') }).waitFor();
  }

  /** Chooses the first option whose label contains `text`. */
  async chooseOption(key: string, text: string): Promise<void> {
    const picker = this.page.getByRole('combobox', { name: this.translate(key), exact: true });
    const option = picker.locator('option', { hasText: text }).first();
    await picker.selectOption(await option.getAttribute('value'));
  }

  async startSession(choices: SessionChoices = {}): Promise<void> {
    const { field = 'Block 4', task = 'Cherry picking', costCenter = 'Harvest', crew } = choices;
    await this.chooseOption('sessions:labels.fieldId', field);
    await this.chooseOption('sessions:labels.taskId', task);
    await this.chooseOption('sessions:labels.costCenterId', costCenter);
    if (crew) await this.chooseOption('sessions:labels.crew', crew);
    await this.pressButton('sessions:start');
  }
}
