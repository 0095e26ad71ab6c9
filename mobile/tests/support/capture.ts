import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { storePairedScale } from '../../../dev/mobile/fakes';
import { advanceTime, pressButton, pressControl } from './actions';
import { homePage } from './pages';
import type { TestPhone } from './phone';

// Long enough for the fake scale to send the three frames of a stable reading.
const SETTLING_MILLISECONDS = 1000;

/** Capture as a supervisor uses it. `tapCount` counts the touches of the screen. */
export class CapturePage {
  tapCount = 0;

  constructor(private readonly phone: TestPhone) {}

  /** Signs in, starts a session with `choices` and opens it. Arrange the farm first. */
  async open(choices = {}) {
    await this.phone.signIn();
    await this.phone.startSession(choices);
    await this.resume();
  }

  async openWithScale({ tare = undefined } = {}) {
    await storePairedScale(this.phone.services, tare);
    await this.open({ taskId: this.phone.farm.weightTask.id });
  }

  async resume() {
    await this.phone.renderApp();
    await homePage.resumeSession();
    await advanceTime();
  }

  async press(name, role = 'button') {
    this.tapCount++;
    await pressControl(role, name);
  }

  async pressTwiceInOneFrame(name) {
    const button = screen.getByRole('button', { name });
    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime();
  }

  async tapWristband({ nfcUid }) {
    if (Platform.OS === 'ios') await this.press('Read wristband');
    await act(async () => this.phone.services.nfc.tapWristband(nfcUid));
    await advanceTime();
  }

  async showCard({ qrCode }) {
    await act(async () => this.phone.services.camera.showCard(qrCode));
    await advanceTime();
  }

  async findWorker({ fullName }) {
    await this.press('Find worker');
    await this.press(new RegExp(fullName));
  }

  async typeQuantity(text) {
    for (const key of text) await this.press(key);
  }

  async record(worker, quantity) {
    await this.tapWristband(worker);
    await this.typeQuantity(quantity);
    await this.press('Save');
  }

  async setLoad(load) {
    this.phone.services.scale.load = load;
    await advanceTime(SETTLING_MILLISECONDS);
  }

  openEntries() {
    return pressButton('Session entries');
  }

  /** Returns `[worker name, quantity]` for each active entry in SQLite, oldest first. */
  async listDeliveries() {
    const entries = (await this.phone.listEntries()).toReversed();
    return entries
      .filter(({ status }) => status === 'active')
      .map(({ workerName, quantity }) => [workerName, Number(quantity)]);
  }
}

/** Only Android reads wristbands without a button, and so while the screen is busy. */
export const testOnAndroid = Platform.OS === 'android' ? test : () => {};
