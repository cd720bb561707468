import { screen } from '@testing-library/react-native';
import type { Alert } from '@/services/api/schema';
import { buildPremiumUser, buildUser } from '../../dev/fake-api/fixtures/account';
import { buildAlert, buildAlertEvent } from '../../dev/fake-api/fixtures/alerts';
import { buildStory } from '../../dev/fake-api/fixtures/news';
import { buildWhaleTransfer } from '../../dev/fake-api/fixtures/whales';
import { fakeApi } from '../../test/fake-api';
import { emitPriceTick, renderApp } from '../../test/render-app';
import {
  leaveAndResumeApp,
  pressControl,
  pullToRefresh,
  scrollPastRow,
  selectOption,
} from '../../test/user-actions';

async function renderAlerts(items: Alert[] = [buildAlert()]) {
  fakeApi.setResponse('GET /alerts', { items, activeLimit: 3 });
  const services = await renderApp({ path: 'alerts', user: buildUser() });
  await screen.findByRole('switch');
  return services;
}

describe('Alerts', () => {
  it('updates the distance to the target with the live price', async () => {
    await renderAlerts([buildAlert({ threshold: '66000' })]);

    await emitPriceTick({ id: 'bitcoin', priceUsd: '55000' });

    expect(await screen.findByText('20.00% away · Never fired')).toBeOnTheScreen();
  });

  it('shows an alert as paused before the server answers', async () => {
    fakeApi.delayResponses('PATCH /alerts/{id}');
    await renderAlerts();

    await pressControl('switch');

    expect(await screen.findByText('Paused')).toBeOnTheScreen();
  });

  it('turns the switch back on when pausing fails', async () => {
    fakeApi.setFailure('PATCH /alerts/{id}');
    await renderAlerts();

    await pressControl('switch');
    await screen.findByText(/Something went wrong/);

    expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
  });

  it('opens the Paywall when re-arming exceeds the free limit', async () => {
    fakeApi.setFailure('PATCH /alerts/{id}', { statusCode: 403, code: 'alert_limit_reached' });
    await renderAlerts([buildAlert({ state: 'triggered' })]);

    await pressControl('switch');

    expect(await screen.findByRole('heading', { name: 'Candlewire Premium' })).toBeOnTheScreen();
  });
});

describe('History', () => {
  it('loads the next page at the end of the list', async () => {
    fakeApi.setResponder('GET /alert-events', ({ query }) =>
      query.cursor === 'page-2'
        ? { items: [buildAlertEvent({ id: 'event-2', threshold: '2500' })], nextCursor: null }
        : { items: [buildAlertEvent()], nextCursor: 'page-2' },
    );
    await renderAlerts();
    await selectOption('History');

    await scrollPastRow('ETH rose above $3,000');

    expect(await screen.findByText('ETH rose above $2,500')).toBeOnTheScreen();
  });

  it('finishes a refresh during which the list reaches its end', async () => {
    fakeApi.setResponse('GET /alert-events', { items: [buildAlertEvent()], nextCursor: 'page-2' });
    await renderAlerts();
    await selectOption('History');
    await screen.findByText('ETH rose above $3,000');
    fakeApi.setResponder('GET /alert-events', ({ query }) => ({
      items: query.cursor ? [] : [buildAlertEvent({ id: 'event-2', threshold: '3500' })],
      nextCursor: null,
    }));
    const releaseResponses = fakeApi.delayResponses('GET /alert-events');

    pullToRefresh();
    await scrollPastRow('ETH rose above $3,000');
    releaseResponses();

    expect(await screen.findByText('ETH rose above $3,500')).toBeOnTheScreen();
  });

  it('shows an event that fired in the background without a push', async () => {
    await renderAlerts();
    await selectOption('History');
    await screen.findByText('Nothing has fired yet');
    const firedAlert = buildAlert({ lastFiredAt: '2026-01-15T12:00:00.000Z' });
    fakeApi.setResponse('GET /alerts', { items: [firedAlert], activeLimit: 3 });
    fakeApi.setResponse('GET /alert-events', { items: [buildAlertEvent()], nextCursor: null });

    await leaveAndResumeApp();

    expect(await screen.findByText('ETH rose above $3,000')).toBeOnTheScreen();
  });
});

describe('Alert event', () => {
  const path = 'alert-events/event-1';

  it('dates each story relative to the event', async () => {
    const story = buildStory({ publishedAt: '2026-01-15T10:00:00.000Z' });
    fakeApi.setResponse('GET /stories', { items: [story], nextCursor: null });

    await renderApp({ path, user: buildUser() });

    expect(await screen.findByText(/2h before/)).toBeOnTheScreen();
  });

  it('shows whale transfers to a premium user', async () => {
    const transfer = buildWhaleTransfer({ fromLabel: 'Kraken' });
    fakeApi.setResponse('GET /whales', { items: [transfer], nextCursor: null });

    await renderApp({ path, user: buildPremiumUser() });

    expect(await screen.findByText('Kraken')).toBeOnTheScreen();
  });

  it('locks whale transfers for a free user', async () => {
    await renderApp({ path, user: buildUser() });

    expect(await screen.findByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
  });

  it("explains an event that is not the user's", async () => {
    fakeApi.setFailure('GET /alert-events/{id}', { statusCode: 404, code: 'not_found' });

    await renderApp({ path, user: buildUser() });

    expect(await screen.findByText("This isn't in your history")).toBeOnTheScreen();
  });
});
