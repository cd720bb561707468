import type { StreamClient } from './stream-client.js';

interface SubscriptionGroup {
  key: string;
  coinIds: string[];
  clients: Set<StreamClient>;
}

/** Groups the clients that subscribe to the same coins, so that they share each frame. */
export class Subscriptions {
  private readonly groupsByKey = new Map<string, SubscriptionGroup>();
  private readonly groupsByClient = new Map<StreamClient, SubscriptionGroup>();

  listGroups(): Iterable<SubscriptionGroup> {
    return this.groupsByKey.values();
  }

  /** Returns the ids in `coinIds` that the client was not subscribed to before. */
  replaceSubscription(client: StreamClient, coinIds: string[]): string[] {
    const previousIds = new Set(this.groupsByClient.get(client)?.coinIds);
    this.removeClient(client);

    const sortedIds = [...new Set(coinIds)].sort();
    const key = JSON.stringify(sortedIds);
    const group = this.groupsByKey.get(key) ?? { key, coinIds: sortedIds, clients: new Set() };
    group.clients.add(client);
    this.groupsByKey.set(key, group);
    this.groupsByClient.set(client, group);
    return sortedIds.filter((coinId) => !previousIds.has(coinId));
  }

  removeClient(client: StreamClient): void {
    const group = this.groupsByClient.get(client);
    this.groupsByClient.delete(client);
    group?.clients.delete(client);
    if (group?.clients.size === 0) {
      this.groupsByKey.delete(group.key);
    }
  }
}
