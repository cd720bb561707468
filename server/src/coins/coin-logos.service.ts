import { Injectable, Logger } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { ApiError } from '../api/api-error.js';
import { requestBytes } from '../http-client/http-client.js';
import { CoinsRepository } from './coins.repository.js';
import type { CoinLogoRow } from './coins.tables.js';

const MAX_LOGO_BYTES = 512 * 1024;
const DOWNLOAD_TIMEOUT_MS = 8000;
const DOWNLOAD_RETRY_DELAY_MS = 60_000;
/** SVG is excluded because it can carry scripts. */
const RASTER_TYPE_PATTERN = /^image\/(png|jpeg|webp|gif)\b/i;

@Injectable()
export class CoinLogosService {
  private readonly logger = new Logger(CoinLogosService.name);
  /** Concurrent requests share one download, and a failed one is not repeated until it expires. */
  private readonly recentDownloads = new LRUCache<string, Promise<void>, string>({
    max: 1000,
    ttl: DOWNLOAD_RETRY_DELAY_MS,
    memoMethod: (coinId, _expired, { context: imageUrl }) => this.downloadLogo(coinId, imageUrl),
  });

  constructor(private readonly repository: CoinsRepository) {}

  /** Downloads the logo on first use, and again when the catalog names another URL. */
  async getLogo(coinId: string): Promise<CoinLogoRow> {
    const coin = await this.repository.findCoin(coinId);
    let logo = await this.repository.findLogo(coinId);
    if (coin?.imageUrl && coin.imageUrl !== logo?.sourceUrl) {
      await this.recentDownloads.memo(coinId, { context: coin.imageUrl });
      logo = await this.repository.findLogo(coinId);
    }
    if (logo === undefined) {
      throw new ApiError('not_found', `No logo is available for the coin ${coinId}`);
    }
    return logo;
  }

  private async downloadLogo(coinId: string, sourceUrl: string): Promise<void> {
    try {
      const { headers, data: bytes } = await requestBytes({
        url: sourceUrl,
        maxContentLength: MAX_LOGO_BYTES,
        timeoutMs: DOWNLOAD_TIMEOUT_MS,
      });
      const declaredType = String(headers['content-type']);
      const contentType = RASTER_TYPE_PATTERN.exec(declaredType)?.[0];
      if (contentType === undefined) {
        throw new Error(`Content-Type ${declaredType} is not a raster image type`);
      }
      await this.repository.saveLogo({ coinId, sourceUrl, contentType, bytes });
    } catch (error) {
      this.logger.warn({ message: 'Logo download failed', coinId, error });
    }
  }
}
