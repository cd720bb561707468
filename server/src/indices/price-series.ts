import { millisecondsInDay } from 'date-fns/constants';

/** Prices by their time in epoch milliseconds. */
export type PriceSeries = ReadonlyMap<number, number>;

interface PriceWindow {
  endTimeMs: number;
  stepMs: number;
  priceCount: number;
}

/** Returns the evenly spaced prices up to `endTimeMs`, oldest first, or null if one is missing. */
export function getPriceWindow(
  series: PriceSeries,
  { endTimeMs, stepMs, priceCount }: PriceWindow,
): number[] | null {
  const startTimeMs = endTimeMs - (priceCount - 1) * stepMs;
  const prices = Array.from({ length: priceCount }, (_, index) =>
    series.get(startTimeMs + index * stepMs),
  );
  return prices.every((price) => price !== undefined) ? prices : null;
}

/** Returns the closes of the `dayCount` UTC days before `date`, or null if one is missing. */
export function getClosesBefore(
  series: PriceSeries,
  date: string,
  dayCount: number,
): number[] | null {
  const endTimeMs = Date.parse(date);
  return getPriceWindow(series, { endTimeMs, stepMs: millisecondsInDay, priceCount: dayCount });
}
