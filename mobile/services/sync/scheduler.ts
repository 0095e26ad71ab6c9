import { createSerialQueue } from '../serial-queue';

export const SAVE_DELAY_MILLISECONDS = 3_000;
const FIRST_RETRY_MILLISECONDS = 5_000;
const MAXIMUM_RETRY_MILLISECONDS = 300_000;

export interface SyncOptions {
  /** Also sends the records that the server refused before. Timers do not, to save battery. */
  retryRefused: boolean;
}

/** Runs one sync at a time. Its timers run only between `start` and `stop`. */
export interface SyncScheduler {
  /** Resolves when a sync that started after this call has finished. */
  syncNow(): Promise<void>;
  /** Syncs after a short delay, so that a run of saves shares one request. */
  syncSoon(): void;
  start(): void;
  stop(): void;
}

/** `sync` must not reject. It resolves to whether a retry is needed. */
export function createSyncScheduler(
  sync: (options: SyncOptions) => Promise<{ needsRetry: boolean }>,
): SyncScheduler {
  const enqueue = createSerialQueue();
  let queuedSync: { options: SyncOptions; completion: Promise<void> } | null = null;
  let timer: { id: ReturnType<typeof setTimeout>; delay: number } | null = null;
  let failureCount = 0;
  let isStarted = false;

  function clearTimer() {
    if (timer) clearTimeout(timer.id);
    timer = null;
  }

  function setTimer(delay: number) {
    if (!isStarted || (timer && timer.delay <= delay)) return;
    clearTimer();
    const id = setTimeout(() => {
      timer = null;
      void requestSync({ retryRefused: false });
    }, delay);
    timer = { id, delay };
  }

  async function runSync(options: SyncOptions) {
    queuedSync = null;
    clearTimer();
    const { needsRetry } = await sync(options);
    if (needsRetry) {
      setTimer(Math.min(FIRST_RETRY_MILLISECONDS * 2 ** failureCount, MAXIMUM_RETRY_MILLISECONDS));
    }
    failureCount = needsRetry ? failureCount + 1 : 0;
  }

  /** Requests made during a sync share the one sync that follows it. */
  function requestSync(options: SyncOptions): Promise<void> {
    queuedSync ??= { options, completion: enqueue(() => runSync(options)) };
    queuedSync.options.retryRefused ||= options.retryRefused;
    return queuedSync.completion;
  }

  return {
    syncNow: () => requestSync({ retryRefused: true }),
    syncSoon: () => setTimer(SAVE_DELAY_MILLISECONDS),
    start() {
      isStarted = true;
    },
    stop() {
      isStarted = false;
      clearTimer();
    },
  };
}
