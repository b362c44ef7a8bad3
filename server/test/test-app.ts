import { createDecoder } from 'fast-jwt';
import { afterAll, beforeEach, onTestFinished } from 'vitest';
import { truncateTables } from '../dev/databases.ts';
import { createFakeClock } from '../dev/fake-clock.ts';
import { createScratchEnvironment } from '../dev/local-dependencies.ts';
import { findLatestCode } from '../dev/mailbox.ts';
import { createApp } from '../src/app.ts';
import { signAccessToken } from '../src/platform/http/access-tokens.ts';
import { createLogger } from '../src/platform/logger.ts';
import { assertMatchesSchema } from './openapi.ts';

/** A Monday, at 10:00 in Vietnam. */
export const START_TIME = '2027-01-11T03:00:00.000Z';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const nodeBindings = { incoming: { socket: { remoteAddress: '127.0.0.1' } } };

export function encodeBody(body) {
  if (body === undefined || body instanceof FormData) return { body };
  return { body: JSON.stringify(body), headers: { 'Content-Type': 'application/json' } };
}

/** Call once per test file. Each test starts with empty tables, at START_TIME. */
export async function createTestApp() {
  const environment = await createScratchEnvironment();
  const clock = createFakeClock(START_TIME);
  const emails = [];
  const mailer = { send: async email => void emails.push(email) };
  let capturedRecords = null;
  const logger = createLogger('error', {
    write: line =>
      capturedRecords ? capturedRecords.push(JSON.parse(line)) : process.stderr.write(line),
  });
  const dependencies = { ...environment.dependencies, clock, mailer, logger };
  const app = createApp(dependencies);

  beforeEach(async () => {
    await truncateTables(dependencies.database);
    clock.set(START_TIME);
    emails.length = 0;
  });
  afterAll(() => environment.close());

  /** For a test that provokes an error: collects its log records instead of printing them. */
  function captureLog() {
    capturedRecords = [];
    onTestFinished(() => void (capturedRecords = null));
    return capturedRecords;
  }

  /** Sends a request as it is. A JSON success response is checked against its schema. */
  async function sendRequest(url, init = {}) {
    const response = await app.request(url, init, nodeBindings);
    const isJson = response.headers.get('Content-Type')?.includes('json');
    const body = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    if (isJson && response.ok) assertMatchesSchema(init.method ?? 'GET', url, body);
    return { status: response.status, headers: response.headers, body };
  }

  function createClient(getHeaders) {
    const sendWithHeaders = async (method, url, body) => {
      const encoded = encodeBody(body);
      return sendRequest(url, {
        method,
        body: encoded.body,
        headers: { ...encoded.headers, ...(await getHeaders()) },
      });
    };
    return {
      request: sendWithHeaders,
      get: url => sendWithHeaders('GET', url),
      post: (url, body) => sendWithHeaders('POST', url, body),
      put: (url, body) => sendWithHeaders('PUT', url, body),
      delete: (url, body) => sendWithHeaders('DELETE', url, body),
    };
  }

  /** Signs a fresh access token per request, so that a test can move the clock freely. */
  const actAs = ({ accessToken }) =>
    createClient(async () => ({
      Authorization: `Bearer ${signAccessToken(dependencies, createDecoder()(accessToken).sub)}`,
    }));

  const guest = createClient(() => ({}));

  /** Signs in through the emailed code, which creates the account if `email` has none. */
  async function signIn(email) {
    await guest.post('/auth/request-code', { email });
    const code = findLatestCode(emails, email);
    return actAs((await guest.post('/auth/verify', { email, code })).body);
  }

  return {
    environment,
    dependencies,
    database: dependencies.database,
    clock,
    emails,
    captureLog,
    sendRequest,
    actAs,
    guest,
    signIn,
  };
}
