import fc from 'fast-check';

function surroundWithText(fragment: fc.Arbitrary<string>) {
  const text = fc.stringMatching(/^[a-z0-9]{0,6}$/);
  return fc.tuple(text, fragment, text).map((parts) => parts.join(''));
}

function joinConstants(...choices: string[][]) {
  return fc
    .tuple(...choices.map((choice) => fc.constantFrom(...choice)))
    .map((parts) => parts.join(''));
}

export const textWithNul = surroundWithText(fc.constant('\0'));

export const textWithLoneSurrogate = surroundWithText(
  fc.integer({ min: 0xd800, max: 0xdfff }).map((codeUnit) => String.fromCharCode(codeUnit)),
);

/** Already encoded: invalid hex digits, a truncated sequence, a surrogate and an overlong NUL. */
export const malformedPercentEncoding = surroundWithText(
  fc.constantFrom('%zz', '%E0%A4', '%ED%A0%80', '%C0%80'),
);

export function createLongText(minLength: number, maxLength: number) {
  return fc.integer({ min: minLength, max: maxLength }).map((length) => '9'.repeat(length));
}

/** Valid both as a JSON number and as the content of a string. */
export const hugeExponent = fc
  .tuple(fc.constantFrom('1e', '-1e', '9.9e+', '1e-'), fc.integer({ min: 400, max: 2e9 }))
  .map((parts) => parts.join(''));

export const deeplyNestedJson = fc.oneof(
  fc.integer({ min: 100, max: 7000 }).map((depth) => '['.repeat(depth) + ']'.repeat(depth)),
  fc
    .integer({ min: 100, max: 2500 })
    .map((depth) => `${'{"a":'.repeat(depth)}1${'}'.repeat(depth)}`),
);

export const truncatedJson = deeplyNestedJson.map((json) => json.slice(0, -1));

export const oversizedJson = createLongText(17_000, 60_000).map((text) => `{"a":"${text}"}`);

export const malformedId = fc.oneof(
  fc.uuid().map((id) => id.slice(1)),
  fc.uuid().map((id) => `g${id.slice(1)}`),
  fc.uuid().map((id) => `${id}' OR '1'='1`),
  fc.integer().map(String),
);

export const malformedCursor = fc.oneof(
  malformedId.map((id) => `1767225600000_${id}`),
  fc
    .tuple(fc.constantFrom('', '-1', '1.5', 'NaN', '1e999', '9'.repeat(20)), fc.uuid())
    .map((parts) => parts.join('_')),
  fc.string(),
);

export const impossibleDate = joinConstants(
  ['2025-02-29', '2025-13-01', '2025-00-00', '+275760-09-14', '-000001-01-01', '10000-01-01'],
  ['', 'T00:00:00Z', 'T24:60:60Z'],
);

/** Well-formed, but at the limits of the format, where an offset changes the year. */
export const extremeDate = joinConstants(
  ['0000-01-01', '0001-01-01', '9999-12-31'],
  ['', 'T00:00:00Z', 'T00:00:00+23:59', 'T23:59:59.999999999-23:59'],
);

/** May be valid. Includes the syntax of SQL, arrays, LIKE patterns and text search. */
export const arbitraryText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...`'"\\%_{}(),:*&|!<->;$ a0`.split('')) }),
  fc.double().map(String),
);
