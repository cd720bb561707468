import fc from 'fast-check';
import { expect } from 'vitest';
import { errorBodySchema } from '../../../src/api/api-error.js';
import type { RawRequest } from './requests.js';

const SEED = 20_270_108;
/** Each property runs until it has sent about this many requests. */
const REQUESTS_PER_PROPERTY = 200;

export interface Caller {
  baseUrl: string;
  token: string;
}

export type Outcome = Awaited<ReturnType<typeof sendRequest>>;

/** Returns the first generated value that has an unexpected outcome, or null if none has. */
export async function findCounterexample(
  caller: Caller,
  arbitrary: fc.Arbitrary<string>,
  buildRequests: (value: string) => RawRequest[],
  isExpected: (outcome: Outcome) => boolean,
) {
  const requestsPerRun = buildRequests('').length;
  expect(requestsPerRun).toBeGreaterThan(0);

  let unexpectedOutcomes: Outcome[] = [];
  const property = fc.asyncProperty(arbitrary, async (value) => {
    const responses = buildRequests(value).map((request) => sendRequest(caller, request));
    unexpectedOutcomes = (await Promise.all(responses)).filter((outcome) => !isExpected(outcome));
    return unexpectedOutcomes.length === 0;
  });
  const numRuns = Math.ceil(REQUESTS_PER_PROPERTY / requestsPerRun);
  const result = await fc.check(property, { seed: SEED, numRuns, endOnFailure: true });
  if (!result.failed) {
    return null;
  }
  return { value: result.counterexample?.[0], unexpectedOutcomes, error: result.errorInstance };
}

/** `error` is undefined unless the response has the API's error format. */
export async function sendRequest({ baseUrl, token }: Caller, request: RawRequest) {
  const { method, url, body, fieldName } = request;
  const headers = new Headers({ authorization: `Bearer ${token}` });
  if (body !== undefined) {
    headers.set('content-type', 'application/json');
  }
  const response = await fetch(baseUrl + url, { method, headers, body });
  const error = errorBodySchema.safeParse(await response.json().catch(() => null)).data;
  return { request: `${method} ${url.slice(0, 80)}`, fieldName, status: response.status, error };
}
