/** The mail stand-in: MailDev accepts every message over SMTP and shows it in a web inbox. */
import waitOn from 'wait-on';

import { startProcess, type RunningProcess } from './server-processes';

export function getMailServerArguments(smtpPort: number, inboxPort: number): string[] {
  return ['--silent', '--ip=127.0.0.1', `--smtp=${smtpPort}`, `--web=${inboxPort}`];
}

export async function startMailServer(
  smtpPort: number,
  inboxPort: number,
): Promise<RunningProcess> {
  const mailServer = startProcess('maildev', getMailServerArguments(smtpPort, inboxPort));
  await waitOn({
    resources: [`tcp:127.0.0.1:${inboxPort}`],
    interval: 100,
    window: 0,
    timeout: 60_000,
  });
  return mailServer;
}
