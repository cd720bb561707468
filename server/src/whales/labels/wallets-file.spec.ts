import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { readWalletsFile } from './wallets-file.js';

const HEADER = 'chain,address,exchange';
const ADDRESS = '0xabcdef0123456789abcdef0123456789abcdef01';
const ROW = `ethereum,${ADDRESS},Börse`;

async function readContent(content: string | Buffer) {
  const directory = await mkdtemp(join(tmpdir(), 'wallets-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const path = join(directory, 'wallets.csv');
  await writeFile(path, content);
  return readWalletsFile(path);
}

describe('readWalletsFile', () => {
  it.each([
    ['a plain file', `${HEADER}\n${ROW}\n`],
    ['a byte order mark', `\uFEFF${HEADER}\n${ROW}`],
    ['UTF-16', Buffer.from(`\uFEFF${HEADER}\n${ROW}`, 'utf16le')],
    ['CRLF line endings', `${HEADER}\r\n${ROW}\r\n`],
    ['semicolons', `${HEADER}\n${ROW}`.replaceAll(',', ';')],
    ['tabs', `${HEADER}\n${ROW}`.replaceAll(',', '\t')],
    ['empty rows', `\n${HEADER}\n\n,,\n${ROW}\n \n`],
    ['a header in another case', `Chain,ADDRESS,Exchange\n${ROW}`],
    ['a title above the header', `Exchange wallets\n${HEADER}\n${ROW}`],
    ['reordered and extra columns', `exchange,note,address,chain\nBörse,cold,${ADDRESS},ethereum`],
    ['quoted and padded cells', `"chain","address","exchange"\n ETH , "${ADDRESS}" , Börse `],
    ['a checksummed address', `${HEADER}\n${ROW.replace('abcdef', 'AbCdEf')}`],
    ['a repeated row', `${HEADER}\n${ROW}\n${ROW}`],
  ])('reads %s', async (_title, content) => {
    expect(await readContent(content)).toEqual([{ address: ADDRESS, exchange: 'Börse' }]);
  });

  it.each([
    ['34xp4vRoCGJym3xR7yCVPFHoCNxv4Twseo', '34xp4vRoCGJym3xR7yCVPFHoCNxv4Twseo'],
    ['BC1QW508D6QEJXTDG4Y5R3ZARVARY0C5XW7KV8F3T4', 'bc1qw508d6qejxtdg4y5r3zarvary0c5xw7kv8f3t4'],
  ])('reads the Bitcoin address %s as a node prints it', async (address, expectedAddress) => {
    const wallets = await readContent(`${HEADER}\nbitcoin,${address},Upbit`);

    expect(wallets).toMatchObject([{ address: expectedAddress }]);
  });

  it.each([
    [`solana,${ADDRESS},Upbit`, 'line 4: chain "solana" must be bitcoin or ethereum'],
    ['ethereum,0x12,Upbit', 'line 4: address "0x12" is not a valid ethereum address'],
    [`bitcoin,${ADDRESS},Upbit`, `line 4: address "${ADDRESS}" is not a valid bitcoin address`],
    [`ethereum,${ADDRESS}`, 'line 4: exchange must have 1 to 40 characters'],
    [`ethereum,${ADDRESS},Mint`, 'line 4: exchange "Mint" is a reserved label'],
    [`ethereum,${ADDRESS},Upbit, Inc`, 'line 4: the row has 4 cells, but the header has 3'],
    [`ethereum,${ADDRESS},Upbit`, `line 4: address "${ADDRESS}" is already listed for Börse`],
  ])('rejects the row %s with its line number', async (row, expectedMessage) => {
    await expect(readContent(`${HEADER}\r\n${ROW}\r\n\r\n${row}`)).rejects.toThrow(expectedMessage);
  });

  it('lists every bad row in one error', async () => {
    await expect(readContent(`${HEADER}\nbad\n${ROW}\nbad`)).rejects.toThrow(
      /line 2: .*\nline 4: /,
    );
  });

  it('rejects a name that is not valid UTF-8', async () => {
    const content = Buffer.from(`${HEADER}\n${ROW}`, 'latin1');

    await expect(readContent(content)).rejects.toThrow('save the file as UTF-8');
  });

  it('rejects a file without a header', async () => {
    await expect(readContent(ROW)).rejects.toThrow(
      'no header row has the columns chain, address, exchange',
    );
  });
});
