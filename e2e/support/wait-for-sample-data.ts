import { expect } from '@playwright/test';
import { API_URL } from './addresses';

const BOOT_TIMEOUT_MS = 120_000;

/** A field that each route's response has only once the server has read its source. */
const EXPECTED_FIELDS = {
  '/coins/solana/history?range=1Y': 'priceUsd',
  '/stories': 'title',
  '/whales': 'asset',
  '/fear-greed': 'value',
};

export default async function waitForSampleData() {
  for (const [path, field] of Object.entries(EXPECTED_FIELDS)) {
    const readBody = async () => (await fetch(`${API_URL}${path}`)).text();
    await expect.poll(readBody, { timeout: BOOT_TIMEOUT_MS }).toContain(`"${field}"`);
  }
}
