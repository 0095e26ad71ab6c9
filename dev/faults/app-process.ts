import type { SqliteConnection, SqliteDriver } from '@yieldband/mobile/services/database/types';
import type { KeyValueStorage } from '@yieldband/mobile/services/storage/types';

type AsyncFunction<Arguments extends unknown[], Result> = (...values: Arguments) => Promise<Result>;

/** One run of the app. Once it is killed, none of its I/O starts or returns. */
export class AppProcess {
  isKilled = false;
  /** How many more I/O calls may start or return before the kill. */
  stepsUntilKill = Infinity;

  private readonly connections: SqliteConnection[] = [];
  private reportKill = (): void => undefined;
  private readonly kill = new Promise<'killed'>((resolve) => {
    this.reportKill = () => resolve('killed');
  });

  run<Result>(operation: Promise<Result>): Promise<Result | 'killed'> {
    return Promise.race([operation, this.kill]);
  }

  /** Allows a kill just before `operation`, or after it and before its result is returned. */
  wrap<Arguments extends unknown[], Result>(
    operation: AsyncFunction<Arguments, Result>,
  ): AsyncFunction<Arguments, Result> {
    return async (...values) => {
      await this.takeStep();
      return operation(...values).finally(() => this.takeStep());
    };
  }

  wrapStorage({ getItem, setItem, removeItem }: KeyValueStorage): KeyValueStorage {
    return {
      getItem: this.wrap(getItem),
      setItem: this.wrap(setItem),
      removeItem: this.wrap(removeItem),
    };
  }

  wrapDriver(driver: SqliteDriver): SqliteDriver {
    return {
      open: async (fileName) => {
        const connection = await driver.open(fileName);
        this.connections.push(connection);
        return { ...connection, execute: this.wrap(connection.execute) };
      },
    };
  }

  /** Does what the operating system does for a dead process: an open transaction is lost. */
  async releaseFiles(): Promise<void> {
    this.isKilled = true;
    for (const connection of this.connections.splice(0)) {
      await connection.execute('ROLLBACK', []).catch(() => undefined);
      await connection.close();
    }
  }

  private async takeStep(): Promise<void> {
    this.isKilled ||= --this.stepsUntilKill < 0;
    if (!this.isKilled) return;
    this.reportKill();
    await new Promise(() => undefined);
  }
}
