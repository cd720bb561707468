import { buildEntitlement } from '../../dev/fake-api/fixtures/account';
import { calculateYearlySavingPercent, getSubscriptionStatus } from './subscription';

const NOW = Date.parse('2027-01-08T12:00:00Z');
const PAST = '2027-01-07T12:00:00Z';
const FUTURE = '2027-01-09T12:00:00Z';

describe('getSubscriptionStatus', () => {
  it.each([
    ['free', false, null],
    ['active', true, null],
    ['renewing', true, buildEntitlement({ expiresAt: FUTURE, willRenew: true })],
    ['cancelled', true, buildEntitlement({ expiresAt: FUTURE, willRenew: false })],
    ['awaitingRenewal', true, buildEntitlement({ expiresAt: PAST, willRenew: true })],
    ['lapsed', false, buildEntitlement({ expiresAt: PAST, premium: false })],
  ])('recognizes the %s state', (expectedState, isPremium, entitlement) => {
    expect(getSubscriptionStatus({ isPremium, entitlement }, NOW).state).toBe(expectedState);
  });
});

describe('calculateYearlySavingPercent', () => {
  it.each([
    ['7.99', '59.99', 37],
    ['10', '60.01', 49],
    ['10', '119.99', null],
    ['10', '130', null],
    ['0', '0', null],
  ])('compares %s a month with %s a year as %s', (monthlyPrice, yearlyPrice, expectedPercent) => {
    expect(calculateYearlySavingPercent(monthlyPrice, yearlyPrice)).toBe(expectedPercent);
  });
});
