import type { QueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { applyHoldingWrites, type HoldingFields } from '@/domain/holding-writes';
import { selectIsOffline, useConnectionStore } from '@/stores/connection-store';
import {
  markWriteRejected,
  type QueuedWrite,
  removeAcknowledgedWrite,
  selectUnsentWrites,
  useHoldingQueueStore,
} from '@/stores/holding-queue-store';
import { showSnackbar } from '@/stores/snackbar-store';
import { getBackoffDelayMs } from '@/utils/backoff';
import type { ApiClient } from '../api/api-client';
import { ApiError, hasErrorCode } from '../api/api-error';
import type { CrashReporter } from '../crash-reporter/crash-reporter';
import { getHoldingsQueryKey, getPortfolioHistoryQueryPrefix } from './holding-queries';

interface SenderServices {
  api: ApiClient;
  queryClient: QueryClient;
  crashReporter: CrashReporter;
}

/** Sends one session's queued holding writes, one at a time and in order. */
export class HoldingQueueSender {
  private isRunning = false;
  private isSending = false;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isThrottled = false;

  constructor(
    private readonly services: SenderServices,
    private readonly session: { userId: string; token: string },
  ) {}

  /** Sends until the returned function is called. */
  start(): () => void {
    const unsubscribeFromQueue = useHoldingQueueStore.subscribe(() => void this.sendNextWrite());
    const unsubscribeFromConnection = useConnectionStore.subscribe((state, previousState) => {
      const hasReconnected = selectIsOffline(previousState) && !selectIsOffline(state);
      if (hasReconnected && !this.isThrottled) {
        this.retryNow();
      }
    });
    this.isRunning = true;
    void this.sendNextWrite();

    return () => {
      this.isRunning = false;
      clearTimeout(this.retryTimer);
      unsubscribeFromQueue();
      unsubscribeFromConnection();
    };
  }

  private getNextWrite(): QueuedWrite | undefined {
    return selectUnsentWrites(useHoldingQueueStore.getState(), this.session.userId)[0];
  }

  private async sendNextWrite(): Promise<void> {
    const write = this.getNextWrite();
    const isIdle = !this.isSending && this.retryTimer === undefined;
    if (!this.isRunning || !isIdle || write === undefined) {
      return;
    }
    this.isSending = true;
    try {
      await this.settleWrite(write);
    } catch (error) {
      this.scheduleRetry(error);
      return;
    } finally {
      this.isSending = false;
    }
    this.failureCount = 0;
    if (this.getNextWrite() === undefined) {
      this.refetchPortfolio();
    } else {
      void this.sendNextWrite();
    }
  }

  /** Ends with `write` acknowledged or rejected, and throws when it must be sent again. */
  private async settleWrite(write: QueuedWrite): Promise<void> {
    try {
      await this.requestWrite(write);
    } catch (error) {
      if (!isRejection(error)) {
        throw error;
      }
      const isAlreadyDeleted = write.kind === 'delete' && hasErrorCode(error, 'not_found');
      if (!isAlreadyDeleted) {
        await markWriteRejected(write, error.code);
        showSnackbar({ message: t('portfolio:rejected.announcement') });
        return;
      }
    }
    // The cache takes the write before the queue drops it, so the screens never lack it.
    await this.updateCachedHoldings(write);
    await removeAcknowledgedWrite(write);
  }

  private requestWrite({ kind, holding }: QueuedWrite): Promise<unknown> {
    const { api } = this.services;
    // The explicit token keeps a write from ever being sent as the next user to sign in.
    const { token } = this.session;
    const { id, ...update } = holding;
    switch (kind) {
      case 'create':
        return api.request('POST /holdings', { body: holding, token });
      case 'update':
        return api.request('PUT /holdings/{id}', { path: { id }, body: update, token });
      case 'delete':
        return api.request('DELETE /holdings/{id}', { path: { id }, token });
    }
  }

  private async updateCachedHoldings(write: QueuedWrite): Promise<void> {
    const { queryClient } = this.services;
    const queryKey = getHoldingsQueryKey(this.session.userId);
    // A list that was requested before the acknowledgement may lack the write.
    await queryClient.cancelQueries({ queryKey });
    const holdings = queryClient.getQueryData<HoldingFields[]>(queryKey);
    if (holdings === undefined) {
      await queryClient.refetchQueries({ queryKey, type: 'active' });
    } else {
      queryClient.setQueryData(queryKey, applyHoldingWrites(holdings, [write]));
    }
  }

  private refetchPortfolio(): void {
    const { queryClient } = this.services;
    const { userId } = this.session;
    void queryClient.invalidateQueries({ queryKey: getHoldingsQueryKey(userId) });
    void queryClient.invalidateQueries({ queryKey: getPortfolioHistoryQueryPrefix(userId) });
  }

  private scheduleRetry(error: unknown): void {
    if (!(error instanceof ApiError)) {
      this.services.crashReporter.recordError(error);
    }
    if (!this.isRunning) {
      return;
    }
    const retryAfterMs = error instanceof ApiError ? error.details.retryAfterMs : undefined;
    this.isThrottled = retryAfterMs !== undefined;
    this.failureCount += 1;
    const delayMs = Math.max(retryAfterMs ?? 0, getBackoffDelayMs(this.failureCount));
    this.retryTimer = setTimeout(() => this.retryNow(), delayMs);
  }

  private retryNow(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
    void this.sendNextWrite();
  }
}

/** A 401 concerns the session and not the write, which waits for the user's next sign-in. */
function isRejection(error: unknown): error is ApiError {
  const statusCode = error instanceof ApiError ? error.details.statusCode : undefined;
  return statusCode !== undefined && statusCode >= 400 && statusCode < 500 && statusCode !== 401;
}
