import { Injectable } from '@nestjs/common';
import Big from 'big.js';
import { ApiError, createNotFoundError } from '../api/api-error.js';
import { lockUser } from '../auth/lock-user.js';
import { type Database, InjectDatabase } from '../database/database.js';
import { HoldingsRepository } from './holdings.repository.js';
import type { Holding, HoldingInput } from './holdings.schemas.js';
import type { HoldingRow } from './holdings.tables.js';

const MAX_HOLDING_COUNT = 2000;

@Injectable()
export class HoldingsService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly repository: HoldingsRepository,
  ) {}

  async listHoldings(userId: string): Promise<Holding[]> {
    const rows = await this.repository.listHoldings(userId);
    return rows.map(toHolding);
  }

  /** Returns the stored holding unchanged when the user already has one with `input.id`. */
  createHolding(userId: string, input: HoldingInput): Promise<Holding> {
    return this.database.transaction(async (transaction) => {
      await lockUser(transaction, userId);
      const existingRow = await this.repository.findHolding(userId, input.id, transaction);
      if (existingRow) {
        return toHolding(existingRow);
      }
      const holdingCount = await this.repository.countHoldings(userId, transaction);
      if (holdingCount >= MAX_HOLDING_COUNT) {
        throw new ApiError(
          'holding_limit_reached',
          `A portfolio has at most ${MAX_HOLDING_COUNT} holdings`,
        );
      }
      return toHolding(await this.repository.insertHolding(toRow(userId, input), transaction));
    });
  }

  async updateHolding(userId: string, input: HoldingInput): Promise<Holding> {
    const row = await this.repository.updateHolding(toRow(userId, input));
    if (row === undefined) {
      throw createNotFoundError('holding', input.id);
    }
    return toHolding(row);
  }

  async deleteHolding(userId: string, id: string): Promise<void> {
    const wasDeleted = await this.repository.deleteHolding(userId, id);
    if (!wasDeleted) {
      throw createNotFoundError('holding', id);
    }
  }
}

function toRow(userId: string, input: HoldingInput): HoldingRow {
  return {
    ...input,
    userId,
    // A numeric column would keep trailing zeros.
    quantity: new Big(input.quantity).toFixed(),
    avgBuyPrice: new Big(input.avgBuyPrice).toFixed(),
    note: input.note?.trim() || null,
    updatedAt: new Date(),
  };
}

function toHolding({ userId: _userId, updatedAt, ...fields }: HoldingRow): Holding {
  return { ...fields, updatedAt: updatedAt.toISOString() };
}
