import { addSeconds } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { pushOutbox, pushTokens } from '../../src/notifications/notifications.tables.js';
import { PushOutboxRepository } from '../../src/notifications/push-outbox.repository.js';
import { PushOutboxService } from '../../src/notifications/push-outbox.service.js';
import { registerPushToken, setUpAlerts } from '../support/alerts.js';
import { advanceClock } from '../support/clock.js';
import { getSourceHealth } from '../support/health.js';
import { runWhileLocked } from '../support/locks.js';

const fixture = setUpAlerts();
const { app, faults, gateway } = fixture;

/** Runs delivery after each delay. */
async function deliverAfter(delaysInSeconds: number[]) {
  for (const seconds of delaysInSeconds) {
    advanceClock({ seconds });
    await fixture.deliverPushes();
  }
}

describe('delivery', () => {
  it.each([
    ['ios', null],
    ['android', 'alerts'],
  ])('sends a push that opens the event on %s', async (platform, channelId) => {
    await registerPushToken(app, fixture.user, { token: fixture.pushToken, platform });
    await fixture.fireAlert();
    const [event] = await fixture.listEvents();

    expect(await fixture.deliverPushes()).toMatchObject([
      {
        platform,
        channelId,
        title: 'ETH · Price alert',
        message: 'ETH rose above $3,000 and is now $3,010',
        path: `alert-events/${event?.id}`,
      },
    ]);
  });

  it('does not repeat an accepted push', async () => {
    await fixture.fireAlert();

    await deliverAfter([0, 60]);

    expect(gateway.pushes).toHaveLength(1);
  });

  it('deletes an accepted push that another claim has locked', async () => {
    await fixture.fireAlert();
    const ids = (await app.database.select().from(pushOutbox)).map(({ id }) => id);

    await runWhileLocked(
      app.database,
      (transaction) => transaction.select().from(pushOutbox).for('update'),
      () => app.get(PushOutboxRepository).deletePushes(ids),
    );

    expect(await app.database.$count(pushOutbox)).toBe(0);
  });

  it('sends 250 pushes in three requests', async () => {
    await fixture.insertAlerts(250);
    await fixture.emitPrices('3010');

    await fixture.deliverPushes();

    expect(gateway).toMatchObject({ requestCount: 3, pushes: { length: 250 } });
  });

  it('sends an alert push ahead of waiting story pushes', async () => {
    const storyPush = {
      userId: fixture.user.id,
      title: 'Breaking news',
      message: 'Halt',
      path: 'stories/1',
    };
    await app.get(PushOutboxService).enqueuePushes('stories', [storyPush], app.database);
    await fixture.fireAlert();

    await app.runJob('deliver-pushes-alerts');

    expect(gateway.pushes).toMatchObject([{ title: 'ETH · Price alert' }]);
  });

  it.each([
    [9, 0],
    [10, 1],
  ])("%i s into a killed worker's 10 s lease has sent %i pushes", async (seconds, pushCount) => {
    await fixture.fireAlert();
    await app.get(PushOutboxRepository).claimPushes('alerts', 100, addSeconds(new Date(), 10));

    await deliverAfter([seconds]);

    expect(gateway.pushes).toHaveLength(pushCount);
  });

  it('drops a push that is undelivered after a day', async () => {
    await fixture.fireAlert();
    advanceClock({ hours: 25 });

    await app.runJob('prune-push-outbox');

    expect(await app.database.$count(pushOutbox)).toBe(0);
  });
});

describe('a gateway outage', () => {
  it('is retried after 1, 2 and 4 seconds', async () => {
    faults.setFault('/push/', { status: 503 });
    await fixture.fireAlert();

    await deliverAfter([0, 1, 1, 1, 1, 1, 1, 1]);

    expect(faults.affectedRequests).toHaveLength(4);
  });

  it('is not retried before Retry-After', async () => {
    faults.setFault('/push/', { status: 429, headers: { 'retry-after': '30' } });
    await fixture.fireAlert();

    await deliverAfter([0, 29]);

    expect(faults.affectedRequests).toHaveLength(1);
  });

  it.each([503, 200])('that answers %i with text loses no push', async (status) => {
    faults.setFault('/push/', { status, body: 'Failure' });
    await fixture.fireAlert();
    await deliverAfter([0, 600, 600]);
    faults.clearFaults();

    await deliverAfter([64]);

    expect(gateway.pushes).toHaveLength(1);
  });

  it('shows in /health', async () => {
    faults.setFault('/push/', { status: 503 });
    await fixture.fireAlert();
    await fixture.deliverPushes();

    expect(await getSourceHealth(app, 'push-gateway')).toMatchObject({ status: 'failing' });
  });
});

describe('a failure inside a 200', () => {
  it.each([
    ['Unregistered', 0],
    ['BadDeviceToken', 0],
    ['Requested entity was not found.', 0],
    ['ServiceUnavailable', 1],
  ])('with the error "%s" leaves %i tokens', async (error, tokenCount) => {
    gateway.rejectToken(fixture.pushToken, error);
    await fixture.fireAlert();

    await fixture.deliverPushes();

    expect(await app.database.$count(pushTokens)).toBe(tokenCount);
  });

  it('retries only the push that failed', async () => {
    const failingToken = fixture.pushToken;
    gateway.rejectToken(failingToken, 'ServiceUnavailable');
    await fixture.createAlert();
    await fixture.signInNewUser();
    await fixture.fireAlert();
    await fixture.deliverPushes();
    gateway.reset();

    await deliverAfter([60]);

    expect(gateway.pushes).toMatchObject([{ token: failingToken }]);
  });
});
