import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, RefreshControl, type AppStateStatus } from 'react-native';

/** `userEvent.press` would add 130 ms of real time to every press. */
export async function pressControl(role: string, name?: string | RegExp) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function selectOption(name: string | RegExp) {
  return pressControl('radio', name);
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
}

/** The test renderer has no layout, so a list never reaches its end by itself. */
export async function scrollPastRow(text: string) {
  fireEvent(await screen.findByText(text), 'endReached');
}

export async function leaveAndResumeApp() {
  await changeAppState('background');
  await changeAppState('active');
}

async function changeAppState(state: AppStateStatus) {
  AppState.currentState = state;
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener(state)));
}
