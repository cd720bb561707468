import { create } from 'zustand';

interface SnackbarContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface SnackbarState {
  content: SnackbarContent | null;
  /** Counts the messages shown, so that each gets its own timeout. */
  sequence: number;
}

export const useSnackbarStore = create<SnackbarState>(() => ({ content: null, sequence: 0 }));

export function showSnackbar(content: SnackbarContent): void {
  useSnackbarStore.setState(({ sequence }) => ({ content, sequence: sequence + 1 }));
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ content: null });
}
