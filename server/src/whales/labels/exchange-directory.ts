import { UNKNOWN_LABEL } from './labels.js';
import { BUILT_IN_ADDRESSES } from './built-in-wallets.js';

export interface ExchangeWallet {
  /** As nodes print it: lower case, except for Bitcoin's case-sensitive Base58 addresses. */
  address: string;
  exchange: string;
}

const BUILT_IN_WALLETS: ExchangeWallet[] = Object.values(BUILT_IN_ADDRESSES)
  .flatMap((addressesByExchange) => Object.entries(addressesByExchange))
  .flatMap(([exchange, addresses]) => addresses.map((address) => ({ address, exchange })));

/** Labels the addresses of both chains, whose formats cannot collide. */
export class ExchangeDirectory {
  private readonly exchangesByAddress = new Map<string, string>();

  /**
   * `operatorWallets` override the built-in labels. Names that differ only in case take the first
   * spelling, so that a transfer between them counts as a move within one exchange.
   */
  constructor(operatorWallets: ExchangeWallet[] = []) {
    const spellings = new Map<string, string>();
    for (const { address, exchange } of [...BUILT_IN_WALLETS, ...operatorWallets]) {
      const spelling = spellings.get(exchange.toLowerCase()) ?? exchange;
      spellings.set(exchange.toLowerCase(), spelling);
      this.exchangesByAddress.set(address, spelling);
    }
  }

  getLabel(address = ''): string {
    return this.exchangesByAddress.get(address) ?? UNKNOWN_LABEL;
  }
}
