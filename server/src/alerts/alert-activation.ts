import Big from 'big.js';
import type { AlertCondition } from './alerts.schemas.js';
import type { AlertRow } from './alerts.tables.js';

export type Activation = Pick<AlertRow, 'state' | 'wasAbove' | 'armedAt'>;

/**
 * Returns the columns that make an alert active from now on. A `crosses` alert starts on the side
 * of `currentValue`, so no earlier move fires it and the next crossing does. Call this after
 * reading `currentValue`: an evaluation that began before `armedAt` skips the alert.
 */
export function buildActivation(
  condition: AlertCondition,
  currentValue: string | null,
): Activation {
  return {
    state: 'active',
    wasAbove: getInitialSide(condition, currentValue),
    armedAt: new Date(),
  };
}

function getInitialSide(
  { type, operator, threshold }: AlertCondition,
  currentValue: string | null,
): boolean | null {
  // For pct_move, `crosses` means a move in either direction, which has no side.
  const hasSide = operator === 'crosses' && type !== 'pct_move';
  if (!hasSide || threshold === null || currentValue === null) {
    return null;
  }
  return new Big(currentValue).gt(threshold);
}
