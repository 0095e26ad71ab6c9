/** A child process of run-schedules.ts. It has its own server, which its schedules can kill. */
import { isAxiosError } from 'axios';
import { getEachMessage, sendMessage } from 'execa';
import { inspect } from 'node:util';

import { runSchedule } from './schedule';
import { startFaultServer } from './server';

export interface ScheduleReport {
  trace: string[];
  entryCount: number;
  failure: string | null;
}

/** An axios error prints its whole socket, and the server's answer is what explains it. */
function describeFailure(error: unknown): string {
  if (!isAxiosError(error)) return inspect(error, { depth: 2 });
  return `${error.config?.url}: ${error.message} ${inspect(error.response?.data)}`;
}

const server = await startFaultServer();
let shutdown: Promise<void> | undefined;
const stopServer = () => (shutdown ??= server.stop());
// Ctrl-C sends SIGINT, and the parent then sends SIGTERM. Neither may leave the database behind.
process
  .on('SIGINT', () => undefined)
  .once('SIGTERM', () => stopServer().finally(() => process.exit(1)));
try {
  await sendMessage('ready');
  for await (const seed of getEachMessage()) {
    if (seed === null) break;
    const { error, ...result } = await runSchedule(server, Number(seed));
    const report: ScheduleReport = { ...result, failure: error ? describeFailure(error) : null };
    await sendMessage(report);
  }
} finally {
  await stopServer();
}
