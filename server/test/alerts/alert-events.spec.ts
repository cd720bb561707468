import { describe, expect, it } from 'vitest';
import { getOnlyRow } from '../../src/database/rows.js';
import { setUpAlerts } from '../support/alerts.js';

const fixture = setUpAlerts();

async function createEvent() {
  await fixture.fireAlert();
  return getOnlyRow(await fixture.listEvents());
}

describe('GET /alert-events', () => {
  it('continues a page from its cursor, newest first', async () => {
    await fixture.createAlert({ threshold: '3100' });
    await fixture.createAlert({ threshold: '3200' });
    await fixture.createAlert({ threshold: '3300' });
    await fixture.emitPrices('3150', '3250', '3350');
    const firstPage = await fixture.request().get('/alert-events').query({ limit: 2 });

    const response = await fixture
      .request()
      .get('/alert-events')
      .query({ cursor: firstPage.body.nextCursor });

    expect(response.body).toMatchObject({ items: [{ threshold: '3100' }], nextCursor: null });
  });

  it('keeps the condition that fired after an edit', async () => {
    const { alertId } = await createEvent();

    await fixture.putAlert(alertId, { coinId: 'bitcoin', threshold: '70000' });

    expect(await fixture.listEvents()).toMatchObject([{ coinId: 'ethereum', threshold: '3000' }]);
  });

  it('keeps the events of a deleted alert', async () => {
    const { alertId } = await createEvent();

    await fixture.request().delete(`/alerts/${alertId}`);

    expect(await fixture.listEvents()).toHaveLength(1);
  });
});

describe('GET /alert-events/:id', () => {
  it('returns the event', async () => {
    const { id, alertId } = await createEvent();

    const response = await fixture.request().get(`/alert-events/${id}`);

    expect(response.body).toEqual({
      id,
      alertId,
      type: 'price_level',
      coinId: 'ethereum',
      coinSymbol: 'ETH',
      operator: 'above',
      threshold: '3000',
      windowHours: null,
      direction: 'up',
      valueAtFire: '3010',
      storyId: null,
      whaleTransferId: null,
      message: 'ETH rose above $3,000 and is now $3,010',
      firedAt: '2026-03-10T12:00:01.000Z',
    });
  });

  it("answers 404 for another user's event", async () => {
    const { id } = await createEvent();
    await fixture.signInNewUser();

    const response = await fixture.request().get(`/alert-events/${id}`);

    expect(response.status).toBe(404);
  });
});
