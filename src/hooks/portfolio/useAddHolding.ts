import { useNavigation } from '@react-navigation/native';
import { useSignedInAction } from '@/hooks/account/useSignedInAction';

/** Returns an action that opens the form for a new holding, after Sign-in for a guest. */
export function useAddHolding(coinId?: string): () => void {
  const navigation = useNavigation();
  return useSignedInAction(
    () => navigation.navigate('HoldingForm', { coinId }),
    () => ({ reason: 'holding' }),
  );
}
