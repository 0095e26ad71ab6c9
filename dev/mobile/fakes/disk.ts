import type { SqliteDriver } from '@yieldband/mobile/services/database/types';

import { createEmitter } from './emitter';

const READ_STATEMENT = /^select/i;
const WRITE_STATEMENT = /^(insert|update|delete)/i;

export type DiskState = 'normal' | 'stalled' | 'unreadable' | 'full';

export interface FakeDisk {
  setState(state: DiskState): void;
  /** Returns `driver` with statements that wait or fail according to the disk's state. */
  wrapDriver(driver: SqliteDriver): SqliteDriver;
}

export function createFakeDisk(): FakeDisk {
  const stateChanges = createEmitter();
  let state: DiskState = 'normal';

  function waitForStateChange(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = stateChanges.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  async function applyFault(sql: string): Promise<void> {
    while (state === 'stalled') await waitForStateChange();
    if (state === 'unreadable' && READ_STATEMENT.test(sql)) throw new Error('disk I/O error');
    if (state === 'full' && WRITE_STATEMENT.test(sql)) throw new Error('database or disk is full');
  }

  return {
    setState(value) {
      state = value;
      stateChanges.emit();
    },
    wrapDriver: (driver) => ({
      async open(fileName) {
        const connection = await driver.open(fileName);
        return {
          execute: (sql, parameters) =>
            applyFault(sql).then(() => connection.execute(sql, parameters)),
          close: () => connection.close(),
        };
      },
    }),
  };
}
