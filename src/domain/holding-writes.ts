import type { Holding } from '@/services/api/schema';

/** A holding as the user entered it. */
export type HoldingFields = Omit<Holding, 'updatedAt'>;

export interface HoldingWrite {
  kind: 'create' | 'update' | 'delete';
  holding: HoldingFields;
}

export interface LocalHolding extends HoldingFields {
  /** The server has not acknowledged the holding's latest write. */
  isPending: boolean;
}

/** Returns `holdings` after `writes`, applied in order. An update never recreates a holding. */
export function applyHoldingWrites(
  holdings: HoldingFields[],
  writes: HoldingWrite[],
): HoldingFields[] {
  const holdingsById = new Map(holdings.map((holding) => [holding.id, holding]));
  for (const { kind, holding } of writes) {
    if (kind === 'delete') {
      holdingsById.delete(holding.id);
    } else if (kind === 'create' || holdingsById.has(holding.id)) {
      holdingsById.set(holding.id, holding);
    }
  }
  return [...holdingsById.values()];
}

/** Returns what the server will hold once it has acknowledged `unsentWrites`. */
export function getLocalHoldings(
  serverHoldings: HoldingFields[],
  unsentWrites: HoldingWrite[],
): LocalHolding[] {
  const pendingIds = new Set(unsentWrites.map((write) => write.holding.id));
  return applyHoldingWrites(serverHoldings, unsentWrites).map((holding) => ({
    ...holding,
    isPending: pendingIds.has(holding.id),
  }));
}
