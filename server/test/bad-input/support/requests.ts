import { buildPriceAlert } from '../../support/alerts.js';
import { buildHolding } from '../../support/holdings.js';
import { type Field, type Operation, OPERATIONS } from './api-operations.js';

/** A new required field that is not an enum needs a value here. */
const VALID_VALUES: Record<string, string | number> = {
  ...buildPriceAlert(),
  ...buildHolding(),
  threshold: '0.5',
  windowHours: 24,
  token: 'device-token',
  idToken: 'unsigned',
  receipt: 'unsigned',
};

export interface RawRequest {
  method: string;
  url: string;
  body?: string;
  /** The field that holds the malformed value. */
  fieldName?: string;
}

/** Returns `value` as it is written in the location of `field`: percent-encoded, or as JSON. */
export function encodeValue(value: string | number, field: Field) {
  return field.location === 'body' ? JSON.stringify(value) : encodeURIComponent(value);
}

/** Fills each required field with a valid value, then applies the encoded `overrides`. */
export function buildRequest(operation: Operation, overrides: [Field, string][] = []): RawRequest {
  const validEntries = operation.fields
    .filter((field) => field.isRequired)
    .map((field) => [field, encodeValue(getValidValue(field, operation), field)] as const);

  let { path } = operation;
  const queryParts: string[] = [];
  const bodyParts: string[] = [];
  for (const [{ location, name }, text] of new Map([...validEntries, ...overrides])) {
    if (location === 'path') {
      path = path.replace(`{${name}}`, text);
    } else if (location === 'query') {
      queryParts.push(`${name}=${text}`);
    } else {
      bodyParts.push(`"${name}":${text}`);
    }
  }
  const hasBody = operation.fields.some(({ location }) => location === 'body');
  return {
    method: operation.method,
    url: `${path}?${queryParts.join('&')}`,
    body: hasBody ? `{${bodyParts.join(',')}}` : undefined,
  };
}

/** Returns one request per field of the API that `isTarget` selects, with only that field changed. */
export function buildRequestPerField(
  isTarget: (field: Field) => boolean,
  getEncodedValue: (field: Field) => string,
): RawRequest[] {
  return OPERATIONS.flatMap((operation) =>
    operation.fields.filter(isTarget).map((field) => ({
      ...buildRequest(operation, [[field, getEncodedValue(field)]]),
      fieldName: field.name,
    })),
  );
}

function getValidValue({ name, schema }: Field, operation: Operation) {
  const isWhaleAlert = operation.fields.some((field) => field.schema.enum?.[0] === 'whale');
  if (name === 'threshold' && isWhaleAlert) {
    return '1000000';
  }
  return schema.enum?.[0] ?? VALID_VALUES[name]!;
}
