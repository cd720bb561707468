import { describe, expect, it } from 'vitest';
import { extractPublisherName } from './publisher-name.js';

describe('extractPublisherName', () => {
  it.each([
    ['Ledger Post: Bitcoin, Ethereum and more', 'Ledger Post'],
    ['Markets &#8211; Ledger Post', 'Ledger Post'],
    ['Ledgerpost.com News', 'Ledgerpost'],
    ['The Post, daily', 'The Post'],
    ['All News', 'ledgerpost.example'],
    [undefined, 'ledgerpost.example'],
  ])('reads %j as %j', (feedTitle, expected) => {
    expect(extractPublisherName(feedTitle, 'ledgerpost.example')).toBe(expected);
  });
});
