import { chooseOption, pressButton, typeText } from './actions';

export const signInPage = {
  async submit({ companyCode, username, password }) {
    await typeText('Company code', companyCode);
    await typeText('Username', username);
    await typeText('Password', password);
    await pressButton('Sign in');
  },
};

export const homePage = {
  /** The test farm has one field and one cost centre, which are chosen already. */
  async startSession({ task = 'Cherry picking (box)', crew = 'Own workers' } = {}) {
    await chooseOption('Task', task);
    await chooseOption('Crew', crew);
    await pressButton('Start session');
  },
  resumeSession: () => pressButton(/Open session/),
  openSyncCenter: () => pressButton(/^Sync( ?\d+)?$/),
  async openSessionEntries() {
    await homePage.resumeSession();
    await pressButton('Session entries');
  },
  async openClosedSession() {
    await pressButton('History');
    await pressButton(/Closed/);
  },
};

export const entriesPage = {
  openEntry: (workerName) => pressButton(new RegExp(workerName)),
  async closeSession() {
    await pressButton('Close session');
    await pressButton('Yes, close it');
  },
};

export const editEntryPage = {
  async changeWorker(workerName) {
    await pressButton('Change worker');
    await pressButton(new RegExp(workerName));
    await pressButton('Save changes');
  },

  async voidEntry(reason, confirmLabel = 'Void this entry') {
    await pressButton('Void entry');
    await typeText('Reason', reason);
    await pressButton(confirmLabel);
  },
};
