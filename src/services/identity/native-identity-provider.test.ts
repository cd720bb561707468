import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { isAvailableAsync } from 'expo-apple-authentication';
import { createNativeIdentityProvider } from './native-identity-provider';

const mockGoogleSignIn = jest.fn();
const mockAppleSignIn = jest.fn();

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: () => mockGoogleSignIn(),
    signOut: jest.fn(),
  },
}));
jest.mock('expo-apple-authentication', () => ({
  isAvailableAsync: jest.fn(),
  signInAsync: (options: object) => mockAppleSignIn(options),
}));

const provider = createNativeIdentityProvider('web-client-id');

function createCodedError(code: string) {
  return Object.assign(new Error(code), { code });
}

describe('available providers', () => {
  it.each([
    [['apple', 'google'], true],
    [['google'], false],
  ])("are %j when Apple's availability is %s", async (expectedProviders, isAppleAvailable) => {
    jest.mocked(isAvailableAsync).mockResolvedValue(isAppleAvailable);

    expect(await provider.getAvailableProviders()).toEqual(expectedProviders);
  });
});

describe('Google sign-in', () => {
  it('returns the ID token without the profile', async () => {
    const data = { idToken: 'id-token', user: { email: 'ada@example.com' } };
    mockGoogleSignIn.mockResolvedValue({ type: 'success', data });

    expect(await provider.requestCredential('google')).toEqual({ idToken: 'id-token' });
  });

  it('makes the SDK forget the profile', async () => {
    mockGoogleSignIn.mockResolvedValue({ type: 'success', data: { idToken: 'id-token' } });

    await provider.requestCredential('google');

    expect(GoogleSignin.signOut).toHaveBeenCalledTimes(1);
  });

  it('returns null when the user cancels', async () => {
    mockGoogleSignIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await provider.requestCredential('google')).toBeNull();
  });

  it('names the client id variable when there is no ID token', async () => {
    mockGoogleSignIn.mockResolvedValue({ type: 'success', data: { idToken: null } });

    await expect(provider.requestCredential('google')).rejects.toThrow('GOOGLE_WEB_CLIENT_ID');
  });
});

describe('Apple sign-in', () => {
  beforeEach(() => {
    mockAppleSignIn.mockResolvedValue({ identityToken: 'id-token', authorizationCode: 'code' });
  });

  it('returns the ID token with the authorization code', async () => {
    expect(await provider.requestCredential('apple')).toEqual({
      idToken: 'id-token',
      authorizationCode: 'code',
    });
  });

  it('requests neither name nor email', async () => {
    await provider.requestCredential('apple');

    expect(mockAppleSignIn).toHaveBeenCalledWith({ requestedScopes: [] });
  });

  it('returns null when the user cancels', async () => {
    mockAppleSignIn.mockRejectedValue(createCodedError('ERR_REQUEST_CANCELED'));

    expect(await provider.requestCredential('apple')).toBeNull();
  });

  it('rejects for any other failure', async () => {
    mockAppleSignIn.mockRejectedValue(createCodedError('ERR_REQUEST_FAILED'));

    await expect(provider.requestCredential('apple')).rejects.toThrow('ERR_REQUEST_FAILED');
  });
});
