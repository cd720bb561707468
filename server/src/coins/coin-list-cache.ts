import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { BroadcastService } from '../database/broadcast.service.js';
import { CoinsService } from './coins.service.js';

/** Slightly more than the time between two exchange frames. */
const MAX_INTERIM_BODY_AGE_MS = 1500;

interface EncodedBody {
  json: Buffer;
  gzippedJson: Buffer;
  builtAtMs: number;
}

/** Holds the body of `GET /coins`. The first request after a broadcast rebuilds it. */
@Injectable()
export class CoinListCache implements OnModuleInit {
  private body: Promise<EncodedBody> | null = null;
  private lastBuiltBody: EncodedBody | null = null;

  constructor(
    private readonly coins: CoinsService,
    private readonly broadcast: BroadcastService,
  ) {}

  onModuleInit(): void {
    this.broadcast.subscribe('coins', () => this.invalidate());
    this.broadcast.subscribe('prices', () => {
      this.body = null;
    });
  }

  /** During a rebuild for new prices, a recent body is returned so that requests do not queue. */
  getBody(): Promise<EncodedBody> {
    this.body ??= this.buildBody().catch((error: unknown) => {
      this.invalidate();
      throw error;
    });
    const { body, lastBuiltBody } = this;
    if (lastBuiltBody && performance.now() - lastBuiltBody.builtAtMs < MAX_INTERIM_BODY_AGE_MS) {
      return Promise.race([body, Promise.resolve(lastBuiltBody)]);
    }
    return body;
  }

  invalidate(): void {
    this.body = null;
    this.lastBuiltBody = null;
  }

  private async buildBody(): Promise<EncodedBody> {
    const json = Buffer.from(JSON.stringify(await this.coins.listRankedCoins()));
    const gzippedJson = await promisify(gzip)(json);
    this.lastBuiltBody = { json, gzippedJson, builtAtMs: performance.now() };
    return this.lastBuiltBody;
  }
}
