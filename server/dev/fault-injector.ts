import { EventEmitter, once } from 'node:events';
import { type IncomingMessage, STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { FakeUpstream } from './upstream-server.js';

export interface CannedResponse {
  status?: number;
  headers?: Record<string, string>;
  body?: string | Buffer;
}

/** `disconnect` closes the connection unanswered. `stall` withholds the answer until `clearFaults`. */
export type Fault = CannedResponse | 'disconnect' | 'stall';

/** Makes requests and WebSocket handshakes to the other fakes fail. It must precede them. */
export class FaultInjector implements FakeUpstream {
  /** The requests that met a fault since the last `clearFaults`. */
  affectedRequests: { socket: Duplex; body?: unknown }[] = [];
  private readonly faultsByUrlPart = new Map<string, Fault>();
  private readonly events = new EventEmitter().setMaxListeners(0);

  getEnvironment(): Record<string, string> {
    return {};
  }

  registerRoutes(server: FastifyInstance): void {
    server.addHook('preHandler', (request, reply) => this.interceptRequest(request, reply));
    server.server.on('upgrade', (request, socket) => this.interceptHandshake(request, socket));
  }

  /** Applies `fault` to each request whose URL contains `urlPart`. */
  setFault(urlPart: string, fault: Fault): void {
    this.faultsByUrlPart.set(urlPart, fault);
  }

  clearFaults(): void {
    this.faultsByUrlPart.clear();
    this.affectedRequests = [];
    this.events.emit('cleared');
  }

  private async interceptRequest(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    const fault = this.findFault(request.url);
    if (fault === undefined) {
      return;
    }
    this.affectedRequests.push(request);
    if (fault === 'disconnect') {
      request.socket.destroy();
    } else if (fault === 'stall') {
      await once(this.events, 'cleared');
    } else {
      const { status = 200, headers = {}, body } = fault;
      await reply.code(status).headers(headers).send(body);
    }
    // A request whose client is gone must have no effect on the fake.
    if (request.socket.destroyed) {
      reply.hijack();
    }
  }

  private interceptHandshake(request: IncomingMessage, socket: Duplex): void {
    const fault = this.findFault(request.url);
    if (fault === undefined) {
      return;
    }
    this.affectedRequests.push(request);
    if (fault === 'disconnect') {
      socket.destroy();
    } else if (fault === 'stall') {
      socket.cork();
      this.events.once('cleared', () => socket.uncork());
    } else {
      const { status = 200, headers = {} } = fault;
      const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
      socket.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\n${headerLines.join('')}\r\n`);
    }
  }

  private findFault(url = ''): Fault | undefined {
    const [, fault] = [...this.faultsByUrlPart].find(([urlPart]) => url.includes(urlPart)) ?? [];
    return fault;
  }
}
