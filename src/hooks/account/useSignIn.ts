import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useRuntime } from '@/hooks/app/useRuntime';
import type { AuthProvider } from '@/services/api/schema';

type SignInOutcome = 'signedIn' | 'cancelled';

export function useAuthProviders(): AuthProvider[] {
  const { identityProvider } = useRuntime();
  const { data = [] } = useQuery({
    queryKey: ['auth-providers'],
    queryFn: () => identityProvider.getAvailableProviders(),
    gcTime: 0,
  });
  return data;
}

export function useSignIn(): UseMutationResult<SignInOutcome, Error, AuthProvider> {
  const { api, identityProvider, sessionManager } = useRuntime();
  return useMutation({
    mutationFn: async (provider) => {
      const credential = await identityProvider.requestCredential(provider);
      if (credential === null) {
        return 'cancelled';
      }
      await sessionManager.startSession(
        await api.request(`POST /auth/${provider}`, { body: credential }),
      );
      return 'signedIn';
    },
  });
}
