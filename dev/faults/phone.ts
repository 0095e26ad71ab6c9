import type { Queries } from '@yieldband/mobile/services/database/database';
import { loadSignIn, signIn, signOut } from '@yieldband/mobile/store/auth-thunks';
import { createStore, type AppStore } from '@yieldband/mobile/store/store';
import { syncNow } from '@yieldband/mobile/store/sync-thunks';
import axios, { type AxiosAdapter } from 'axios';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';

import { createLibsqlDriver } from '../mobile/fakes/libsql-driver';
import { createFakeNetwork } from '../mobile/fakes/network';
import { createFakeStorage } from '../mobile/fakes/storage';
import { createFakeSystem } from '../mobile/fakes/system';
import { AppProcess } from './app-process';
import type { FarmLogins } from './office';

/** The app's real store, sync and database code on a SQLite file, without screens or timers. */
export class Phone {
  readonly system = createFakeSystem();
  readonly secureStorage = createFakeStorage();
  process = new AppProcess();
  store: AppStore;

  private readonly storage = createFakeStorage();
  private readonly directory = mkdtempSync(path.join(tmpdir(), 'yieldband-faults-'));

  constructor(
    readonly name: string,
    private readonly logins: FarmLogins,
    private readonly adapter: AxiosAdapter,
  ) {
    this.store = this.createProcessStore();
  }

  get isSignedIn(): boolean {
    return this.store.getState().auth.status === 'signedIn';
  }

  /** Reads the phone's database through the app's own connection. */
  read<Result>(operation: (db: Queries) => Promise<Result>): Promise<Result> {
    return this.store.dispatch((_dispatch, getState, { getDatabase }) =>
      getDatabase(String(getState().auth.companyId)).read(operation),
    );
  }

  /** Starts the first sync of the sign-in, without waiting for it. */
  async signIn(username: string): Promise<void> {
    const { companyCode, password } = this.logins;
    await this.store.dispatch(signOut());
    await this.store.dispatch(signIn({ companyCode, username, password })).unwrap();
  }

  sync(): Promise<void> {
    return this.store.dispatch(syncNow());
  }

  async waitUntilIdle(): Promise<void> {
    await setImmediate();
    while (this.store.getState().sync.isSyncing) {
      await new Promise<void>((resolve) => {
        const unsubscribe = this.store.subscribe(() => {
          unsubscribe();
          resolve();
        });
      });
      await setImmediate();
    }
  }

  async restart(): Promise<void> {
    await this.process.releaseFiles();
    this.process = new AppProcess();
    this.store = this.createProcessStore();
    await this.store.dispatch(loadSignIn());
  }

  async dispose(): Promise<void> {
    await this.process.releaseFiles();
    rmSync(this.directory, { recursive: true });
  }

  private createProcessStore(): AppStore {
    return createStore({
      http: axios.create({ adapter: this.process.wrap(this.adapter) }),
      sqlite: this.process.wrapDriver(createLibsqlDriver(this.directory)),
      storage: this.process.wrapStorage(this.storage),
      secureStorage: this.process.wrapStorage(this.secureStorage),
      network: createFakeNetwork(),
      system: this.system,
    });
  }
}
