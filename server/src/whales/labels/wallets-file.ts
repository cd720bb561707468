import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { decodeBuffer } from 'encoding-sniffer';
import { describeError } from '../../logging/describe-error.js';
import type { Chain } from '../assets.js';
import type { ExchangeWallet } from './exchange-directory.js';
import { RESERVED_LABELS } from './labels.js';

const COLUMN_NAMES = ['chain', 'address', 'exchange'];
const DELIMITERS = [',', ';', '\t', '|'];
const MAX_EXCHANGE_NAME_LENGTH = 40;

const CHAINS_BY_NAME = new Map<string, Chain>([
  ['bitcoin', 'bitcoin'],
  ['btc', 'bitcoin'],
  ['ethereum', 'ethereum'],
  ['eth', 'ethereum'],
]);

const ADDRESS_PATTERNS: Record<Chain, RegExp> = {
  bitcoin: /^([13][1-9A-HJ-NP-Za-km-z]{25,34}|bc1[02-9ac-hj-np-z]{11,71})$/,
  ethereum: /^0x[0-9a-f]{40}$/,
};

interface Row {
  lineNumber: number;
  cells: string[];
}

interface Header extends Row {
  delimiter: string;
}

export async function readWalletsFile(path: string): Promise<ExchangeWallet[]> {
  try {
    return parseWalletsCsv(decodeBuffer(await readFile(path), { defaultEncoding: 'utf-8' }));
  } catch (error) {
    throw new Error(`Invalid EXCHANGE_WALLETS_FILE ${path}:\n${describeError(error)}`);
  }
}

/** Ignores empty rows, other columns and text above the header. Throws one error that lists every bad row. */
function parseWalletsCsv(text: string): ExchangeWallet[] {
  const lines = text.split(/\r\n|\r|\n/);
  const header = findHeader(lines);
  const walletsByAddress = new Map<string, ExchangeWallet>();
  const errorMessages: string[] = [];

  for (const { lineNumber, cells } of parseRows(lines, header)) {
    try {
      const wallet = parseWallet(cells, header.cells);
      const firstWallet = walletsByAddress.get(wallet.address) ?? wallet;
      if (firstWallet.exchange.toLowerCase() !== wallet.exchange.toLowerCase()) {
        throw new Error(
          `address "${wallet.address}" is already listed for ${firstWallet.exchange}`,
        );
      }
      walletsByAddress.set(wallet.address, firstWallet);
    } catch (error) {
      errorMessages.push(`line ${lineNumber}: ${describeError(error)}`);
    }
  }
  if (errorMessages.length > 0) {
    throw new Error(errorMessages.join('\n'));
  }
  return [...walletsByAddress.values()];
}

function findHeader(lines: string[]): Header {
  for (const [lineIndex, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const cells = line.toLowerCase().replaceAll('"', '').split(delimiter).map(normalizeCell);
      if (COLUMN_NAMES.every((name) => cells.includes(name))) {
        return { lineNumber: lineIndex + 1, cells, delimiter };
      }
    }
  }
  throw new Error(`no header row has the columns ${COLUMN_NAMES.join(', ')}`);
}

function parseRows(lines: string[], header: Header): Row[] {
  const rows: Row[] = [];
  parse(lines.join('\n'), {
    delimiter: header.delimiter,
    from_line: header.lineNumber + 1,
    relax_column_count: true,
    relax_quotes: true,
    trim: true,
    on_record: (cells, context) => {
      rows.push({ lineNumber: context.lines, cells: cells.map(normalizeCell) });
      return null;
    },
  });
  return rows.filter(({ cells }) => cells.some((cell) => cell !== ''));
}

/** Text copied from a web page carries zero-width characters and no-break spaces. */
function normalizeCell(cell: string): string {
  return cell
    .normalize()
    .replace(/\p{Format}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

function parseWallet(cells: string[], columnNames: string[]): ExchangeWallet {
  if (cells.slice(columnNames.length).some((cell) => cell !== '')) {
    throw new Error(`the row has ${cells.length} cells, but the header has ${columnNames.length}`);
  }
  const getCell = (columnName: string): string => cells[columnNames.indexOf(columnName)] ?? '';
  const chain = CHAINS_BY_NAME.get(getCell('chain').toLowerCase());
  if (chain === undefined) {
    throw new Error(`chain "${getCell('chain')}" must be bitcoin or ethereum`);
  }
  return {
    address: parseAddress(getCell('address'), chain),
    exchange: parseExchangeName(getCell('exchange')),
  };
}

function parseAddress(text: string, chain: Chain): string {
  const isCaseInsensitive = /^(0x|bc1)/i.test(text);
  const address = isCaseInsensitive ? text.toLowerCase() : text;
  if (!ADDRESS_PATTERNS[chain].test(address)) {
    throw new Error(`address "${text}" is not a valid ${chain} address`);
  }
  return address;
}

function parseExchangeName(name: string): string {
  if (name === '' || name.length > MAX_EXCHANGE_NAME_LENGTH) {
    throw new Error(`exchange must have 1 to ${MAX_EXCHANGE_NAME_LENGTH} characters`);
  }
  if (RESERVED_LABELS.includes(name.toLowerCase())) {
    throw new Error(`exchange "${name}" is a reserved label`);
  }
  if (/[\p{Control}\uFFFD]/u.test(name)) {
    throw new Error('exchange has an invalid character; save the file as UTF-8');
  }
  return name;
}
