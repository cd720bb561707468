import type { Split } from './split-rows.js';

export interface Decision {
  isPredicted: boolean;
  isExpected: boolean;
}

export function calculateF1(decisions: Decision[]): number {
  const { correctCount, predictedCount, expectedCount } = countDecisions(decisions);
  return correctCount === 0 ? 0 : (2 * correctCount) / (predictedCount + expectedCount);
}

export function formatRatio(count: number, total: number): string {
  const ratio = total === 0 ? 'undefined' : (count / total).toFixed(3);
  return `${ratio} (${count}/${total})`;
}

export function formatPrecisionAndRecall(decisions: Decision[]): string {
  const { correctCount, predictedCount, expectedCount } = countDecisions(decisions);
  const precision = formatRatio(correctCount, predictedCount);
  return `precision ${precision}, recall ${formatRatio(correctCount, expectedCount)}`;
}

export function formatSplit<Row>(
  { tuning, heldOut }: Split<Row>,
  formatMetrics: (rows: Row[]) => string,
): string[] {
  return [
    `  held-out, ${heldOut.length} rows: ${formatMetrics(heldOut)}`,
    `  tuning, ${tuning.length} rows: ${formatMetrics(tuning)}`,
  ];
}

interface DecisionCounts {
  correctCount: number;
  predictedCount: number;
  expectedCount: number;
}

function countDecisions(decisions: Decision[]): DecisionCounts {
  const predictions = decisions.filter((decision) => decision.isPredicted);
  return {
    correctCount: predictions.filter((decision) => decision.isExpected).length,
    predictedCount: predictions.length,
    expectedCount: decisions.filter((decision) => decision.isExpected).length,
  };
}
