export interface Quantity {
  value: number;
  /** An `amount` is a large number, such as of coins. A `count` is a small one, such as a day. */
  unit: 'money' | 'percent' | 'amount' | 'year' | 'count';
}

/** Publishers round differently: "$6M" and "$6.6M" are one amount. */
const TOLERANCE_RATIO = 0.1;
const MIN_AMOUNT = 100;

const QUANTITY_PATTERN =
  /(?<![\w.])([$€£])?(\d+(?:,\d+)*(?:\.\d+)?)(?:\s?(%|percent)|\s?(k|ml?n?|bl?n?|t|million|billion|trillion)\b|\b)(?=( usd[ct]?\b| dollars)?)/gi;
const YEAR_PATTERN = /^20\d\d$/;
const MULTIPLIER_BY_INITIAL = new Map(Object.entries({ k: 1e3, m: 1e6, b: 1e9, t: 1e12 }));

export function findQuantities(title: string): Quantity[] {
  return Array.from(title.matchAll(QUANTITY_PATTERN), parseQuantity);
}

export function removeQuantities(title: string): string {
  return title.replace(QUANTITY_PATTERN, ' ');
}

export function countSharedQuantities(first: Quantity[], second: Quantity[]): number {
  return first.filter((quantity) => second.some((other) => areEqual(quantity, other))).length;
}

function parseQuantity(match: RegExpMatchArray): Quantity {
  const [, currencySign, digits = '', percentSign, scale = '', currencyName] = match;
  const multiplier = MULTIPLIER_BY_INITIAL.get(scale.charAt(0).toLowerCase()) ?? 1;
  const value = Number(digits.replaceAll(',', '')) * multiplier;
  if (percentSign) {
    return { value, unit: 'percent' };
  }
  if (currencySign || currencyName) {
    return { value, unit: 'money' };
  }
  if (YEAR_PATTERN.test(digits)) {
    return { value, unit: 'year' };
  }
  return { value, unit: value >= MIN_AMOUNT ? 'amount' : 'count' };
}

function areEqual(first: Quantity, second: Quantity): boolean {
  const isExact = first.unit === 'count' || first.unit === 'year';
  const tolerance = isExact ? 0 : Math.max(first.value, second.value) * TOLERANCE_RATIO;
  return first.unit === second.unit && Math.abs(first.value - second.value) <= tolerance;
}
