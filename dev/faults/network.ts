import {
  AxiosError,
  isAxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import { planOfficeWrite } from './office-writes';
import type { Phone } from './phone';
import type { Weighted } from './random';
import type { Simulation } from './simulation';
import { runSupervisorAction } from './supervisor-actions';

/** Null is a broken connection. */
type Reply = { status: number; data: string } | null;

type Deliver = (headers?: Record<string, number>) => Promise<Reply>;

interface RequestFault extends Weighted {
  apply(deliver: Deliver, simulation: Simulation, phone: Phone): Promise<Reply>;
}

/** A fault that occurs after the server has handled the request. */
function defineReplyFault(
  weight: number,
  replace: (reply: Reply, simulation: Simulation, phone: Phone) => Reply | Promise<Reply>,
): RequestFault {
  return {
    weight,
    apply: async (deliver, simulation, phone) => replace(await deliver(), simulation, phone),
  };
}

const REQUEST_FAULTS: Record<string, RequestFault> = {
  lostRequest: { weight: 6, apply: async () => null },
  lostResponse: defineReplyFault(10, () => null),
  duplicateDelivery: {
    weight: 8,
    apply: async (deliver) => (await Promise.all([deliver(), deliver()]))[1],
  },
  delayedDelivery: {
    weight: 10,
    async apply(deliver, { delayedRequests }) {
      delayedRequests.push(deliver);
      return null;
    },
  },
  gatewayError: defineReplyFault(5, () => ({ status: 502, data: 'Bad Gateway' })),
  captivePortal: { weight: 5, apply: async () => ({ status: 200, data: '<html>Log in</html>' }) },
  truncatedBody: defineReplyFault(
    5,
    (reply) => reply && { ...reply, data: reply.data.slice(0, reply.data.length / 2) },
  ),
  serverKilled: {
    weight: 2,
    apply: (deliver, { random }) =>
      deliver({ 'X-Kill-After-Statements': random.drawInteger(2, 14) }),
  },
  actionInFlight: defineReplyFault(30, async (reply, simulation, phone) => {
    await runSupervisorAction(simulation, phone);
    return reply;
  }),
  // The writes that follow a response are where an interruption can do the most harm.
  killedAfterResponse: defineReplyFault(14, (reply, { random }, phone) => {
    phone.process.stepsUntilKill = random.drawInteger(0, 24);
    return reply;
  }),
  signInInFlight: defineReplyFault(2, async (reply, { random, office }, phone) => {
    await phone.signIn(random.pick(office.logins.usernames));
    return reply;
  }),
  officeWriteInFlight: {
    weight: 16,
    apply: async (deliver, simulation) =>
      simulation.office.overlapWrite(await planOfficeWrite(simulation), deliver),
  },
};

const UPLOAD_FAULTS: Record<string, RequestFault> = {
  ...REQUEST_FAULTS,
  closingInFlight: {
    weight: 24,
    apply(deliver, { office }) {
      const write = office.planClosing();
      return write ? office.overlapWrite(write, deliver) : deliver();
    },
  },
};

function createDeliver({ server }: Simulation, config: InternalAxiosRequestConfig): Deliver {
  const { method, url, params, data } = config;
  return async (faultHeaders) => {
    const headers = { ...config.headers.toJSON(), ...faultHeaders };
    const request = {
      method,
      url,
      params,
      data,
      headers,
      responseType: 'text',
      validateStatus: null,
    } as const;
    const reply = await server
      .createHttp()
      .request<string>(request)
      .catch((error: unknown) => {
        if (faultHeaders && isAxiosError(error)) return null;
        throw error;
      });
    if (reply?.status === 500) throw new Error(`${url} answered 500`);
    return reply;
  };
}

function exchange(
  simulation: Simulation,
  phone: Phone,
  config: InternalAxiosRequestConfig,
): Promise<Reply> {
  const { random, faultRate, trace } = simulation;
  const deliver = createDeliver(simulation, config);
  if (config.url === '/auth/login' || !random.drawChance(faultRate)) return deliver();
  const [name, fault] = random.pickWeighted(
    config.url === '/sync/entries' ? UPLOAD_FAULTS : REQUEST_FAULTS,
  );
  trace.push(`${phone.name} ${name} ${config.url}`);
  return fault.apply(deliver, simulation, phone);
}

/** The axios adapter of a simulated phone. */
export async function sendThroughNetwork(
  simulation: Simulation,
  phone: Phone,
  config: InternalAxiosRequestConfig,
): Promise<AxiosResponse> {
  const reply = await exchange(simulation, phone, config).catch((error: unknown) => {
    // The app would treat this as one more failed sync, and hide it.
    simulation.errors.push(error);
    return null;
  });
  if (reply === null) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  const response = { status: reply.status, data: reply.data, statusText: '', headers: {}, config };
  if (reply.status < 400) return response;
  throw new AxiosError(`Status ${reply.status}`, undefined, config, undefined, response);
}
