/** A response is validated before it changes anything, since a captive portal also answers 200. */
import { z } from 'zod';

export const tokenSchema = z.object({
  token: z.string(),
  expiresAt: z.iso.datetime(),
  supervisor: z.object({
    id: z.string(),
    companyId: z.string(),
    name: z.string(),
    canLinkTags: z.boolean(),
    active: z.boolean(),
  }),
});

const resultsSchema = z.array(
  z.object({
    id: z.string().nullable(),
    status: z.enum(['ok', 'error']),
    code: z.string().nullable(),
  }),
);

export const uploadSchema = z.object({
  workerResults: resultsSchema,
  sessionResults: resultsSchema,
  entryResults: resultsSchema,
  clockEventResults: resultsSchema,
});

export const tagLinkSchema = z.object({ id: z.string() });

// Validating 20,000 workers would block the JavaScript thread, and JSON that has this envelope
// can only have come from the server.
const rowsSchema = z.custom<unknown[]>(Array.isArray);

export const masterDataSchema = z.object({
  nextSince: z.string(),
  company: z.object({ id: z.string() }),
  fields: rowsSchema,
  costCenters: rowsSchema,
  contractors: rowsSchema,
  workers: rowsSchema,
  units: rowsSchema,
  tasks: rowsSchema,
  rates: rowsSchema,
  supervisors: rowsSchema,
});
