import { clearUnsentPreferences, usePreferencesStore } from '@/stores/preferences-store';
import { updateSessionUser } from '@/stores/session-store';
import { createSerialQueue } from '@/utils/serial-queue';
import type { ApiClient } from '../api/api-client';
import type { User } from '../api/schema';
import type { Billing } from '../billing/billing';

/** Keeps the session's user equal to the server's, and the server's plan equal to the store's. */
export class AccountSync {
  // Each call answers with the whole user. In parallel, a slow one would undo a later change.
  private readonly enqueueCall = createSerialQueue();

  constructor(
    private readonly api: ApiClient,
    private readonly billing: Billing,
  ) {}

  refreshUser(): Promise<User> {
    return this.requestUser(() => this.api.request('GET /me'));
  }

  uploadReceipt(receipt: string): Promise<User> {
    return this.requestUser(() => this.api.request('PUT /me/entitlement', { body: { receipt } }));
  }

  async uploadStoreEntitlement(): Promise<void> {
    const entitlement = await this.billing.getEntitlement();
    if (entitlement !== null) {
      await this.uploadReceipt(entitlement.receipt);
    }
  }

  uploadPreferences(): Promise<void> {
    return this.enqueueCall(async () => {
      const { unsentChanges } = usePreferencesStore.getState();
      if (unsentChanges === null) {
        return;
      }
      updateSessionUser(await this.api.request('PATCH /me', { body: unsentChanges }));
      const hasNewerChanges = usePreferencesStore.getState().unsentChanges !== unsentChanges;
      if (!hasNewerChanges) {
        clearUnsentPreferences();
      }
    });
  }

  private requestUser(sendRequest: () => Promise<User>): Promise<User> {
    return this.enqueueCall(async () => {
      const user = await sendRequest();
      updateSessionUser(user);
      return user;
    });
  }
}
