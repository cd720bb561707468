import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { BITCOIN, insertCoins } from '../support/coins.js';
import { setUpTestApp } from '../support/test-app.js';
import { createUser } from '../support/users.js';
import { type Field, OPERATIONS } from './support/api-operations.js';
import {
  type Caller,
  findCounterexample,
  type Outcome,
  sendRequest,
} from './support/find-counterexample.js';
import * as values from './support/malformed-values.js';
import { buildRequest, buildRequestPerField, encodeValue } from './support/requests.js';

const app = setUpTestApp();
let caller: Caller;

beforeEach(async () => {
  await insertCoins(app, BITCOIN);
  const { token } = await createUser(app, { isPremium: true });
  caller = { baseUrl: app.url, token };
});

const isAnyField = () => true;
const isInBody = ({ location }: Field) => location === 'body';
const isInPath = ({ location }: Field) => location === 'path';
const isInQuery = ({ location }: Field) => location === 'query';
const isId = ({ schema }: Field) => schema.format === 'uuid';
const isCursor = ({ name }: Field) => name === 'cursor';
const isDate = ({ schema }: Field) => schema.format === 'date' || schema.format === 'date-time';
/** True for numbers, booleans, decimals, dates, ids and enums. */
const hasFormat = ({ schema }: Field) =>
  schema.type !== 'string' || 'enum' in schema || !new RegExp(schema.pattern ?? '').test('word');
const isTextInUrl = (field: Field) => !hasFormat(field) && !isInBody(field);

function injectString(isTarget: (field: Field) => boolean) {
  return (text: string) => buildRequestPerField(isTarget, (field) => encodeValue(text, field));
}

function injectRawText(isTarget: (field: Field) => boolean) {
  return (text: string) => buildRequestPerField(isTarget, () => text);
}

function repeatQueryKey(text: string) {
  return buildRequestPerField(isInQuery, ({ name }) => `${text}&${name}=${text}`);
}

function replacePathSegment(text: string) {
  const requests = buildRequestPerField(isInPath, () => text);
  return requests.map((request) => ({ ...request, fieldName: 'url' }));
}

function replaceQuery(text: string) {
  return OPERATIONS.map(({ method, path }) => ({
    method,
    url: `${path}?${text}`,
    fieldName: 'url',
  }));
}

function replaceBody(body: string) {
  const operations = OPERATIONS.filter(({ fields }) => fields.some(isInBody));
  return operations.map((operation) => ({ ...buildRequest(operation), body, fieldName: 'body' }));
}

function isClientError({ status, error }: Outcome) {
  return status >= 400 && status < 500 && error?.statusCode === status;
}

describe('every route', () => {
  it('accepts the valid input that the other tests alter', async () => {
    const operations = OPERATIONS.filter(({ fields }) => fields.length > 0);

    const outcomes = await Promise.all(
      operations.map((operation) => sendRequest(caller, buildRequest(operation))),
    );

    expect(outcomes.filter(({ error }) => error?.code === 'invalid_request')).toEqual([]);
  });

  it.each([
    ['a NUL character', values.textWithNul, injectString(isAnyField)],
    ['a lone surrogate', values.textWithLoneSurrogate, injectString(isInBody)],
    ['over-long text', values.createLongText(2000, 12_000), injectString(isAnyField)],
    ['a huge exponent in a string', values.hugeExponent, injectString(hasFormat)],
    ['a huge exponent in a number', values.hugeExponent, injectRawText(isInBody)],
    ['a malformed id', values.malformedId, injectString(isId)],
    ['a malformed cursor', values.malformedCursor, injectString(isCursor)],
    ['an impossible date', values.impossibleDate, injectString(isDate)],
    ['deeply nested JSON', values.deeplyNestedJson, injectRawText(isInBody)],
    ['a repeated query key', fc.stringMatching(/^\w{1,2}$/), repeatQueryKey],
    ['malformed percent-encoding in the path', values.malformedPercentEncoding, replacePathSegment],
    ['an over-long URL', values.createLongText(17_000, 30_000), replaceQuery],
    ['an oversized body', values.oversizedJson, replaceBody],
    ['a truncated body', values.truncatedJson, replaceBody],
    ['a body that is no object', fc.constantFrom('', 'null', '[]', '"text"', '\0'), replaceBody],
  ])('answers %s with a 4xx that names the field', async (_name, arbitrary, buildRequests) => {
    const namesField = (outcome: Outcome) =>
      isClientError(outcome) && outcome.error?.field === outcome.fieldName;

    expect(await findCounterexample(caller, arbitrary, buildRequests, namesField)).toBeNull();
  });

  it.each([
    ['an extreme date', values.extremeDate, injectString(isDate)],
    ['arbitrary text in the URL', values.arbitraryText, injectString(isTextInUrl)],
    ['an arbitrary JSON value', fc.json(), injectRawText(isInBody)],
    ['a malformed escape in the query', values.malformedPercentEncoding, injectRawText(isInQuery)],
  ])('answers %s without a 5xx', async (_name, arbitrary, buildRequests) => {
    const isHandled = (outcome: Outcome) => outcome.status < 300 || isClientError(outcome);

    expect(await findCounterexample(caller, arbitrary, buildRequests, isHandled)).toBeNull();
  });
});
