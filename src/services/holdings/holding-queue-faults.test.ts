import AsyncStorage from '@react-native-async-storage/async-storage';
import { array, assert, asyncProperty, constantFrom, nat, record } from 'fast-check';
import {
  API_ERRORS,
  getQueuedWrites,
  queueWrite,
  reloadQueue,
  startSender,
} from '../../../test/holding-queue';

const LATENCY_MS = 200;
const FAULTS = ['none', 'network', 'lostResponse', 'internal', 'throttled', 'expired'] as const;
const ACTIONS = ['create', 'create', 'update', 'delete', 'restart', 'failStorage'] as const;

type Fault = (typeof FAULTS)[number];

interface Step {
  action: (typeof ACTIONS)[number];
  holdingIndex: number;
  delayMs: number;
}

interface WriteRequest {
  path?: { id: string };
  body?: { id?: string; quantity: string };
}

/** The server's documented answers to holding writes, with one fault per request. */
class FaultyServer {
  readonly quantitiesById = new Map<string, string>();

  constructor(private readonly faults: Fault[]) {}

  readonly request = jest.fn().mockImplementation(async (route: string, request: WriteRequest) => {
    const fault = this.faults.shift() ?? 'none';
    if (fault !== 'none' && fault !== 'lostResponse') {
      throw API_ERRORS[fault];
    }
    this.applyWrite(route, request);
    await new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
    if (fault === 'lostResponse') {
      throw API_ERRORS.network;
    }
  });

  private applyWrite(route: string, { path, body }: WriteRequest) {
    const id = path?.id ?? body!.id!;
    const storedQuantity = this.quantitiesById.get(id);
    if (route.startsWith('POST')) {
      this.quantitiesById.set(id, storedQuantity ?? body!.quantity);
    } else if (storedQuantity === undefined) {
      throw API_ERRORS.notFound;
    } else if (route.startsWith('PUT')) {
      this.quantitiesById.set(id, body!.quantity);
    } else {
      this.quantitiesById.delete(id);
    }
  }
}

/** Performs `steps`, lets the queue drain, and returns the quantities that the user entered. */
async function runSteps(steps: Step[], server: FaultyServer) {
  const enteredQuantities = new Map<string, string>();
  let sender = startSender(server.request);

  for (const [stepIndex, { action, holdingIndex, delayMs }] of steps.entries()) {
    const existingId = [...enteredQuantities.keys()][holdingIndex % enteredQuantities.size];
    const id = action === 'create' ? `holding-${stepIndex}` : existingId;
    const quantity = String(stepIndex + 1);
    if (action === 'restart') {
      sender.stopSender();
      // The response to a request in flight never reaches a killed app.
      jest.clearAllTimers();
      await reloadQueue();
      sender = startSender(server.request);
    } else if (action === 'failStorage') {
      jest.mocked(AsyncStorage.multiRemove).mockRejectedValueOnce(new Error('I/O error'));
    } else if (id !== undefined && action === 'delete') {
      await queueWrite(action, { id });
      enteredQuantities.delete(id);
    } else if (id !== undefined) {
      await queueWrite(action, { id, quantity });
      enteredQuantities.set(id, quantity);
    }
    await jest.advanceTimersByTimeAsync(delayMs);
  }

  await jest.runAllTimersAsync();
  sender.stopSender();
  return enteredQuantities;
}

describe('the holding queue under random faults', () => {
  it('ends with the server holding exactly what the user entered', async () => {
    jest.useFakeTimers();
    const anyStep = record({
      action: constantFrom(...ACTIONS),
      holdingIndex: nat(10),
      delayMs: constantFrom(0, 100, 1000, 60_000),
    });
    const anySteps = array(anyStep, { maxLength: 30, size: 'max' });
    const anyFaults = array(constantFrom(...FAULTS), { maxLength: 40, size: 'max' });

    const converges = asyncProperty(anySteps, anyFaults, async (steps, faults) => {
      const server = new FaultyServer([...faults]);

      const enteredQuantities = await runSteps(steps, server);

      expect(server.quantitiesById).toEqual(enteredQuantities);
      expect(getQueuedWrites()).toEqual([]);
    });

    await assert(converges, { seed: 1, numRuns: 60 });
  });
});
