import type { RawData, WebSocket } from 'ws';
import { parseJsonFrame } from './parse-json-frame.js';
import { type ClientMessage, clientMessageSchema } from './stream.schemas.js';

const MAX_UNSENT_BYTES = 256 * 1024;
const RATE_WINDOW_MS = 10_000;
const MAX_FRAMES_PER_WINDOW = 200;

/** One client's socket, which is terminated when the client exceeds a limit or breaks the protocol. */
export class StreamClient {
  private windowStartedAtMs = 0;
  private frameCount = 0;
  private isPongPending = false;

  constructor(
    private readonly socket: WebSocket,
    private readonly onMessage: (message: ClientMessage) => void,
  ) {
    socket.on('message', (data) => this.receiveMessage(data));
    socket.on('ping', () => this.countFrame());
    socket.on('pong', () => {
      this.isPongPending = false;
      this.countFrame();
    });
  }

  sendFrame(frame: string): void {
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) {
      this.socket.terminate();
      return;
    }
    this.socket.send(frame);
  }

  /** Drops the client if it has not answered the previous call's ping. */
  checkLiveness(): void {
    if (this.isPongPending) {
      this.socket.terminate();
      return;
    }
    this.isPongPending = true;
    this.socket.ping();
  }

  private receiveMessage(data: RawData): void {
    this.countFrame();
    // Frames that were already buffered still arrive after `terminate`.
    if (this.socket.readyState !== this.socket.OPEN) {
      return;
    }
    const message = parseJsonFrame(data, clientMessageSchema);
    if (message === null) {
      this.socket.terminate();
      return;
    }
    this.onMessage(message);
  }

  private countFrame(): void {
    if (Date.now() - this.windowStartedAtMs > RATE_WINDOW_MS) {
      this.windowStartedAtMs = Date.now();
      this.frameCount = 0;
    }
    this.frameCount += 1;
    if (this.frameCount > MAX_FRAMES_PER_WINDOW) {
      this.socket.terminate();
    }
  }
}
