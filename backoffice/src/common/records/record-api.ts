/** Requests to the list, read, create and update routes, which all master records share. */
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { paths } from '@yieldband/shared/schema';

import { fetchClient } from '../../api/client';

export interface MasterRecord {
  id: string;
  active: boolean;
  updatedAt: string;
}

type JsonResponse<Body> = { responses: { 200: { content: { 'application/json': Body } } } };

export interface RecordList<Item> {
  items: Item[];
  totalCount: number;
}

/** The list routes, such as '/admin/fields'. Each has its page at the path without '/admin'. */
export type RecordPath = {
  [Path in keyof paths]: paths[Path] extends { get: JsonResponse<RecordList<MasterRecord>> }
    ? Path
    : never;
}[keyof paths];

export type RecordOf<Path extends RecordPath> = paths[Path] extends {
  get: JsonResponse<RecordList<infer Item>>;
}
  ? Item & MasterRecord
  : never;

export type ListQuery = Record<string, string | string[] | number | boolean | undefined>;

// openapi-fetch cannot resolve a generic path, so the functions below apply the types above.
const request = fetchClient.request as (
  method: 'get' | 'post' | 'patch',
  path: string,
  options?: object,
) => Promise<{ data: unknown }>;

export function getPagePath(path: RecordPath): string {
  return path.replace('/admin', '');
}

export function useRecordList<Path extends RecordPath>(
  path: Path,
  query: ListQuery,
): UseQueryResult<RecordList<RecordOf<Path>>> {
  return useQuery({
    queryKey: ['get', path, { params: { query } }],
    queryFn: async ({ signal }) => {
      const { data } = await request('get', path, { params: { query }, signal });
      return data as RecordList<RecordOf<Path>>;
    },
    placeholderData: keepPreviousData,
  });
}

export async function fetchRecord<Path extends RecordPath>(
  path: Path,
  id: string,
): Promise<RecordOf<Path>> {
  const { data } = await request('get', `${path}/{id}`, { params: { path: { id } } });
  return data as RecordOf<Path>;
}

/** Keeps nothing in the cache once unmounted, so that a form never starts from an old copy. */
export function useRecord<Path extends RecordPath>(
  path: Path,
  id: string | null | undefined,
): UseQueryResult<RecordOf<Path>> {
  return useQuery({
    queryKey: ['get', `${path}/{id}`, id],
    queryFn: () => fetchRecord(path, id ?? ''),
    enabled: Boolean(id),
    gcTime: 0,
  });
}

/** Creates a record, or updates `record` unless it has changed on the server since it was read. */
export async function saveRecord<Path extends RecordPath>(
  path: Path,
  record: MasterRecord | undefined,
  body: object,
): Promise<RecordOf<Path>> {
  const { data } = record
    ? await request('patch', `${path}/{id}`, {
        params: { path: { id: record.id } },
        body: { ...body, updatedAt: record.updatedAt },
      })
    : await request('post', path, { body });
  return data as RecordOf<Path>;
}
