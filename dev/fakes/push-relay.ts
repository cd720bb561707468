import type { Controls } from '../controls';
import { useDevSettings } from '../dev-settings';
import type { FakePush } from './fake-push';

const POLL_INTERVAL_MS = 1000;

/** Emits, once, each push that the fake gateway receives for this device. */
export function relayGatewayPushes(controls: Controls, push: FakePush): void {
  const relayNewPushes = async (): Promise<void> => {
    const { pushToken, pushPermission, lastPushSequence } = useDevSettings.getState();
    const { items } = await controls.listPushes(pushToken, lastPushSequence);
    for (const message of items) {
      useDevSettings.setState({ lastPushSequence: message.sequence });
      if (pushPermission !== 'denied') {
        push.emitMessage(message);
      }
    }
  };

  const pollGateway = async (): Promise<void> => {
    // While the server is unreachable, pushes wait for a later poll, as they would on a phone.
    await relayNewPushes().catch(() => {});
    setTimeout(pollGateway, POLL_INTERVAL_MS);
  };
  setTimeout(pollGateway, POLL_INTERVAL_MS);
}
