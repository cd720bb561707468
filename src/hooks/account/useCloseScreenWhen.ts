import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** It waits for focus, because going back would otherwise close the screen above this one. */
export function useCloseScreenWhen(shouldClose: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (shouldClose && isFocused) {
      navigation.goBack();
    }
  }, [shouldClose, isFocused, navigation]);
}
