import type { FastifyInstance } from 'fastify';
import type { FakeUpstream } from '../upstream-server.js';

const PATH = '/fiat/eurofxref-daily.xml';
const EUROS_PER_USD = 0.9;

// prettier-ignore
const UNITS_PER_USD = {
  USD: 1, AUD: 1.52, BRL: 5.45, CAD: 1.37, CHF: 0.84, CNY: 7.15, CZK: 22.1, DKK: 6.72,
  GBP: 0.77, HKD: 7.8, HUF: 352, IDR: 16_400, ILS: 3.45, INR: 88.2, ISK: 129, JPY: 151,
  KRW: 1410, MXN: 18.6, MYR: 4.25, NOK: 10.4, NZD: 1.69, PHP: 58.1, PLN: 3.83, RON: 4.57,
  SEK: 9.85, SGD: 1.3, THB: 32.8, TRY: 44.5, ZAR: 17.7,
};

/** Serves fixed rates, dated today, in the ECB's daily format. */
export class FakeFiatRates implements FakeUpstream {
  getEnvironment(baseUrl: string): Record<string, string> {
    return { FIAT_RATES_URL: baseUrl + PATH };
  }

  registerRoutes(server: FastifyInstance): void {
    server.get(PATH, (_request, reply) => {
      const date = new Date().toISOString().slice(0, 10);
      const rows = Object.entries(UNITS_PER_USD).map(
        ([currency, units]) => `<Cube currency='${currency}' rate='${units / EUROS_PER_USD}'/>`,
      );
      reply.type('text/xml');
      return `<?xml version="1.0" encoding="UTF-8"?>
        <gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01">
          <Cube><Cube time='${date}'>${rows.join('')}</Cube></Cube>
        </gesmes:Envelope>`;
    });
  }
}
