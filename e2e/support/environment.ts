import type { ServerEnvironment } from '../../dev/tooling/server-processes';

interface Environment {
  /** The API, which also serves the back office. */
  apiUrl: string;
  phoneUrl: string;
  /** The mail stand-in's web interface and API. */
  inboxUrl: string;
  serverEnvironment: ServerEnvironment;
}

/** Returns the addresses that `global-setup.ts` chose for this run. */
export function getEnvironment(): Environment {
  return JSON.parse(process.env.E2E_ENVIRONMENT!);
}
