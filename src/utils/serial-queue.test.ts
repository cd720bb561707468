import { setImmediate } from 'node:timers/promises';
import { createSerialQueue } from './serial-queue';

describe('createSerialQueue', () => {
  it('starts a task only after the previous one has finished', async () => {
    const enqueue = createSerialQueue();
    const finishedTasks: string[] = [];

    await Promise.all([
      enqueue(() => setImmediate().then(() => finishedTasks.push('slow'))),
      enqueue(async () => finishedTasks.push('fast')),
    ]);

    expect(finishedTasks).toEqual(['slow', 'fast']);
  });

  it('continues after a task fails', async () => {
    const enqueue = createSerialQueue();
    await enqueue(() => Promise.reject(new Error('Offline'))).catch(() => {});

    expect(await enqueue(async () => 'next')).toBe('next');
  });
});
