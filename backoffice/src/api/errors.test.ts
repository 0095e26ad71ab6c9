import '../i18n/i18n';

import { expect, test } from 'vitest';

import { readApiError, translateError } from './errors';

async function translateResponse(body, status) {
  return translateError(await readApiError(new Response(body, { status })));
}

test('a known code has its own text', async () => {
  expect(await translateResponse('{"code":"server_busy"}', 503)).toContain('The server is busy');
});

test.each(['{"code":"added_later"}', '{"detail":"Bad gateway"}', '<h1>Bad gateway</h1>'])(
  'the body %s gets the general text',
  async (body) => {
    expect(await translateResponse(body, 502)).toContain('Something went wrong');
  },
);

test('a request without a response asks to check the connection', () => {
  expect(translateError(new TypeError('Failed to fetch'))).toContain('Check your connection');
});
