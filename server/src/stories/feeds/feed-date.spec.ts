import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { parseFeedDate } from './feed-date.js';

describe('parseFeedDate on a server outside UTC', () => {
  beforeEach(() => {
    vi.stubEnv('TZ', 'Australia/Sydney');
  });

  afterEach(() => {
    vi.unstubAllEnvs();
  });

  it.each([
    'Mon, 15 Jun 2026 14:30:00 +0000',
    'Mon, 15 Jun 2026 10:30:00 EDT',
    'Mon, 15 Jun 26 14:30 GMT',
    'Mon, 15 Jun 2026 14:30:00',
    'Mon, Jun 15 2026 02:30:00 PM',
    'June 15, 2026 14:30 Z',
    '2026-06-15T16:30:00+02:00',
    '2026-06-15T14:30:00.000',
    '2026-06-15 14:30:00',
    '1781533800',
    '1781533800000',
  ])('reads %j', (text) => {
    expect(parseFeedDate(text)).toEqual(new Date('2026-06-15T14:30:00Z'));
  });

  it.each(['2026-06-15', '15 June 2026'])('reads %j as midnight UTC', (text) => {
    expect(parseFeedDate(text)).toEqual(new Date('2026-06-15T00:00:00Z'));
  });

  it.each([
    undefined,
    'issue 5',
    '01/02/2026',
    'Seg, 14 Set 2026 19:00:00 -0300',
    'Thu, 01 Jan 1970 00:00:00 +0000',
  ])('returns null for %j', (text) => {
    expect(parseFeedDate(text)).toBeNull();
  });
});
