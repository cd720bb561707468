import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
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
  const isFocused = useIsFocused();
  const isSignedIn = useIsSignedIn();
  const pendingCall = useRef<{ argument: Argument } | null>(null);

  const resumePendingCall = useEffectEvent(() => {
    const call = pendingCall.current;
    pendingCall.current = null;
    if (call !== null && isSignedIn) {
      action(call.argument);
    }
  });

  useEffect(() => {
    if (isFocused) {
      resumePendingCall();
    }
  }, [isFocused]);

  return (argument) => {
    if (isSignedIn) {
      action(argument);
      return;
    }
    pendingCall.current = { argument };
    navigation.navigate('SignIn', getPrompt(argument));
  };
}
