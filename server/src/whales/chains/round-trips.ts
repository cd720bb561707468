/** An amount of one asset that went from one address to another. */
export interface Movement {
  from: string;
  to: string;
  baseUnits: bigint;
}

/**
 * Subtracts from one transaction's movements of one asset whatever returned to its sender, directly
 * or through other addresses. A repaid flash loan leaves only its fee, and a self-transfer nothing.
 */
export function cancelRoundTrips(movements: Movement[]): Movement[] {
  const remainders = movements.map((movement) => ({ ...movement }));
  const movementsBySender = new Map<string, Movement[]>();
  for (const movement of remainders) {
    cancelCycles(movement, movementsBySender);
    const senderMovements = movementsBySender.get(movement.from) ?? [];
    senderMovements.push(movement);
    movementsBySender.set(movement.from, senderMovements);
  }
  return remainders.filter(({ baseUnits }) => baseUnits > 0n);
}

/** Reduces, in place, every cycle that `movement` closes by the cycle's smallest amount. */
function cancelCycles(movement: Movement, movementsBySender: Map<string, Movement[]>): void {
  while (movement.baseUnits > 0n) {
    const path = findShortestPath(movement.to, movement.from, movementsBySender);
    if (path === null) {
      return;
    }
    const returnedUnits = path.reduce(
      (minimum, { baseUnits }) => (baseUnits < minimum ? baseUnits : minimum),
      movement.baseUnits,
    );
    for (const cycleMovement of [...path, movement]) {
      cycleMovement.baseUnits -= returnedUnits;
    }
  }
}

/** A breadth-first search: iterating a Map also visits the entries that are added meanwhile. */
function findShortestPath(
  source: string,
  target: string,
  movementsBySender: Map<string, Movement[]>,
): Movement[] | null {
  const pathsByAddress = new Map<string, Movement[]>([[source, []]]);
  for (const [address, path] of pathsByAddress) {
    if (address === target) {
      return path;
    }
    for (const movement of movementsBySender.get(address) ?? []) {
      if (movement.baseUnits > 0n && !pathsByAddress.has(movement.to)) {
        pathsByAddress.set(movement.to, [...path, movement]);
      }
    }
  }
  return null;
}
