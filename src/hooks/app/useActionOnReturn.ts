import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';

/**
 * Returns a function that defers `action` until the calling screen is focused again. The call is
 * dropped unless `isAllowed` is true by then.
 */
export function useActionOnReturn<Argument>(
  action: (argument: Argument) => void,
  isAllowed: boolean,
): (argument: Argument) => void {
  const isFocused = useIsFocused();
  const pendingCall = useRef<{ argument: Argument } | null>(null);

  const resumePendingCall = useEffectEvent(() => {
    const call = pendingCall.current;
    pendingCall.current = null;
    if (call !== null && isAllowed) {
      action(call.argument);
    }
  });

  useEffect(() => {
    if (isFocused) {
      resumePendingCall();
    }
  }, [isFocused]);

  return useCallback((argument) => {
    pendingCall.current = { argument };
  }, []);
}
