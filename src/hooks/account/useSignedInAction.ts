import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useActionOnReturn } from '@/hooks/app/useActionOnReturn';
import type { SignInPrompt } from '@/navigation/routes';
import { useIsSignedIn } from './useSession';

/**
 * Wraps an action that needs an account. For a guest the returned function opens Sign-in, and the
 * action runs when they come back to this screen signed in.
 */
export function useSignedInAction<Argument = void>(
  action: (argument: Argument) => void,
  getPrompt: (argument: Argument) => SignInPrompt,
): (argument: Argument) => void {
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const deferAction = useActionOnReturn(action, isSignedIn);

  return useCallback(
    (argument) => {
      if (isSignedIn) {
        action(argument);
        return;
      }
      deferAction(argument);
      navigation.navigate('SignIn', getPrompt(argument));
    },
    [action, deferAction, getPrompt, isSignedIn, navigation],
  );
}
