import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { alertEvents, alerts } from '../../src/alerts/alerts.tables.js';
import { ReadingsService } from '../../src/alerts/readings/readings.service.js';
import { sessions, users } from '../../src/auth/auth.tables.js';
import { PushOutboxService } from '../../src/notifications/push-outbox.service.js';
import { setUpAlerts } from '../support/alerts.js';

const fixture = setUpAlerts();
const { app } = fixture;

describe('evaluation', () => {
  it('writes one event per alert when concurrent sweeps span several batches', async () => {
    await fixture.insertAlerts(5100);
    await fixture.storePrice('3010');

    await Promise.all([fixture.runSweep(), fixture.runSweep(), fixture.runSweep()]);

    expect(await app.database.$count(alertEvents)).toBe(5100);
  });

  it('fires a crossing exactly once after a batch fails mid-way', async () => {
    vi.spyOn(app.get(PushOutboxService), 'enqueuePushes').mockRejectedValueOnce(
      new Error('Connection lost'),
    );
    await fixture.fireAlert({ operator: 'crosses' });

    await fixture.emitPrices('3020');

    expect(await fixture.listEvents()).toMatchObject([{ valueAtFire: '3020' }]);
  });

  it("fires only other users' alerts while an account is being deleted", async () => {
    const deletedUserId = fixture.user.id;
    await fixture.createAlert();
    await fixture.signInNewUser();

    await app.database.transaction(async (transaction) => {
      await transaction.select().from(users).where(eq(users.id, deletedUserId)).for('update');
      await fixture.fireAlert();
      await transaction.delete(users).where(eq(users.id, deletedUserId));
    });

    expect(await app.database.select().from(alertEvents)).toMatchObject([
      { userId: fixture.user.id },
    ]);
  });

  it('does not wait for a sign-out in progress', async () => {
    await fixture.createAlert();

    await app.database.transaction(async (transaction) => {
      await transaction.delete(sessions);
      await fixture.emitPrices('3010');
    });

    expect(await app.database.$count(alertEvents)).toBe(1);
  });

  it('leaves an alert that a user write has locked to the next evaluation', async () => {
    await fixture.createAlert({ operator: 'crosses' });
    await app.database.transaction(async (transaction) => {
      await transaction.select().from(alerts).for('update');
      await fixture.emitPrices('3010');
    });

    await fixture.emitPrices('3020');

    expect(await fixture.listEvents()).toMatchObject([{ valueAtFire: '3020' }]);
  });
});

describe('an edit', () => {
  it('does not repeat a firing that commits while the edit is in progress', async () => {
    const { id } = await fixture.createAlert();
    vi.spyOn(app.get(ReadingsService), 'getCurrentInput').mockImplementationOnce(async () => {
      await fixture.emitPrices('3010');
      return { currentValue: '3010', storyCount: null };
    });
    await fixture.putAlert(id, { repeat: 'recurring' }).expect(200);

    await fixture.runSweep();

    expect(await fixture.listEvents()).toHaveLength(1);
  });
});
