import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { BroadcastService } from '../database/broadcast.service.js';
import { CoinsService } from './coins.service.js';

interface EncodedBody {
  json: Buffer;
  gzippedJson: Buffer;
}

/** Holds the body of `GET /coins`. The first request after a broadcast rebuilds it. */
@Injectable()
export class CoinListCache implements OnModuleInit {
  private body: Promise<EncodedBody> | null = null;

  constructor(
    private readonly coins: CoinsService,
    private readonly broadcast: BroadcastService,
  ) {}

  onModuleInit(): void {
    this.broadcast.subscribe('coins', () => this.invalidate());
    this.broadcast.subscribe('prices', () => this.invalidate());
  }

  getBody(): Promise<EncodedBody> {
    this.body ??= this.buildBody().catch((error: unknown) => {
      this.invalidate();
      throw error;
    });
    return this.body;
  }

  invalidate(): void {
    this.body = null;
  }

  private async buildBody(): Promise<EncodedBody> {
    const json = Buffer.from(JSON.stringify(await this.coins.listRankedCoins()));
    return { json, gzippedJson: await promisify(gzip)(json) };
  }
}
