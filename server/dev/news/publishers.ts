export interface Publisher {
  slug: string;
  name: string;
  format: 'rss' | 'atom';
}

export const PUBLISHERS: Publisher[] = [
  { slug: 'ledgerpost', name: 'Ledger Post', format: 'rss' },
  { slug: 'chaindaily', name: 'Chain Daily', format: 'rss' },
  { slug: 'blockjournal', name: 'Block Journal', format: 'atom' },
  { slug: 'tokencourier', name: 'Token Courier', format: 'rss' },
  { slug: 'hashobserver', name: 'Hash Observer', format: 'atom' },
];
