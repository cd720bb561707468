import type { LoggerService } from '@nestjs/common';
import { type Level, type LevelWithSilent, type Logger, pino } from 'pino';
import { describeError, getStackFrames } from './describe-error.js';

/** Nest's own loggers, which list every module and route at boot. */
const FRAMEWORK_CONTEXTS: unknown[] = [
  'NestFactory',
  'InstanceLoader',
  'RoutesResolver',
  'RouterExplorer',
  'WebSocketsController',
];

/**
 * Writes the calls of Nest's `Logger` as JSON lines. An entry is a string or
 * `{ message, error?, ...fields }`; `error` is reduced to a description that is safe to log.
 */
export class JsonLogger implements LoggerService {
  private readonly logger: Logger;

  constructor(level: LevelWithSilent) {
    this.logger = pino(
      {
        level,
        messageKey: 'message',
        timestamp: pino.stdTimeFunctions.isoTime,
        formatters: { level: (label) => ({ level: label }) },
        serializers: { error: describeError },
      },
      process.stdout,
    );
  }

  debug(entry: unknown, ...parameters: unknown[]): void {
    this.writeEntry('debug', entry, parameters.at(-1));
  }

  log(entry: unknown, ...parameters: unknown[]): void {
    const context = parameters.at(-1);
    this.writeEntry(FRAMEWORK_CONTEXTS.includes(context) ? 'debug' : 'info', entry, context);
  }

  warn(entry: unknown, ...parameters: unknown[]): void {
    this.writeEntry('warn', entry, parameters.at(-1));
  }

  error(entry: unknown, ...parameters: unknown[]): void {
    this.writeEntry('error', entry, parameters.at(-1));
  }

  private writeEntry(level: Level, entry: unknown, context: unknown): void {
    if (entry instanceof Error) {
      this.logger[level]({ context, message: describeError(entry), stack: getStackFrames(entry) });
      return;
    }
    const fields = typeof entry === 'object' ? entry : { message: entry };
    this.logger[level]({ context, ...fields });
  }
}
