import { Platform } from 'react-native';
import { createNativePush } from './native-push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.requireMock('expo-notifications');
const EXPECTED_MESSAGE = { title: 'Title', message: 'Text', path: 'alerts' };

function buildNotification(data: object | null = { path: 'alerts' }) {
  return { request: { content: { title: 'Title', body: 'Text', data } } };
}

function emitEvent(addListener: jest.Mock, event: object) {
  const [listener] = addListener.mock.lastCall;
  listener(event);
}

describe('permission', () => {
  it.each([
    ['iOS before its prompt', 'undetermined', true, 'undetermined'],
    ['Android 13 before its prompt', 'denied', true, 'undetermined'],
    ['a final refusal', 'denied', false, 'denied'],
  ])('reads %s', async (_situation, status, canAskAgain, expected) => {
    library.getPermissionsAsync.mockResolvedValue({ status, canAskAgain, granted: false });

    expect(await createNativePush().getPermission()).toBe(expected);
  });

  it('reads a granted permission', async () => {
    const response = { status: 'granted', canAskAgain: true, granted: true };
    library.getPermissionsAsync.mockResolvedValue(response);

    expect(await createNativePush().getPermission()).toBe('granted');
  });

  it('creates the channels, on Android only, before it prompts', async () => {
    const calls: string[] = [];
    library.setNotificationChannelAsync.mockImplementation((id: string) => calls.push(id));
    library.requestPermissionsAsync.mockImplementation(() => {
      calls.push('prompt');
      return { status: 'granted', granted: true };
    });

    await createNativePush().requestPermission();

    expect(calls).toEqual(
      Platform.select({ ios: ['prompt'], android: ['alerts', 'stories', 'prompt'] }),
    );
  });
});

describe('token', () => {
  it('returns the native token with its platform', async () => {
    library.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'token-1' });

    expect(await createNativePush().getToken()).toEqual({
      token: 'token-1',
      platform: Platform.OS,
    });
  });

  it('reports a changed token', () => {
    const handler = jest.fn();
    createNativePush().onTokenChange(handler);

    emitEvent(library.addPushTokenListener, { type: Platform.OS, data: 'token-2' });

    expect(handler).toHaveBeenCalledWith({ token: 'token-2', platform: Platform.OS });
  });

  it('does not request the token inside the token listener, which would loop', () => {
    createNativePush().onTokenChange(jest.fn());

    emitEvent(library.addPushTokenListener, { type: Platform.OS, data: 'token-2' });

    expect(library.getDevicePushTokenAsync).not.toHaveBeenCalled();
  });
});

describe('in the foreground', () => {
  it("suppresses the system's banner", async () => {
    createNativePush();
    const [{ handleNotification }] = library.setNotificationHandler.mock.lastCall;

    expect(await handleNotification()).toMatchObject({ shouldShowBanner: false });
  });

  it.each([
    [{ path: 'alerts' }, 'alerts'],
    [{ path: 7 }, null],
    [null, null],
  ])('reports a push with the data %j', (data, expectedPath) => {
    const handler = jest.fn();
    createNativePush().onMessage(handler);

    emitEvent(library.addNotificationReceivedListener, buildNotification(data));

    expect(handler).toHaveBeenCalledWith({ ...EXPECTED_MESSAGE, path: expectedPath });
  });
});

describe('a tapped notification', () => {
  const response = { notification: buildNotification() };

  beforeEach(() => {
    library.getLastNotificationResponse.mockReturnValue(response);
    library.clearLastNotificationResponse.mockImplementation(() =>
      library.getLastNotificationResponse.mockReturnValue(null),
    );
  });

  it('is the launch message on a cold start', () => {
    expect(createNativePush().takeLaunchMessage()).toEqual(EXPECTED_MESSAGE);
  });

  it('is the launch message only once', () => {
    const push = createNativePush();
    push.takeLaunchMessage();

    expect(push.takeLaunchMessage()).toBeNull();
  });

  it('is reported on a warm start', () => {
    const handler = jest.fn();
    createNativePush().onOpen(handler);

    emitEvent(library.addNotificationResponseReceivedListener, response);

    expect(handler).toHaveBeenCalledWith(EXPECTED_MESSAGE);
  });

  it('is no launch message after a warm start has reported it', () => {
    const push = createNativePush();
    push.onOpen(jest.fn());

    emitEvent(library.addNotificationResponseReceivedListener, response);

    expect(push.takeLaunchMessage()).toBeNull();
  });
});
