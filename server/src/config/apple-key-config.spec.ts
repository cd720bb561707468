import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { parseConfig } from './app-config.js';

function generatePem(namedCurve: string) {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve });
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

const environment = {
  DATABASE_URL: 'postgres://localhost/candlewire',
  APPLE_TEAM_ID: 'TEAM',
  APPLE_KEY_ID: 'KEY',
  APPLE_PRIVATE_KEY: generatePem('P-256'),
  APPLE_TOKEN_ENCRYPTION_KEY: randomBytes(32).toString('base64'),
};

describe('the Apple key variables', () => {
  it.each(['APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY', 'APPLE_TOKEN_ENCRYPTION_KEY'])(
    'are rejected without %s',
    (name) => {
      expect(() => parseConfig({ ...environment, [name]: '' })).toThrow(
        `${name}: must be set with`,
      );
    },
  );

  it('are reported together with other invalid variables', () => {
    expect(() => parseConfig({ APPLE_TEAM_ID: 'TEAM' })).toThrow(/DATABASE_URL.*APPLE_KEY_ID/s);
  });

  it.each([
    ['APPLE_PRIVATE_KEY', 'is not PEM', 'AuthKey.p8'],
    ['APPLE_PRIVATE_KEY', 'is on another curve', generatePem('P-384')],
    ['APPLE_TOKEN_ENCRYPTION_KEY', 'is too short', 'c2hvcnQ='],
  ])('are rejected when %s %s', (name, _description, value) => {
    expect(() => parseConfig({ ...environment, [name]: value })).toThrow(`${name}: must be`);
  });

  it('accept a private key with escaped line breaks', () => {
    const APPLE_PRIVATE_KEY = environment.APPLE_PRIVATE_KEY.replaceAll('\n', '\\n');

    const config = parseConfig({ ...environment, APPLE_PRIVATE_KEY });

    expect(config.APPLE_PRIVATE_KEY?.type).toBe('private');
  });
});
