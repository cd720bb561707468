import { describe, expect, it } from 'vitest';
import { ExchangeDirectory } from './exchange-directory.js';

const BUILT_IN_ADDRESS = '34xp4vRoCGJym3xR7yCVPFHoCNxv4Twseo';

describe('ExchangeDirectory', () => {
  it("keeps the built-in labels beside an operator's", () => {
    const directory = new ExchangeDirectory([{ address: 'other', exchange: 'Upbit' }]);

    expect(directory.getLabel(BUILT_IN_ADDRESS)).toBe('Binance');
  });

  it("prefers an operator's label to the built-in one", () => {
    const directory = new ExchangeDirectory([{ address: BUILT_IN_ADDRESS, exchange: 'Upbit' }]);

    expect(directory.getLabel(BUILT_IN_ADDRESS)).toBe('Upbit');
  });

  it('uses one spelling for names that differ in case', () => {
    const directory = new ExchangeDirectory([{ address: 'other', exchange: 'BINANCE' }]);

    expect(directory.getLabel('other')).toBe('Binance');
  });
});
