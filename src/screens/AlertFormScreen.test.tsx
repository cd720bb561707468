import { screen } from '@testing-library/react-native';
import { buildPremiumUser, buildUser } from '../../dev/fake-api/fixtures/account';
import { buildAlert } from '../../dev/fake-api/fixtures/alerts';
import { buildPriceHistory } from '../../dev/fake-api/fixtures/market';
import { fakeApi } from '../../test/fake-api';
import { renderApp } from '../../test/render-app';
import { fillField, pressButton, selectOption } from '../../test/user-actions';

async function openNewAlert(user = buildUser()) {
  const services = await renderApp({ path: 'alerts', user });
  await pressButton('New alert');
  return services;
}

async function openSavedAlert() {
  fakeApi.setResponse('GET /alerts', { items: [buildAlert()], activeLimit: 3 });
  await renderApp({ path: 'alerts', user: buildUser() });
  await pressButton(/BTC above/);
}

describe('New alert', () => {
  it('shows a message at an invalid price', async () => {
    await openNewAlert();
    await fillField('Price', '0');

    await pressButton('Create alert');

    expect(await screen.findByText('Price must be above zero')).toBeOnTheScreen();
  });

  it('shows a message at the field that the server rejects', async () => {
    fakeApi.setFailure('POST /alerts', {
      statusCode: 400,
      code: 'invalid_request',
      field: 'threshold',
    });
    await openNewAlert();
    await pressButton('+5%');

    await pressButton('Create alert');

    expect(await screen.findByText(/This value wasn't accepted/)).toBeOnTheScreen();
  });

  it('keeps the typed price after a failed save', async () => {
    fakeApi.setFailure('POST /alerts');
    await openNewAlert();
    await fillField('Price', '70000');

    await pressButton('Create alert');
    await screen.findByText(/Something went wrong/);

    expect(screen.getByLabelText('Price')).toHaveDisplayValue('70000');
  });

  it('warns that the condition is already true', async () => {
    await openNewAlert();
    await fillField('Price', '55000');

    await selectOption('Above');

    expect(await screen.findByText(/This is already true/)).toBeOnTheScreen();
  });

  it('counts the crossings of the last 7 days', async () => {
    const history = buildPriceHistory(['58000', '60000', '58000', '60000']);
    fakeApi.setResponse('GET /coins/{id}/history', history);
    await openNewAlert();

    await fillField('Price', '59,000');

    expect(await screen.findByText('Crossed this price 3 times in 7 days')).toBeOnTheScreen();
  });

  it('shows the equivalent in the display currency', async () => {
    await openNewAlert(buildUser({ displayCurrency: 'EUR' }));

    await fillField('Price', '70000');

    expect(await screen.findByText("About €63,000.00 at today's rate")).toBeOnTheScreen();
  });

  it('makes a sentiment score negative without a minus key', async () => {
    await openNewAlert(buildPremiumUser());
    await selectOption('Sentiment');
    await fillField('Sentiment score', '0.2');

    await pressButton('Change sign');

    expect(screen.getByLabelText('Sentiment score')).toHaveDisplayValue('-0.2');
  });

  it('warns that a coin has too few stories for a sentiment alert', async () => {
    fakeApi.setResponse('GET /coins/{id}/sentiment', {
      coinId: 'bitcoin',
      symbol: 'BTC',
      name: 'Bitcoin',
      meanScore: '0.4',
      label: 'bullish',
      storyCount: 2,
      isLowData: true,
    });
    await openNewAlert(buildPremiumUser());

    await selectOption('Sentiment');

    expect(await screen.findByText(/BTC has only 2 stories/)).toBeOnTheScreen();
  });

  it('selects a locked type after the purchase that it prompted', async () => {
    fakeApi.setResponse('PUT /me/entitlement', buildPremiumUser());
    await openNewAlert();
    await selectOption('Whale, needs Premium');

    await pressButton(/^Subscribe/);

    expect(await screen.findByRole('radio', { name: 'Whale', checked: true })).toBeOnTheScreen();
  });

  it('asks for the notification permission when the first alert is saved', async () => {
    const { push } = await openNewAlert();
    const requestPermission = jest.spyOn(push, 'requestPermission');
    await pressButton('+5%');

    await pressButton('Create alert');
    await screen.findByText('Alert created');

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('Edit alert', () => {
  it('saves a changed threshold', async () => {
    await openSavedAlert();
    await fillField('Price', '70000');

    await pressButton('Save alert');
    await screen.findByText('Alert saved');

    expect(fakeApi.getRequests('PUT /alerts/{id}')).toMatchObject([
      { path: '/alerts/alert-1', body: { operator: 'above', threshold: '70000' } },
    ]);
  });

  it('asks before it discards a change', async () => {
    await openSavedAlert();
    await fillField('Price', '70000');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('returns to the list after deleting an alert with unsaved changes', async () => {
    await openSavedAlert();
    await fillField('Price', '70000');
    fakeApi.setResponse('GET /alerts', { items: [], activeLimit: 3 });

    await pressButton('Delete alert');
    await pressButton('Delete');

    expect(await screen.findByText('No alerts yet')).toBeOnTheScreen();
  });
});
