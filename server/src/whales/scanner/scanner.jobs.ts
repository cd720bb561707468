import { Injectable, type OnModuleInit } from '@nestjs/common';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { subDays } from 'date-fns/subDays';
import type { AppConfig } from '../../config/app-config.js';
import { InjectConfig } from '../../config/config.module.js';
import { SourceHealthService } from '../../health/source-health.service.js';
import { getRetryAfterMs } from '../../http-client/backoff.js';
import { JobRegistry, type RecurringJob } from '../../jobs/job-registry.js';
import { BitcoinReader } from '../chains/bitcoin-reader.js';
import type { ChainReader } from '../chains/chain-reader.js';
import { EthereumReader } from '../chains/ethereum-reader.js';
import { JsonRpcClient } from '../chains/json-rpc-client.js';
import { ExchangeDirectory } from '../labels/exchange-directory.js';
import { readWalletsFile } from '../labels/wallets-file.js';
import { ScannerRepository } from './scanner.repository.js';
import { ScannerService } from './scanner.service.js';

const POLL_INTERVAL_MS = 1000;
const FAILURE_COUNT_BEFORE_BACKOFF = 10;
const BACKOFF_DELAY_MS = 10_000;
const MAX_RETRY_AFTER_MS = 5 * millisecondsInMinute;
const RETENTION_DAYS = 90;
const RETENTION_INTERVAL_MS = millisecondsInHour;

@Injectable()
export class ScannerJobs implements OnModuleInit {
  constructor(
    @InjectConfig() private readonly config: AppConfig,
    private readonly jobs: JobRegistry,
    private readonly health: SourceHealthService,
    private readonly scanner: ScannerService,
    private readonly repository: ScannerRepository,
  ) {}

  async onModuleInit(): Promise<void> {
    const { BITCOIN_RPC_URL, ETHEREUM_RPC_URL, EXCHANGE_WALLETS_FILE } = this.config;
    const operatorWallets = EXCHANGE_WALLETS_FILE
      ? await readWalletsFile(EXCHANGE_WALLETS_FILE)
      : [];
    const directory = new ExchangeDirectory(operatorWallets);

    this.health.registerSource('bitcoin', BITCOIN_RPC_URL !== undefined);
    this.health.registerSource('ethereum', ETHEREUM_RPC_URL !== undefined);
    if (BITCOIN_RPC_URL) {
      const reader = new BitcoinReader(new JsonRpcClient(BITCOIN_RPC_URL), directory);
      this.jobs.registerRecurringJob(this.createScanJob(reader));
    }
    if (ETHEREUM_RPC_URL) {
      const reader = new EthereumReader(new JsonRpcClient(ETHEREUM_RPC_URL), directory);
      this.jobs.registerRecurringJob(this.createScanJob(reader));
    }
    this.jobs.registerRecurringJob({
      name: 'prune-whale-transfers',
      intervalMs: RETENTION_INTERVAL_MS,
      run: () => this.repository.deleteTransfersBefore(subDays(new Date(), RETENTION_DAYS)),
    });
  }

  private createScanJob(reader: ChainReader): RecurringJob {
    let failureCount = 0;
    let retryAtMs = 0;
    const run = async (signal: AbortSignal): Promise<void> => {
      if (Date.now() < retryAtMs) {
        return;
      }
      try {
        await this.scanner.scanChain(reader, signal);
        await this.health.recordSuccess(reader.chain);
        failureCount = 0;
        retryAtMs = 0;
      } catch (error) {
        // A shutdown is not a failure of the node.
        signal.throwIfAborted();
        failureCount += 1;
        retryAtMs = Date.now() + getRetryDelayMs(error, failureCount);
        await this.health.recordFailure(reader.chain, error);
      }
    };
    return { name: `scan-${reader.chain}`, intervalMs: POLL_INTERVAL_MS, run };
  }
}

function getRetryDelayMs(error: unknown, failureCount: number): number {
  const backoffMs = failureCount < FAILURE_COUNT_BEFORE_BACKOFF ? 0 : BACKOFF_DELAY_MS;
  return Math.max(backoffMs, getRetryAfterMs(error, MAX_RETRY_AFTER_MS));
}
