import type { Controls } from '../controls';
import { useDevSettings } from '../dev-settings';
import type { FakePush } from './fake-push';

const POLL_INTERVAL_MS = 1000;

/** Emits each push that the fake gateway receives for this device from now on. */
export function relayGatewayPushes(controls: Controls, push: FakePush): void {
  let knownPushCount: number | undefined;

  const pollGateway = async (): Promise<void> => {
    // While the server is unreachable, pushes wait for a later poll, as they would on a phone.
    const pushes = await controls.listPushes(useDevSettings.getState().pushToken).catch(() => null);
    if (pushes !== null) {
      pushes.items
        .slice(knownPushCount ?? Infinity)
        .forEach((message) => push.emitMessage(message));
      knownPushCount = pushes.items.length;
    }
    setTimeout(pollGateway, POLL_INTERVAL_MS);
  };
  setTimeout(pollGateway, POLL_INTERVAL_MS);
}
