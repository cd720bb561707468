import compress from '@fastify/compress';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { WsAdapter } from '@nestjs/platform-ws';
import { AppModule, type AppOptions } from './app.module.js';
import { JsonLogger } from './logging/json-logger.js';

const MAX_BODY_BYTES = 16 * 1024;

/** Builds the application that every entry point runs. The caller starts listening. */
export async function createApp(options: AppOptions): Promise<NestFastifyApplication> {
  const { LOG_LEVEL, TRUSTED_PROXIES } = options.config;
  const adapter = new FastifyAdapter({
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: TRUSTED_PROXIES.length > 0 ? TRUSTED_PROXIES : false,
  });
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.register(options),
    adapter,
    { logger: new JsonLogger(LOG_LEVEL), abortOnError: false },
  );
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  app.useWebSocketAdapter(new WsAdapter(app));
  return app;
}
