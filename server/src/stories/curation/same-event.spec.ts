import { describe, expect, it } from 'vitest';
import { findSameEvent } from './same-event.js';

function buildHeadline(title: string, coinIds: string[] = []) {
  return { title, coinIds };
}

describe('findSameEvent', () => {
  it.each([
    ['Zentro raises $40 million led by Paradigm', 'Paradigm leads $40M round for Zentro'],
    ['Kraken acquires futures broker Tradeline', 'Kraken Buys Tradeline, a Futures Broker'],
    ['SEC approves VanEck spot Solana ETF', 'VanEck’s SOL ETF gets SEC green light'],
    ['Lumo Bridge hacked for $6M', 'Attacker drains $6.3 million from Lumo Bridge'],
    ['CZ to advise Kenyan government', 'Kenya’s government names Changpeng Zhao as adviser'],
    ['Kraken to delist Monero', 'Kraken removes XMR'],
    ['SEC drops lawsuit against Zentro', 'SEC dismisses its Zentro suit'],
    ['Tether freezes $225M', '225 million USDT frozen'],
    ['Zentro unveils layer-2 testnet', 'Zentro L2 goes live'],
    ['Solana halts', 'SOLANA HALTS'],
  ])('merges "%s" with "%s"', (candidateTitle, title) => {
    const candidate = buildHeadline(candidateTitle);

    expect(findSameEvent(buildHeadline(title), [candidate])).toBe(candidate);
  });

  it.each([
    ['price columns', 'XRP price prediction for March 3', 'XRP Price Prediction for March 3'],
    ['opposite decisions', 'SEC approves VanEck Solana ETF', 'SEC rejects VanEck Solana ETF'],
    ['opposite moves', 'Shiba Inu burn rate soars 90%', 'Shiba Inu burn rate plunges 90%'],
    ['opposite flows', 'BlackRock ETF posts $500M inflows', 'BlackRock ETF posts $500M outflows'],
    ['a report and its denial', 'Lumo Bridge hacked for $6M', 'Lumo Bridge not hacked for $6M'],
    ['a halt and its end', 'Bybit halts Solana withdrawals', 'Bybit resumes Solana withdrawals'],
    ['a lawsuit and its end', 'SEC sues Zentro', 'SEC drops lawsuit against Zentro'],
    ['an event and its follow-up', 'Zentro hacked for $6M', 'Zentro offers bounty after $6M hack'],
    [
      'stories that share a two-word name',
      'XRP Ledger adds a standard for tokenized invoices',
      'XRP Ledger tokenized assets soar 40% in a quarter',
    ],
    ['a forecast and the fact', 'SEC may approve VanEck XRP ETF', 'SEC approves VanEck XRP ETF'],
    ['different issuers', 'SEC delays Fidelity Solana ETF', 'SEC delays Bitwise Solana ETF'],
    ['different subjects', 'Zentro raises $10M seed round', 'Lumora raises $10M seed round'],
    ['different amounts', 'Whale sends $40M XRP to Bitstamp', 'Whale sends $95M XRP to Bitstamp'],
    ['unrelated stories', 'Bitcoin miners move to Texas', 'Bitcoin wallet adds passkeys'],
    ['titles without words', '…', '…'],
  ])('keeps %s apart', (_, candidateTitle, title) => {
    expect(findSameEvent(buildHeadline(title), [buildHeadline(candidateTitle)])).toBeUndefined();
  });

  it('keeps the same action on different coins apart', () => {
    const candidate = buildHeadline('Grayscale files for spot Cardano ETF with NYSE', ['cardano']);
    const headline = buildHeadline('Grayscale files for spot Solana ETF with NYSE', ['solana']);

    expect(findSameEvent(headline, [candidate])).toBeUndefined();
  });

  it('returns the most similar of several matching candidates', () => {
    const similar = buildHeadline('Kraken buys Tradeline to enter futures');
    const mostSimilar = buildHeadline('Kraken buys futures broker Tradeline');
    const headline = buildHeadline('Kraken acquires futures broker Tradeline');

    expect(findSameEvent(headline, [similar, mostSimilar])).toBe(mostSimilar);
  });
});
