import { z } from 'zod';

/** The euro and the currencies of the ECB's reference rates. */
// prettier-ignore
export const FIAT_CURRENCIES = [
  'USD', 'EUR', 'AUD', 'BRL', 'CAD', 'CHF', 'CNY', 'CZK', 'DKK', 'GBP',
  'HKD', 'HUF', 'IDR', 'ILS', 'INR', 'ISK', 'JPY', 'KRW', 'MXN', 'MYR',
  'NOK', 'NZD', 'PHP', 'PLN', 'RON', 'SEK', 'SGD', 'THB', 'TRY', 'ZAR',
] as const;

export const fiatCurrencySchema = z.enum(FIAT_CURRENCIES).meta({ id: 'FiatCurrency' });
