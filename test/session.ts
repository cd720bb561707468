import AsyncStorage from '@react-native-async-storage/async-storage';
import { createRuntime } from '@/services/runtime';
import { buildSignInResult } from '../dev/fake-api/fixtures/account';
import { createTestServices } from './services';

export const SESSION_UNKNOWN = { statusCode: 401, code: 'session_unknown' } as const;
export const SESSION_EXPIRED = { statusCode: 401, code: 'session_expired' } as const;

/** Creates the app's services without its screens, signed in as `user-1`. */
export async function createSignedInRuntime(signInResult = buildSignInResult()) {
  const services = createTestServices();
  const runtime = createRuntime(services);
  await runtime.sessionManager.startSession(signInResult);
  return { ...runtime, ...services };
}

/** Returns the AsyncStorage keys whose key or value matches `pattern`. */
export async function findStorageKeys(pattern: RegExp) {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.filter((entry) => pattern.test(entry.join())).map(([key]) => key);
}
