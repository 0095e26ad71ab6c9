import { SIGN_IN_MILLISECONDS } from '@yieldband/mobile/domain/sign-in-lifetime';
import axios, { AxiosError, type AxiosInstance, type InternalAxiosRequestConfig } from 'axios';

import { Office } from './office';
import { createState, findRow, HttpError, type Identity, type Schemas } from './state';
import { getMasterData, linkTag, uploadRecords } from './sync-routes';

export interface ServerRequest {
  url: string;
  body: unknown;
  params: Record<string, unknown>;
}

export interface ServerResponse {
  status: number;
  data: unknown;
}

/** A stand-in for the API's phone routes. Its public fields are switches that tests set. */
export class InMemoryServer {
  readonly state = createState();
  readonly office = new Office(this.state);
  readonly requests: ServerRequest[] = [];

  /** A delay beyond the request's timeout makes the request time out. */
  delayMilliseconds = 0;
  isOffline = false;
  /** Answers every request with this, without handling it. */
  refusal: ServerResponse | null = null;
  /** Runs after a request was handled, while the phone waits. Return null to lose the response. */
  interceptResponse:
    ((request: ServerRequest, response: ServerResponse) => Promise<ServerResponse | null>) | null =
    null;
  /** The server's clock. */
  getTime = (): number => Date.now();

  private readonly identitiesByToken = new Map<string, Identity>();

  createHttp(): AxiosInstance {
    return axios.create({ adapter: (config) => this.adaptRequest(config) });
  }

  revokeTokens(): void {
    this.identitiesByToken.clear();
  }

  /** Takes a backup, and returns the function that restores it. */
  backUp(): () => void {
    const backup = JSON.stringify(this.state);
    return () => void Object.assign(this.state, JSON.parse(backup));
  }

  private async adaptRequest(config: InternalAxiosRequestConfig) {
    const timeout = config.timeout || Infinity;
    const delay = Math.min(this.delayMilliseconds, timeout);
    if (delay > 0) await new Promise((resolve) => setTimeout(resolve, delay));
    if (delay === timeout) throw new AxiosError('Timeout', AxiosError.ECONNABORTED, config);

    const result = this.isOffline ? null : await this.exchange(config);
    if (result === null) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const response = { ...result, statusText: '', headers: {}, config };
    if (result.status < 400) return response;
    throw new AxiosError(`Status ${result.status}`, undefined, config, undefined, response);
  }

  private async exchange(config: InternalAxiosRequestConfig): Promise<ServerResponse | null> {
    const request = {
      url: config.url ?? '',
      body: JSON.parse(config.data ?? 'null'),
      params: config.params ?? {},
    };
    this.requests.push(request);
    const token = String(config.headers.Authorization).replace('Bearer ', '');
    const response = this.refusal ?? this.handleRequest(request, token);
    return this.interceptResponse ? this.interceptResponse(request, response) : response;
  }

  private handleRequest(request: ServerRequest, token: string): ServerResponse {
    try {
      return { status: 200, data: JSON.parse(JSON.stringify(this.routeRequest(request, token))) };
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      const { status, code, message, details } = error;
      return { status, data: { code, message, ...details } };
    }
  }

  private routeRequest(request: ServerRequest, token: string): object {
    if (request.url === '/auth/login')
      return this.logIn(request.body as Schemas['SupervisorLogin']);
    const identity = this.identitiesByToken.get(token);
    if (!identity) throw new HttpError(401, 'unauthenticated');
    this.requireActiveSupervisor(identity);
    if (request.url === '/auth/refresh') return this.issueToken(identity);

    const checkpoint = this.state.checkpointsByDevice[identity.deviceId] ?? 0;
    if (checkpoint < Number(request.params.checkpoint)) throw new HttpError(409, 'server_restored');
    const result = this.routeSyncRequest(request);
    this.state.checkpointsByDevice[identity.deviceId] = Math.max(
      checkpoint,
      Number(request.params.nextCheckpoint),
    );
    return result;
  }

  private routeSyncRequest({ url, body, params }: ServerRequest): object {
    switch (url) {
      case '/sync/master':
        return getMasterData(this.state, params.since as string | null);
      case '/sync/entries':
        return uploadRecords(this.state, body as Schemas['UploadRequest']);
      case '/tags/link':
        return linkTag(this.state, body as Schemas['TagLinkRequest']);
      default:
        throw new HttpError(404, 'not_found');
    }
  }

  private logIn({ companyCode, username, password, deviceId }: Schemas['SupervisorLogin']) {
    const login = this.state.logins.find(
      (login) => login.username === username && login.password === password,
    );
    if (!login || companyCode !== this.state.company.code)
      throw new HttpError(403, 'not_authorized');
    return this.issueToken({ deviceId, supervisorId: login.supervisorId });
  }

  private requireActiveSupervisor({ supervisorId }: Identity): Schemas['SupervisorPublic'] {
    const supervisor = findRow(this.state, 'supervisors', supervisorId);
    if (!supervisor?.active) throw new HttpError(403, 'not_authorized');
    return supervisor;
  }

  private issueToken(identity: Identity): Schemas['SupervisorToken'] {
    const supervisor = this.requireActiveSupervisor(identity);
    const token = crypto.randomUUID();
    this.identitiesByToken.set(token, identity);
    const expiresAt = new Date(this.getTime() + SIGN_IN_MILLISECONDS).toISOString();
    return { token, expiresAt, supervisor };
  }
}
