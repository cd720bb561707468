import {
  getSentimentLabel,
  scoreSentiment,
  SENTIMENT_CLASSES,
} from '../../src/stories/curation/sentiment.js';
import { calculateF1, formatRatio, formatSplit } from './metrics.js';
import { type LabelledTitle, readLabelledTitles } from './sentiment-data.js';
import { splitRows } from './split-rows.js';

const FILE_NAMES = ['sentiment_cryptolin.csv', 'sentiment_cryptovision.csv'];

export function evaluateSentiment(directory: string): string[] {
  return FILE_NAMES.flatMap((fileName) => {
    const split = splitRows(readLabelledTitles(directory, fileName), (row) => row.title);
    return [
      `Sentiment, ${fileName} (target: macro-F1 0.60, opposite labels at most 0.05)`,
      ...formatSplit(split, formatMetrics),
    ];
  });
}

/** Joins each "somewhat" label to its side, as the filter and the badge do. */
function predictClass(title: string): string {
  return getSentimentLabel(scoreSentiment(title)).replace('somewhat_', '');
}

function formatMetrics(rows: LabelledTitle[]): string {
  const results = rows.map((row) => ({ expected: row.label, predicted: predictClass(row.title) }));
  const f1Scores = SENTIMENT_CLASSES.map((label) =>
    calculateF1(
      results.map(({ expected, predicted }) => ({
        isPredicted: predicted === label,
        isExpected: expected === label,
      })),
    ),
  );
  const macroF1 = f1Scores.reduce((sum, score) => sum + score, 0) / f1Scores.length;
  const polarResults = results.filter(({ expected }) => expected !== 'neutral');
  const oppositeResults = polarResults.filter(
    ({ expected, predicted }) => predicted !== 'neutral' && predicted !== expected,
  );
  const oppositeRatio = formatRatio(oppositeResults.length, polarResults.length);
  return `macro-F1 ${macroF1.toFixed(3)}, opposite labels ${oppositeRatio}`;
}
