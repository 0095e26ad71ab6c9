import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakes } from '../../../dev/mobile/fakes';
import { createTestFarm } from '../../../dev/mobile/in-memory-server/test-farm';
import { App } from '../../app/App';
import { advanceTime } from './actions';
import { HeadlessPhone } from './headless-phone';

/**
 * A newly installed phone with screens. The inherited methods arrange and read data through a
 * store of their own, which the rendered app does not observe: arrange first, then `renderApp`.
 */
export class TestPhone extends HeadlessPhone {
  constructor(farm = createTestFarm()) {
    super(farm);
    this.server = farm.server;
    const nfcMode = Platform.OS === 'ios' ? 'onDemand' : 'continuous';
    this.services = { ...createFakes(nfcMode), ...this.services };
  }

  /** Reads the first page of a session's entries from SQLite, newest first. */
  async listEntries(sessionId = this.session.id) {
    return (await this.call('listEntries', { sessionId })).pages[0].items;
  }

  listSessions() {
    return this.call('listSessions', {});
  }

  async setConnected(isConnected) {
    await act(async () => this.services.network.setConnected(isConnected));
    await advanceTime();
  }

  async renderApp() {
    render(<App services={this.services} />);
    await advanceTime();
    await advanceTime();
  }

  async restartApp() {
    screen.unmount();
    await this.renderApp();
  }
}
