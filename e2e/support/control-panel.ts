import type { Page } from '@playwright/test';

import type { DeviceSettings } from '../../dev/mobile/control-panel/device-settings';
import type { ObservedSqliteDriver } from '../../dev/mobile/control-panel/observed-sqlite';
import type { Fakes } from '../../dev/mobile/fakes';

declare const controlPanel: {
  fakes: Fakes;
  sqlite: ObservedSqliteDriver;
  changeSettings(changes: Partial<DeviceSettings>): Promise<void>;
};

/** The dev entry's control panel. It works while the panel is hidden or under a modal. */
export class ControlPanel {
  constructor(private readonly page: Page) {}

  /** Waits until a screen reads wristbands, then taps one. */
  async tapWristband(uid: string): Promise<void> {
    await this.page.waitForFunction(() => controlPanel.fakes.nfc.isReading());
    await this.page.evaluate((value) => controlPanel.fakes.nfc.tapWristband(value), uid);
  }

  /** Waits until the camera is open, then shows it a card. */
  async showCard(value: string): Promise<void> {
    await this.page.getByTestId('camera-preview').waitFor();
    await this.page.evaluate((card) => controlPanel.fakes.camera.showCard(card), value);
  }

  /** Moves the phone's clock while the app is in the background. */
  async shiftClock(milliseconds: number): Promise<void> {
    await this.page.evaluate((offset) => {
      controlPanel.fakes.system.shiftClock(offset);
      controlPanel.fakes.system.enterForeground();
    }, milliseconds);
  }

  /** Moves the phone's clock to `time`, which is `HH:mm` in UTC, on its current date. */
  async setTimeOfDay(time: string): Promise<void> {
    const now = await this.page.evaluate(() => controlPanel.fakes.system.getTime());
    const date = new Date(now).toISOString().slice(0, 10);
    await this.shiftClock(Date.parse(`${date}T${time}Z`) - now);
  }

  async closeOpenSessions(): Promise<void> {
    await this.page.evaluate(() => controlPanel.sqlite.closeOpenSessions());
  }

  /** The settings survive a reload. */
  async changeSettings(changes: Partial<DeviceSettings>): Promise<void> {
    await this.page.evaluate((settings) => controlPanel.changeSettings(settings), changes);
  }
}
