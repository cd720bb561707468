import { getDirection, getMagnitude } from '../../src/impact/impact-bands.js';
import { buildFeatures } from '../../src/impact/impact-features.js';
import { classifyImpact, predictSize } from '../../src/impact/impact-model.js';
import { calculateMean } from '../../src/indices/statistics.js';
import type { LinearModel } from '../../src/stories/curation/linear-model.js';
import { calculateCalibrationError } from './forecast-metrics.js';
import { type ImpactSample, readImpactSamples } from './impact-samples.js';
import { trainImpactModel } from './impact-training.js';

const FOLD_START_DATES = [
  '2022-01-01',
  '2022-07-01',
  '2023-01-01',
  '2023-07-01',
  '2024-01-01',
  '2024-07-01',
];

/** The models trained on the Bitcoin outcomes that were known before `startsAt`. */
interface Fold {
  startsAt: Date;
  model: LinearModel;
  volatilityModel: LinearModel;
  noNewsModel: LinearModel;
}

interface TestSample extends ImpactSample {
  fold: Fold;
}

export function evaluateImpact(directory: string): string[] {
  const bitcoinSamples = readImpactSamples(directory, 'BTC');
  const folds = FOLD_START_DATES.map((date) => trainFold(bitcoinSamples, new Date(date)));
  return [
    `Impact: walk-forward from ${FOLD_START_DATES[0]}, retrained on BTC every six months`,
    ...reportCoin('BTC', bitcoinSamples, folds),
    ...reportCoin('ETH', readImpactSamples(directory, 'ETH'), folds),
  ];
}

function trainFold(samples: ImpactSample[], startsAt: Date): Fold {
  const knownSamples = samples.filter((sample) => sample.observedAt <= startsAt);
  return {
    startsAt,
    model: trainImpactModel(knownSamples),
    volatilityModel: trainImpactModel(knownSamples, ['volatility']),
    noNewsModel: trainImpactModel(knownSamples, ['volatility', 'timing']),
  };
}

function reportCoin(coinSymbol: string, allSamples: ImpactSample[], folds: Fold[]): string[] {
  const samples = allSamples.flatMap((sample) => {
    const fold = folds.findLast(({ startsAt }) => startsAt <= sample.publishedAt);
    return fold ? [{ ...sample, fold }] : [];
  });
  const changes = samples.map((sample) => sample.changePct);
  return [
    `  ${coinSymbol}, ${samples.length} headlines`,
    `    direction: ${reportDirection(samples)}`,
    `      commonest outcome: ${reportCommonestOutcome(changes.map(getDirection))}`,
    `    magnitude: ${reportMagnitude(samples, (fold) => fold.model)}`,
    `      volatility alone: ${reportMagnitude(samples, (fold) => fold.volatilityModel)}`,
    `      volatility and weekend: ${reportMagnitude(samples, (fold) => fold.noNewsModel)}`,
    `      commonest outcome: ${reportCommonestOutcome(changes.map(getMagnitude))}`,
  ];
}

function reportDirection(samples: TestSample[]): string {
  const forecasts = samples.map(({ fold, signals, changePct }) => {
    const { direction, confidence } = classifyImpact(fold.model, signals);
    const outcome = getDirection(changePct);
    const hasSides = direction !== 'flat' && outcome !== 'flat';
    return { confidence, hasSides, isHit: direction === outcome };
  });
  const sideHits = forecasts.filter(({ hasSides }) => hasSides).map(({ isHit }) => isHit);
  return [
    formatHitRate(forecasts.map(({ isHit }) => isHit)),
    `calibration error ${calculateCalibrationError(forecasts).toFixed(3)}`,
    `up against down ${formatHitRate(sideHits)} of ${sideHits.length}`,
  ].join(', ');
}

function reportMagnitude(samples: TestSample[], getModel: (fold: Fold) => LinearModel): string {
  const forecasts = samples.map(({ fold, signals, changePct }) => {
    const model = getModel(fold);
    const outcome = getMagnitude(changePct);
    return {
      isHit: classifyImpact(model, signals).magnitude === outcome,
      logLoss: -Math.log(predictSize(model, buildFeatures(signals))[outcome]),
    };
  });
  const hitRate = formatHitRate(forecasts.map(({ isHit }) => isHit));
  const meanLogLoss = calculateMean(forecasts.map(({ logLoss }) => logLoss));
  return `${hitRate}, log loss ${meanLogLoss.toFixed(3)}`;
}

function reportCommonestOutcome(outcomes: string[]): string {
  const countOutcome = (value: string): number =>
    outcomes.filter((other) => other === value).length;
  const [commonest] = [...new Set(outcomes)].toSorted(
    (left, right) => countOutcome(right) - countOutcome(left),
  );
  return `${formatHitRate(outcomes.map((outcome) => outcome === commonest))} (${commonest})`;
}

function formatHitRate(hits: boolean[]): string {
  return `hit rate ${calculateMean(hits.map(Number)).toFixed(3)}`;
}
