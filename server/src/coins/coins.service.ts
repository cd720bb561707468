import { Injectable } from '@nestjs/common';
import type { AppConfig } from '../config/app-config.js';
import { InjectConfig } from '../config/config.module.js';
import { CoinsRepository } from './coins.repository.js';
import type { Coin, CoinList } from './coins.schemas.js';
import type { CoinRow } from './coins.tables.js';

const SPARKLINE_SIGNIFICANT_DIGITS = 5;

@Injectable()
export class CoinsService {
  constructor(
    @InjectConfig() private readonly config: AppConfig,
    private readonly repository: CoinsRepository,
  ) {}

  async listRankedCoins(): Promise<CoinList> {
    return this.toCoinList(await this.repository.listRankedCoins());
  }

  async listCoinsByIds(ids: string[]): Promise<CoinList> {
    return this.toCoinList(await this.repository.listCoinsByIds(ids));
  }

  private toCoinList(rows: CoinRow[]): CoinList {
    return { items: rows.map(toCoin), attribution: this.config.DATA_ATTRIBUTION ?? null };
  }
}

function toCoin({ imageUrl, sparkline, updatedAt, ...columns }: CoinRow): Coin {
  return {
    ...columns,
    updatedAt: updatedAt.toISOString(),
    sparkline: sparkline.map((price) => Number(price.toPrecision(SPARKLINE_SIGNIFICANT_DIGITS))),
    logoPath: imageUrl === null ? null : `/coins/${encodeURIComponent(columns.id)}/logo`,
  };
}
