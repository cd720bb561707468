import { Injectable } from '@nestjs/common';
import Big from 'big.js';
import { subHours } from 'date-fns/subHours';
import { ApiError, createNotFoundError } from '../api/api-error.js';
import { type Page, toPage } from '../api/pagination.js';
import type { AppConfig } from '../config/app-config.js';
import { InjectConfig } from '../config/config.module.js';
import { WHALE_ASSETS } from './assets.js';
import { type AssetFlowRow, WhalesRepository } from './whales.repository.js';
import type {
  ExchangeFlow,
  ExchangeFlows,
  WhaleQuery,
  WhaleTransfer,
  WhaleTransferDetail,
} from './whales.schemas.js';
import type { WhaleTransferRow } from './whales.tables.js';

const PREVIEW_TRANSFER_COUNT = 3;
const FLOW_WINDOW_HOURS = 24;
const VOLUME_SHARE_SIGNIFICANT_DIGITS = 4;

type PremiumFields = Pick<WhaleTransferRow, 'amount' | 'usdValue' | 'txHash'>;

@Injectable()
export class WhalesService {
  constructor(
    @InjectConfig() private readonly config: AppConfig,
    private readonly repository: WhalesRepository,
  ) {}

  async listTransfers(query: WhaleQuery): Promise<Page<WhaleTransfer>> {
    const rows = await this.repository.listTransfers({ ...query, limit: query.limit + 1 });
    const { items, nextCursor } = toPage(rows, query.limit, ({ ts, id }) => ({ time: ts, id }));
    return { items: items.map(toTransfer), nextCursor };
  }

  /** Rejects filters and cursors: repeating a query with different `minUsd` would reveal amounts. */
  async listRedactedTransfers({ limit, ...filters }: WhaleQuery): Promise<Page<WhaleTransfer>> {
    const [field] = Object.keys(filters);
    if (field !== undefined) {
      throw new ApiError('premium_required', `${field}: requires premium`, { field });
    }
    const rows = await this.repository.listTransfers({
      limit: Math.min(limit, PREVIEW_TRANSFER_COUNT),
    });
    return { items: rows.map(toRedactedTransfer), nextCursor: null };
  }

  async getTransfer(id: string): Promise<WhaleTransferDetail> {
    const row = await this.repository.findTransfer(id);
    if (!row) {
      throw createNotFoundError('whale transfer', id);
    }
    const explorerUrlTemplate =
      row.chain === 'bitcoin'
        ? this.config.BITCOIN_EXPLORER_URL
        : this.config.ETHEREUM_EXPLORER_URL;
    return {
      ...toTransfer(row),
      volumeSharePct: calculateVolumeSharePct(row),
      explorerUrl: explorerUrlTemplate?.replaceAll('{hash}', row.txHash) ?? null,
    };
  }

  async getExchangeFlows(): Promise<ExchangeFlows> {
    const rows = await this.repository.sumExchangeFlows(subHours(new Date(), FLOW_WINDOW_HOURS));
    const assets = WHALE_ASSETS.map((asset) => ({
      asset,
      ...sumFlows(rows.filter((row) => row.asset === asset)),
    }));
    return { total: sumFlows(rows), assets };
  }
}

function toRedactedTransfer(row: WhaleTransferRow): WhaleTransfer {
  const { id, chain, asset, coinId, fromLabel, toLabel, ts } = row;
  const publicFields = { id, chain, asset, coinId, fromLabel, toLabel, ts: ts.toISOString() };
  return { ...publicFields, amount: null, usdValue: null, txHash: null };
}

function toTransfer(row: WhaleTransferRow): WhaleTransfer & PremiumFields {
  const { amount, usdValue, txHash } = row;
  return { ...toRedactedTransfer(row), amount, usdValue, txHash };
}

function calculateVolumeSharePct({ usdValue, volume24hUsd }: WhaleTransferRow): string | null {
  if (volume24hUsd === null || new Big(volume24hUsd).lte(0)) {
    return null;
  }
  const sharePct = new Big(usdValue).times(100).div(volume24hUsd);
  return sharePct.prec(VOLUME_SHARE_SIGNIFICANT_DIGITS).toFixed();
}

function sumFlows(rows: AssetFlowRow[]): ExchangeFlow {
  const inflow = rows.reduce((sum, row) => sum.plus(row.inflowUsd), new Big(0));
  const outflow = rows.reduce((sum, row) => sum.plus(row.outflowUsd), new Big(0));
  return {
    inflowUsd: inflow.toFixed(),
    outflowUsd: outflow.toFixed(),
    netUsd: inflow.minus(outflow).toFixed(),
  };
}
