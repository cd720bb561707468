import { Keyboard } from 'react-native';
import type { SignInPrompt } from '@/navigation/routes';
import { useSignedInAction } from './useSignedInAction';

/** Returns a form's submit action. It opens Sign-in first for a guest, as after a session expires. */
export function useSignedInSubmit(
  submitForm: () => Promise<unknown>,
  prompt: SignInPrompt,
): () => void {
  return useSignedInAction(
    () => {
      Keyboard.dismiss();
      void submitForm();
    },
    () => prompt,
  );
}
