import type { components } from '@yieldband/shared/schema';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import { z } from 'zod';

import { toApiError, TransportError } from './errors';
import { masterDataSchema, tagLinkSchema, tokenSchema, uploadSchema } from './responses';

export type Schemas = components['schemas'];

const SIGN_IN_TIMEOUT_MILLISECONDS = 10_000;
const SYNC_TIMEOUT_MILLISECONDS = 60_000;
const DOWNLOAD_TIMEOUT_MILLISECONDS = 300_000;

export interface Checkpoints {
  checkpoint: number;
  nextCheckpoint: number;
}

/** Every method throws a `TransportError` or a `RefusalError` when it fails. */
export interface SyncClient {
  uploadRecords(
    request: Schemas['UploadRequest'],
    checkpoints: Checkpoints,
  ): Promise<Schemas['UploadResponse']>;
  linkTag(
    request: Schemas['TagLinkRequest'],
    checkpoints: Checkpoints,
  ): Promise<Schemas['TagLinkPublic']>;
  downloadMasterData(
    since: string | null,
    checkpoints: Checkpoints,
  ): Promise<Schemas['MasterData']>;
  refreshToken(report: Schemas['DeviceReport']): Promise<Schemas['SupervisorToken']>;
}

/** The generated `Body` type must satisfy `schema`, so a change on the server fails `tsc` here. */
async function sendRequest<Checked, Body extends Checked>(
  http: AxiosInstance,
  config: AxiosRequestConfig,
  schema: z.ZodType<Checked>,
): Promise<Body> {
  const { data } = await http.request<Body>(config).catch((error: unknown) => {
    throw toApiError(error);
  });
  const { error } = schema.safeParse(data);
  if (error) throw new TransportError('invalid_response', z.prettifyError(error));
  return data;
}

export function logIn(
  http: AxiosInstance,
  data: Schemas['SupervisorLogin'],
): Promise<Schemas['SupervisorToken']> {
  const config = {
    method: 'post',
    url: '/auth/login',
    data,
    timeout: SIGN_IN_TIMEOUT_MILLISECONDS,
  };
  return sendRequest(http, config, tokenSchema);
}

export function createSyncClient(http: AxiosInstance, token: string): SyncClient {
  const headers = { Authorization: `Bearer ${token}` };
  const createPost = (url: string, data: object, params?: Checkpoints) => ({
    method: 'post',
    url,
    data,
    params,
    headers,
    timeout: SYNC_TIMEOUT_MILLISECONDS,
  });
  return {
    uploadRecords: (request, checkpoints) =>
      sendRequest(http, createPost('/sync/entries', request, checkpoints), uploadSchema),
    linkTag: (request, checkpoints) =>
      sendRequest(http, createPost('/tags/link', request, checkpoints), tagLinkSchema),
    refreshToken: (report) => sendRequest(http, createPost('/auth/refresh', report), tokenSchema),
    downloadMasterData: (since, checkpoints) =>
      sendRequest(
        http,
        {
          url: '/sync/master',
          params: { since, ...checkpoints },
          headers,
          timeout: DOWNLOAD_TIMEOUT_MILLISECONDS,
        },
        masterDataSchema,
      ),
  };
}
