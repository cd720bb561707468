import { screen, waitFor } from '@testing-library/react-native';
import { unavailableBilling } from '@/services/billing/unavailable-billing';
import {
  buildPremiumUser,
  buildSignInResult,
  buildUser,
} from '../../dev/fake-api/fixtures/account';
import { fakeApi } from '../../test/fake-api';
import { renderApp } from '../../test/render-app';
import { createTestServices } from '../../test/services';
import { leaveAndResumeApp, pressButton, selectOption } from '../../test/user-actions';

const SUBSCRIBE_YEARLY = 'Subscribe for $59.99 a year';

async function openPaywall({ user = buildUser(), services = createTestServices() } = {}) {
  await renderApp({ path: 'account', user, services });
  await pressButton(/Signed in with Google/);
  return services;
}

async function subscribeAsGuest() {
  const services = await renderApp({ path: 'account' });
  await pressButton('See Premium');
  await pressButton(SUBSCRIBE_YEARLY);
  await pressButton('Sign in with Google');
  return services;
}

function findPremiumPlanInAccount() {
  return screen.findByRole('button', { name: /^Premium, yearly: Renews Jan 8, 2099/ });
}

describe('buying Premium', () => {
  it('preselects the yearly plan with its saving', async () => {
    await openPaywall();

    expect(await screen.findByRole('radio', { name: 'Yearly, $59.99, Save 37%' })).toBeChecked();
  });

  it('buys the chosen plan', async () => {
    const { billing } = await openPaywall();
    await selectOption('Monthly, $7.99');

    await pressButton('Subscribe for $7.99 a month');

    await waitFor(() => expect(billing.purchase).toHaveBeenCalledWith('premium_monthly'));
  });

  it('explains a pending purchase', async () => {
    const { billing } = await openPaywall();
    billing.purchase.mockResolvedValue({ status: 'pending' });

    await pressButton(SUBSCRIBE_YEARLY);

    expect(await screen.findByText(/waiting for approval/)).toBeOnTheScreen();
  });

  it('shows no message for a cancelled purchase', async () => {
    const { billing } = await openPaywall();
    billing.purchase.mockResolvedValue({ status: 'cancelled' });

    await pressButton(SUBSCRIBE_YEARLY);
    await screen.findByRole('button', { name: SUBSCRIBE_YEARLY, busy: false });

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('explains a failed purchase', async () => {
    const { billing } = await openPaywall();
    billing.purchase.mockRejectedValue(new Error('The payment was declined'));

    await pressButton(SUBSCRIBE_YEARLY);

    expect(await screen.findByText(/The purchase didn't go through/)).toBeOnTheScreen();
  });

  it('uploads a purchase again on foreground after its upload failed', async () => {
    const { billing } = await openPaywall();
    fakeApi.setFailure('PUT /me/entitlement');
    await pressButton(SUBSCRIBE_YEARLY);
    await screen.findByText(/you don't need to buy again/);
    fakeApi.setResponse('PUT /me/entitlement', buildPremiumUser());
    billing.getEntitlement.mockResolvedValue({ receipt: 'receipt' });

    await leaveAndResumeApp();

    expect(await findPremiumPlanInAccount()).toBeOnTheScreen();
  });

  it('says when the store is unavailable', async () => {
    const services = { ...createTestServices(), billing: jest.mocked(unavailableBilling) };

    await openPaywall({ services });

    expect(await screen.findByText(/The store isn't available/)).toBeOnTheScreen();
  });

  it("resumes a guest's purchase after sign-in", async () => {
    await subscribeAsGuest();

    expect(await findPremiumPlanInAccount()).toBeOnTheScreen();
  });

  it('does not charge a guest who signs in to a Premium account', async () => {
    fakeApi.setResponse('POST /auth/google', buildSignInResult({ user: buildPremiumUser() }));
    fakeApi.setResponse('GET /me', buildPremiumUser());

    const { billing } = await subscribeAsGuest();
    await findPremiumPlanInAccount();

    expect(billing.purchase).not.toHaveBeenCalled();
  });
});

describe('Restore', () => {
  it('returns to the previous screen with Premium', async () => {
    const { billing } = await openPaywall();
    billing.restore.mockResolvedValue({ receipt: 'receipt' });

    await pressButton('Restore');

    expect(await findPremiumPlanInAccount()).toBeOnTheScreen();
  });

  it.each([
    ['no subscription', null, /no subscription to restore/],
    ['an expired subscription', { receipt: 'expired' }, /Your subscription has ended/],
  ])('explains that the store has %s', async (_description, entitlement, expectedMessage) => {
    const { billing } = await openPaywall();
    billing.restore.mockResolvedValue(entitlement);
    fakeApi.setResponse('PUT /me/entitlement', buildUser());

    await pressButton('Restore');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('a subscriber', () => {
  it('manages the plan from the Paywall', async () => {
    await openPaywall({ user: buildPremiumUser() });

    expect(await screen.findByRole('button', { name: 'Manage subscription' })).toBeOnTheScreen();
  });

  it("gets Premium from the store's entitlement at launch", async () => {
    const services = createTestServices();
    services.billing.getEntitlement.mockResolvedValue({ receipt: 'receipt' });

    await renderApp({ path: 'account', user: buildUser(), services });

    expect(await findPremiumPlanInAccount()).toBeOnTheScreen();
  });

  it('sees a lapse as soon as a call answers premium_required', async () => {
    await renderApp({ path: 'account', user: buildPremiumUser() });
    await waitFor(() => expect(fakeApi.getRequests('GET /me')).toHaveLength(1));
    fakeApi.setResponse('GET /me', buildUser());
    fakeApi.setFailure('GET /me/export', { statusCode: 403, code: 'premium_required' });

    await pressButton('Export my data');

    expect(await screen.findByText('Free plan')).toBeOnTheScreen();
  });
});
