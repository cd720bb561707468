import { describe, expect, it } from 'vitest';
import { cancelRoundTrips } from './round-trips.js';

/** Parses movements that are written as `from>to:amount`. */
function parseMovements(texts: string[]) {
  return texts.map((text) => {
    const [from, to, amount] = text.split(/[>:]/);
    return { from: from!, to: to!, baseUnits: BigInt(amount!) };
  });
}

describe('cancelRoundTrips', () => {
  it.each([
    ['removes a self-transfer', ['a>a:400'], []],
    ['removes a repaid loan', ['a>b:400', 'b>a:400'], []],
    ['removes a loan repaid in parts', ['a>b:400', 'b>a:150', 'b>a:250'], []],
    ['removes two loans repaid at once', ['a>b:150', 'a>b:250', 'b>a:400'], []],
    ['removes a cycle through three addresses', ['a>b:400', 'b>c:400', 'c>a:400'], []],
    ['keeps the fee of a loan', ['a>b:400', 'b>a:401'], ['b>a:1']],
    ['keeps the part that did not return', ['a>b:400', 'b>a:100'], ['a>b:300']],
    ['keeps a payment made during a loan', ['a>b:400', 'b>c:3', 'b>a:400'], ['b>c:3']],
    ['keeps each hop of a forwarded payment', ['a>b:400', 'b>c:400'], ['a>b:400', 'b>c:400']],
  ])('%s', (_title, movements, expectedMovements) => {
    expect(cancelRoundTrips(parseMovements(movements))).toEqual(parseMovements(expectedMovements));
  });
});
