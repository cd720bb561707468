import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';
import { buildUser } from '../../../dev/fake-api/fixtures/account';
import { buildAlert } from '../../../dev/fake-api/fixtures/alerts';
import { fakeApi } from '../../../test/fake-api';
import { renderApp } from '../../../test/render-app';
import { createTestServices } from '../../../test/services';
import { SESSION_EXPIRED } from '../../../test/session';
import { leaveAndResumeApp, pressButton } from '../../../test/user-actions';

const ALERT_PUSH = { title: 'Price alert', message: 'ETH is up', path: 'alert-events/event-1' };
const EVENT_HEADING = { name: 'ETH rose above $3,000' };

function renderAlerts(services = createTestServices()) {
  return renderApp({ path: 'alerts', user: buildUser(), services });
}

function getRegisteredTokens() {
  return fakeApi.getRequests('PUT /me/push-token').map((request) => request.body.token);
}

describe('push token', () => {
  function createServicesWithToken(token: string) {
    const services = createTestServices();
    services.push.changeToken(token);
    return services;
  }

  it('is registered after sign-in', async () => {
    await renderApp({ path: 'alerts', services: createServicesWithToken('token-1') });
    await pressButton('Sign in');

    await pressButton('Sign in with Google');

    await waitFor(() => expect(getRegisteredTokens()).toEqual(['token-1']));
  });

  it("is registered again for the same user's next session", async () => {
    await renderAlerts(createServicesWithToken('token-1'));
    await waitFor(() => expect(getRegisteredTokens()).toHaveLength(1));
    await screen.findByText('No alerts yet');
    fakeApi.setFailure('GET /alerts', SESSION_EXPIRED);
    await leaveAndResumeApp();
    await pressButton('Sign in');
    fakeApi.setResponse('GET /alerts', { items: [], activeLimit: 3 });

    await pressButton('Sign in with Google');

    await waitFor(() => expect(getRegisteredTokens()).toEqual(['token-1', 'token-1']));
  });

  it('is registered again when it changes', async () => {
    const { push } = await renderAlerts(createServicesWithToken('token-1'));
    await waitFor(() => expect(getRegisteredTokens()).toHaveLength(1));

    push.changeToken('token-2');

    await waitFor(() => expect(getRegisteredTokens()).toEqual(['token-1', 'token-2']));
  });

  it('is sent again after a failure', async () => {
    fakeApi.setFailure('PUT /me/push-token');

    await renderAlerts();

    await waitFor(() => expect(getRegisteredTokens().length).toBeGreaterThan(1));
  });
});

describe('a push in the foreground', () => {
  it('opens its event from a banner over a modal', async () => {
    const { push } = await renderAlerts();
    await pressButton('New alert');
    act(() => push.emitMessage(ALERT_PUSH));

    await pressButton('Price alert: ETH is up');

    expect(await screen.findByRole('heading', EVENT_HEADING)).toBeOnTheScreen();
  });

  it('is announced to screen readers', async () => {
    const { push } = await renderAlerts();

    act(() => push.emitMessage(ALERT_PUSH));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Price alert: ETH is up',
    );
  });
});

describe('a tapped notification', () => {
  it('opens its event on a cold start', async () => {
    const services = createTestServices();
    services.push.launchMessage = ALERT_PUSH;

    await renderApp({ user: buildUser(), services });

    expect(await screen.findByRole('heading', EVENT_HEADING)).toBeOnTheScreen();
  });

  it('opens its event on a warm start', async () => {
    const { push } = await renderAlerts();

    act(() => push.openMessage(ALERT_PUSH));

    expect(await screen.findByRole('heading', EVENT_HEADING)).toBeOnTheScreen();
  });
});

describe('the notice of a permission that can be requested again', () => {
  it('says that alerts still log', async () => {
    fakeApi.setResponse('GET /alerts', { items: [buildAlert()], activeLimit: 3 });

    await renderAlerts();

    expect(await screen.findByText(/Alerts still log to History/)).toBeOnTheScreen();
  });
});

describe('the notice of a denied permission', () => {
  async function renderDeniedNotice() {
    const services = createTestServices();
    services.push.setPermission('denied');
    await renderAlerts(services);
    await screen.findByText('Notifications are off. Alerts still log to History.');
    return services;
  }

  it("opens the system's settings", async () => {
    await renderDeniedNotice();

    await pressButton('Settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('clears on return once the permission is granted', async () => {
    const { push } = await renderDeniedNotice();
    push.setPermission('granted');
    await leaveAndResumeApp();

    await waitFor(() => expect(screen.queryByText(/Notifications are off/)).not.toBeOnTheScreen());
  });
});
