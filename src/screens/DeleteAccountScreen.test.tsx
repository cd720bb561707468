import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { buildPremiumUser } from '../../dev/fake-api/fixtures/account';
import { fakeApi } from '../../test/fake-api';
import { renderApp, restartApp } from '../../test/render-app';
import { SESSION_UNKNOWN } from '../../test/session';
import { pressButton } from '../../test/user-actions';

const DELETE_ACCOUNT = 'Delete my account and data';
const DELETION_MESSAGE = 'Your account and data were deleted.';

async function openDeletion() {
  const services = await renderApp({ path: 'account', user: buildPremiumUser() });
  await pressButton(DELETE_ACCOUNT);
  await screen.findByText('Delete your account and data?');
  return services;
}

async function confirmDeletion() {
  await pressButton(DELETE_ACCOUNT);
  await pressButton('Delete');
}

async function loseDeletionResponse() {
  await openDeletion();
  fakeApi.isUnreachable = true;
  await confirmDeletion();
  await screen.findByText(/We couldn't confirm the deletion. Can't reach Candlewire/);
  fakeApi.isUnreachable = false;
}

describe('Delete account', () => {
  it('counts what will be deleted', async () => {
    await openDeletion();

    expect(await screen.findByLabelText('Alert history: 23')).toBeOnTheScreen();
  });

  it('shows no count when the summary fails', async () => {
    fakeApi.setFailure('GET /me/data-summary');

    await openDeletion();
    await screen.findByRole('button', { name: 'Retry' });

    expect(screen.getAllByText('—')).toHaveLength(4);
  });

  it('offers an export first', async () => {
    const { exportFile } = await openDeletion();

    await pressButton('Export first');

    await waitFor(() => expect(exportFile.shareContent).toHaveBeenCalledTimes(1));
  });

  it("links to the store's subscriptions", async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);
    await openDeletion();

    await pressButton('Manage subscription');

    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.select({
        ios: 'https://apps.apple.com/account/subscriptions',
        android: 'https://play.google.com/store/account/subscriptions',
      }),
    );
  });

  it('deletes nothing when the confirmation is cancelled', async () => {
    await openDeletion();
    await pressButton(DELETE_ACCOUNT);

    await pressButton('Cancel');

    expect(fakeApi.getRequests('DELETE /account')).toEqual([]);
  });

  it('warns a subscriber in the confirmation that Premium keeps renewing', async () => {
    await openDeletion();

    await pressButton(DELETE_ACCOUNT);

    expect(await screen.findByText(/bring it back. Premium keeps renewing/)).toBeOnTheScreen();
  });

  it('reminds a subscriber to cancel after the deletion', async () => {
    await openDeletion();

    await confirmDeletion();

    expect(await screen.findByRole('button', { name: 'Cancel Premium' })).toBeOnTheScreen();
  });

  it('says that deletion needs a connection', async () => {
    fakeApi.isUnreachable = true;

    await openDeletion();

    expect(await screen.findByText(/Reconnect to delete your account/)).toBeOnTheScreen();
  });

  it('says when the server fails', async () => {
    fakeApi.setFailure('DELETE /account');
    await openDeletion();

    await confirmDeletion();

    expect(await screen.findByText(/We couldn't confirm the deletion/)).toBeOnTheScreen();
  });

  it('confirms the deletion on a retry after a lost response', async () => {
    await loseDeletionResponse();
    fakeApi.setFailure('DELETE /account', SESSION_UNKNOWN);

    await confirmDeletion();

    expect(await screen.findByText(DELETION_MESSAGE)).toBeOnTheScreen();
  });

  it('confirms the deletion at the next launch after a lost response', async () => {
    await loseDeletionResponse();
    fakeApi.setFailure('GET /me', SESSION_UNKNOWN);

    await restartApp();

    expect(await screen.findByText(DELETION_MESSAGE)).toBeOnTheScreen();
  });
});
