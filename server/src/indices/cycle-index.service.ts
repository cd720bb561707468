import { Injectable, type OnModuleInit } from '@nestjs/common';
import { JobRegistry } from '../jobs/job-registry.js';
import { BitcoinClosesRepository } from './bitcoin-closes.repository.js';
import {
  calculateCycleIndex,
  CYCLE_BANDS,
  CYCLE_WINDOW_DAYS,
  getCyclePhase,
} from './cycle-index.js';
import { IndexReadingsRepository } from './index-readings.repository.js';
import type { CycleIndex, CycleIndexReading } from './indices.schemas.js';
import { cycleIndexReadings, type CycleIndexRow } from './indices.tables.js';
import { getUtcDateDaysAgo } from './utc-dates.js';

const HISTORY_DAYS = 365;
const JOB_INTERVAL_MS = 5000;
const RATIO_DECIMAL_PLACES = 4;

@Injectable()
export class CycleIndexService implements OnModuleInit {
  constructor(
    private readonly readings: IndexReadingsRepository,
    private readonly bitcoinCloses: BitcoinClosesRepository,
    private readonly jobs: JobRegistry,
  ) {}

  onModuleInit(): void {
    this.jobs.registerRecurringJob({
      name: 'compute-cycle-index',
      intervalMs: JOB_INTERVAL_MS,
      run: () => this.computeMissingReadings(),
    });
  }

  async getCycleIndex(): Promise<CycleIndex> {
    const bands = CYCLE_BANDS.map(({ phase, minValue, maxValue }) => ({
      phase,
      minValue,
      maxValue,
    }));
    const rows = await this.readings.listCycleIndexReadings(getUtcDateDaysAgo(HISTORY_DAYS));
    const latestRow = rows.at(-1);
    if (!latestRow) {
      return { status: 'insufficient_history', current: null, history: [], bands };
    }
    const current = { ...latestRow, phase: getCyclePhase(latestRow.value) };
    return { status: 'ready', current, history: rows.map(toReading), bands };
  }

  private async computeMissingReadings(): Promise<void> {
    const days = await this.bitcoinCloses.listPendingDays({
      table: cycleIndexReadings,
      historyDays: HISTORY_DAYS,
      windowDays: CYCLE_WINDOW_DAYS,
    });
    if (days.length > 0) {
      const rows = days.map(({ date, closes }) => buildRow(date, closes));
      await this.readings.insertCycleIndexReadings(rows);
    }
  }
}

function buildRow(date: string, closes: number[]): CycleIndexRow {
  const { value, ratioTo200DayAverage, ratioTo4YearAverage } = calculateCycleIndex(closes);
  return {
    date,
    value,
    ratioTo200DayAverage: ratioTo200DayAverage.toFixed(RATIO_DECIMAL_PLACES),
    ratioTo4YearAverage: ratioTo4YearAverage.toFixed(RATIO_DECIMAL_PLACES),
  };
}

function toReading({ date, value }: CycleIndexRow): CycleIndexReading {
  return { date, value, phase: getCyclePhase(value) };
}
