import { GoogleSignin } from '@react-native-google-signin/google-signin';
import * as AppleAuthentication from 'expo-apple-authentication';
import type { Credential, IdentityProvider } from './identity-provider';

export function createNativeIdentityProvider(
  googleWebClientId: string | undefined,
): IdentityProvider {
  GoogleSignin.configure({ webClientId: googleWebClientId });
  return {
    getAvailableProviders: async () =>
      (await AppleAuthentication.isAvailableAsync()) ? ['apple', 'google'] : ['google'],
    requestCredential: (provider) =>
      provider === 'apple' ? requestAppleCredential() : requestGoogleCredential(),
  };
}

async function requestGoogleCredential(): Promise<Credential | null> {
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') {
    return null;
  }
  // Otherwise the SDK keeps the profile on the device and skips its account chooser next time.
  await GoogleSignin.signOut();
  if (response.data.idToken === null) {
    throw new Error('Google returned no ID token; check EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID');
  }
  return { idToken: response.data.idToken };
}

async function requestAppleCredential(): Promise<Credential | null> {
  try {
    const { identityToken, authorizationCode } = await AppleAuthentication.signInAsync({
      requestedScopes: [],
    });
    if (identityToken === null) {
      throw new Error('Apple returned no identity token');
    }
    return { idToken: identityToken, authorizationCode: authorizationCode ?? undefined };
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED') {
      return null;
    }
    throw error;
  }
}
