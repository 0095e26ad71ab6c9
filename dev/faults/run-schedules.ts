/** Runs seeded fault schedules: `--count N [--seed FIRST] [--jobs N]`. Stops at the first failure. */
import { execaNode } from 'execa';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import { resolveFromRoot } from '../tooling/paths';
import type { ScheduleReport } from './schedule-worker';

const PROGRESS_INTERVAL = 100;

const { values: options } = parseArgs({
  options: {
    count: { type: 'string', default: '1000' },
    seed: { type: 'string', default: '1' },
    jobs: { type: 'string', default: String(availableParallelism()) },
  },
});
const seeds = Array.from(
  { length: Number(options.count) },
  (_, index) => Number(options.seed) + index,
);
const eventCounts = new Map<string, number>();
let passedCount = 0;
let entryCount = 0;

const getElapsedSeconds = () => Math.round(process.uptime());

function recordReport(seed: number, report: ScheduleReport): void {
  if (report.failure !== null) {
    seeds.length = 0;
    process.exitCode = 1;
    console.error([...report.trace, report.failure].join('\n'));
    console.error(
      `Seed ${seed} failed. Repeat it: npm run test:faults -- --seed ${seed} --count 1`,
    );
    return;
  }
  for (const line of report.trace) {
    const [, name = ''] = line.split(' ');
    eventCounts.set(name, (eventCounts.get(name) ?? 0) + 1);
  }
  entryCount += report.entryCount;
  if (++passedCount % PROGRESS_INTERVAL === 0)
    console.log(`${passedCount} passed, ${getElapsedSeconds()} s`);
}

async function runJob(): Promise<void> {
  const worker = execaNode(resolveFromRoot('dev/faults/schedule-worker.ts'), {
    ipc: true,
    stdio: 'inherit',
  });
  await worker.getOneMessage();
  for (let seed = seeds.shift(); seed !== undefined; seed = seeds.shift()) {
    const [report] = await Promise.all([worker.getOneMessage(), worker.sendMessage(seed)]);
    recordReport(seed, report as ScheduleReport);
  }
  await worker.sendMessage(null);
  await worker;
}

await Promise.all(Array.from({ length: Math.min(Number(options.jobs), seeds.length) }, runJob));
if (!process.exitCode) {
  console.log(
    [...eventCounts]
      .sort()
      .map(([name, count]) => `${name} ${count}`)
      .join(', '),
  );
  console.log(
    `${passedCount} schedules with ${entryCount} entries passed in ${getElapsedSeconds()} s`,
  );
}
