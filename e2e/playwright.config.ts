import { defineConfig } from '@playwright/test';

import { findChromium } from '../dev/tooling/chromium';
import type { Options } from './support/fixtures';

function createPhoneProject(width: number, height: number, locale: string) {
  return {
    name: `phone-${width}-${locale.slice(0, 2)}`,
    testMatch: 'screenshots/phone-*.spec.ts',
    use: { phoneViewport: { width, height }, locale, deviceScaleFactor: 2 },
  };
}

function createOfficeProject(width: number, height: number, locale: string) {
  return {
    name: `office-${width}-${locale.slice(0, 2)}`,
    testMatch: 'screenshots/office-*.spec.ts',
    use: { viewport: { width, height }, locale },
  };
}

export default defineConfig<Options>({
  globalSetup: './support/global-setup.ts',
  outputDir: 'test-results',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: '75%',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    locale: 'en-GB',
    timezoneId: 'UTC',
    viewport: { width: 1280, height: 800 },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'tests', testDir: 'tests' },
    createPhoneProject(390, 844, 'en-GB'),
    createPhoneProject(360, 640, 'es-CL'),
    createPhoneProject(430, 932, 'pt-BR'),
    createOfficeProject(1280, 800, 'en-GB'),
    createOfficeProject(1920, 1080, 'en-GB'),
    createOfficeProject(1280, 800, 'es-CL'),
    createOfficeProject(1280, 800, 'pt-BR'),
  ],
});
