import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import supertest from 'supertest';

/** One process of the production build. PostgreSQL and the push gateway see it under `name`. */
export class ServerProcess {
  url = '';
  metricsUrl = '';
  readonly logMessages = new Set<string>();
  readonly started: Promise<void>;
  private readonly child;
  private readonly exited;

  constructor(
    readonly name: string,
    environment: Record<string, string>,
  ) {
    this.child = spawn(process.execPath, ['dist/main.js'], {
      env: { ...environment, PGAPPNAME: name, PUSH_IOS_TOPIC: name },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    this.exited = once(this.child, 'exit');
    this.started = new Promise((resolve, reject) => {
      this.child.once('exit', () => reject(new Error(`${name} exited during its boot`)));
      createInterface(this.child.stdout).on('line', (line) => this.readLogLine(line, resolve));
    });
  }

  get isRunning() {
    return this.child.exitCode === null && this.child.signalCode === null;
  }

  get hasCrashed() {
    return !this.isRunning && !this.child.killed;
  }

  /** Returns an HTTP client that is signed in as `user`, or a guest's. */
  request(user?: { token: string }) {
    const agent = supertest.agent(this.url);
    return user ? agent.auth(user.token, { type: 'bearer' }) : agent;
  }

  /** Sends `signal` and returns the exit code, which is null if the signal ended the process. */
  async kill(signal: NodeJS.Signals) {
    this.child.kill(signal);
    await this.exited;
    return this.child.exitCode;
  }

  private readLogLine(line: string, onListening: () => void) {
    const { message, url } = JSON.parse(line);
    this.logMessages.add(message);
    if (process.env.TEST_LOG_LEVEL) {
      console.log(this.name, line);
    }
    if (message === 'Serving metrics') {
      this.metricsUrl = url;
    }
    if (message === 'Listening') {
      this.url = url;
      onListening();
    }
  }
}
