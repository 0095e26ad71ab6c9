import '../../../dev/mobile/fakes/bulk-entries-api';
import { createFakeNetwork, failRequestsWhileOffline } from '../../../dev/mobile/fakes/network';
import { createFakeStorage } from '../../../dev/mobile/fakes/storage';
import { createFakeSystem } from '../../../dev/mobile/fakes/system';
import { createTestFarm } from '../../../dev/mobile/in-memory-server/test-farm';
import { getLocalDate } from '../../domain/dates';
import { api } from '../../store/api/base';
import '../../store/api/crew-clock';
import '../../store/api/entries';
import '../../store/api/master-data';
import '../../store/api/sessions';
import '../../store/api/sync';
import '../../store/api/tag-links';
import '../../store/api/workers';
import { loadSignIn, signIn } from '../../store/auth-thunks';
import { createStore } from '../../store/store';
import { syncNow } from '../../store/sync-thunks';
import { createTemporaryDirectory, createTestDriver } from './sqlite';

// A fixed time of day, so that no test runs across midnight.
const START_TIME = new Date(2027, 0, 10, 10);

beforeEach(() =>
  jest.useFakeTimers({ now: START_TIME, doNotFake: ['nextTick', 'queueMicrotask'] }),
);

/** The store on real SQLite, without screens. It syncs only when told to. */
export class HeadlessPhone {
  directory = createTemporaryDirectory();
  /** Runs before each statement, which it can delay or fail. */
  beforeStatement;
  /** Every statement that was executed, with the rows that it returned. */
  statements = [];
  /** The most recently opened SQLite connection. */
  connection;

  constructor(farm) {
    this.farm = farm;
    this.services = {
      http: farm.server.createHttp(),
      sqlite: { open: (fileName) => this.openRecordedConnection(fileName) },
      storage: createFakeStorage(),
      secureStorage: createFakeStorage(),
      network: createFakeNetwork(),
      system: createFakeSystem(),
    };
    failRequestsWhileOffline(this.services.http, this.services.network);
    this.store = createStore(this.services);
  }

  async openRecordedConnection(fileName) {
    const connection = await createTestDriver(this.directory).open(fileName);
    this.connection = connection;
    const execute = async (sql, parameters) => {
      await this.beforeStatement?.(sql);
      const rows = await connection.execute(sql, parameters);
      this.statements.push({ sql, parameters, rows });
      return rows;
    };
    return { ...connection, execute };
  }

  get state() {
    return this.store.getState();
  }

  /** Runs an RTK Query endpoint, bypassing the cache. */
  call(endpointName, argument) {
    const options = { forceRefetch: true, subscribe: false };
    return this.store.dispatch(api.endpoints[endpointName].initiate(argument, options)).unwrap();
  }

  sync() {
    return this.store.dispatch(syncNow());
  }

  async signIn(credentials = this.farm.credentials) {
    await this.store.dispatch(signIn(credentials)).unwrap();
    await this.sync();
  }

  async restart() {
    await this.connection?.close();
    this.store = createStore(this.services);
    await this.store.dispatch(loadSignIn());
  }

  async startSession(choices = {}) {
    this.session = await this.call('createSession', {
      fieldId: this.farm.field.id,
      costCenterId: this.farm.costCenter.id,
      taskId: this.farm.boxTask.id,
      contractorFilter: null,
      allCrews: false,
      date: getLocalDate(this.services.system.getTime()),
      ...choices,
    });
    return this.session;
  }

  /** Saves `count` entries in the session that was started last. */
  recordMany(count, values = {}) {
    const entry = {
      workerId: this.farm.rosa.id,
      quantity: '12',
      source: 'manual',
      identificationMethod: 'list',
      ...values,
    };
    const entries = Array.from({ length: count }, () => entry);
    return this.call('saveEntries', { sessionId: this.session.id, entries });
  }

  async record(values = {}) {
    const [entry] = await this.recordMany(1, values);
    return entry;
  }

  getTotals(sessionId = this.session.id) {
    return this.call('getSessionTotals', sessionId);
  }

  async findHolderName(nfcUid) {
    const worker = await this.call('findWorkerByTag', { kind: 'nfc', value: nfcUid });
    return worker?.fullName ?? null;
  }
}

/** A phone that has signed in, downloaded the test farm and started a session for the box task. */
export async function setUpPhone() {
  const farm = createTestFarm();
  const phone = new HeadlessPhone(farm);
  await phone.signIn();
  await phone.startSession();
  return { ...farm, office: farm.server.office, phone };
}
