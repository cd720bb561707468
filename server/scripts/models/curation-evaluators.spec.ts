import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { evaluateCoinTags } from './evaluate-coin-tags.js';
import { evaluateSameEvent } from './evaluate-same-event.js';
import { evaluateSentiment } from './evaluate-sentiment.js';

const COINS = ['symbol,name', 'BTC,Bitcoin', 'XRP,XRP', 'MATIC,Polygon'];

function createDataDirectory(files: Record<string, string[]>) {
  const directory = mkdtempSync(join(tmpdir(), 'candlewire-models-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const [fileName, lines] of Object.entries({ 'coins.csv': COINS, ...files })) {
    writeFileSync(join(directory, fileName), lines.join('\n'));
  }
  return directory;
}

describe('evaluateCoinTags', () => {
  it.each([
    ['a wrong tag', 'Bitcoin and XRP rise,BTC,', 'precision 0.500 (1/2), recall 1.000 (1/1)'],
    ['a missed tag', 'Bitcoin rises,BTC|XRP,', 'precision 1.000 (1/1), recall 0.500 (1/2)'],
    ['an optional tag', 'Ripple buys bitcoin,BTC,XRP', 'precision 1.000 (1/1), recall 1.000 (1/1)'],
    ['an equivalent symbol', 'Polygon rises,POL,', 'precision 1.000 (1/1), recall 1.000 (1/1)'],
  ])('scores %s', (_, row, expectedMetrics) => {
    const directory = createDataDirectory({
      'coin_tags_model_labelled.csv': ['title,coin_symbols,optional_coin_symbols', row],
    });

    expect(evaluateCoinTags(directory).join('\n')).toContain(expectedMetrics);
  });
});

describe('evaluateSentiment', () => {
  it('counts opposite labels among bullish and bearish rows only', () => {
    const rows = ['bullish', 'neutral', 'bearish'].map((label) => `Bitcoin surges,${label}`);
    const directory = createDataDirectory({
      'sentiment_cryptolin.csv': ['title,label', ...rows],
      'sentiment_cryptovision.csv': ['title,label'],
    });

    expect(evaluateSentiment(directory).join('\n')).toContain(
      '3 rows: macro-F1 0.167, opposite labels 0.500 (1/2)',
    );
  });

  it('names the location of an invalid label', () => {
    const directory = createDataDirectory({
      'sentiment_cryptolin.csv': ['title,label', 'Bitcoin surges,positive'],
    });

    expect(() => evaluateSentiment(directory)).toThrow('sentiment_cryptolin.csv, row 1');
  });
});

describe('evaluateSameEvent', () => {
  it('counts a merge of different events against precision', () => {
    const directory = createDataDirectory({
      'duplicate_pairs_model_labelled.csv': [
        'title_a,title_b,is_same_event',
        'Polygon halts,Polygon halts,1',
        'Polygon halts,Polygon halts,0',
      ],
    });

    expect(evaluateSameEvent(directory).join('\n')).toContain('precision 0.500 (1/2)');
  });
});
