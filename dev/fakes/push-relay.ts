import type { Controls } from '../controls';
import { useDevSettings } from '../dev-settings';
import type { FakePush } from './fake-push';

const POLL_INTERVAL_MS = 1000;

/** Emits each push that the fake gateway receives for this device from now on. */
export function relayGatewayPushes(controls: Controls, push: FakePush): void {
  let lastSequence: number | undefined;

  const relayNewPushes = async (): Promise<void> => {
    const { pushToken, pushPermission } = useDevSettings.getState();
    const { items } = await controls.listPushes(pushToken, lastSequence);
    const isFirstPoll = lastSequence === undefined;
    lastSequence = items.at(-1)?.sequence ?? lastSequence ?? 0;
    if (!isFirstPoll && pushPermission !== 'denied') {
      items.forEach((message) => push.emitMessage(message));
    }
  };

  const pollGateway = async (): Promise<void> => {
    // While the server is unreachable, pushes wait for a later poll, as they would on a phone.
    await relayNewPushes().catch(() => {});
    setTimeout(pollGateway, POLL_INTERVAL_MS);
  };
  setTimeout(pollGateway, POLL_INTERVAL_MS);
}
