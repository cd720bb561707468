import { maxHeaderSize } from 'node:http';
import compress from '@fastify/compress';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { WsAdapter } from '@nestjs/platform-ws';
import { handleParserError, handleRouterError } from './api/protocol-errors.js';
import { disableCachingByDefault } from './api/cache-control.js';
import { AppModule, type AppOptions } from './app.module.js';
import { restrictToHealthRoutes } from './health/restrict-to-health-routes.js';
import { JsonLogger } from './logging/json-logger.js';

const MAX_BODY_BYTES = 16 * 1024;

/** Builds the application that every entry point runs. The caller starts listening. */
export async function createApp(options: AppOptions): Promise<NestFastifyApplication> {
  const { LOG_LEVEL, PROCESS_ROLE, TRUSTED_PROXIES } = options.config;
  const adapter = new FastifyAdapter({
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: TRUSTED_PROXIES.length > 0 ? TRUSTED_PROXIES : false,
    // Each route's schema limits its parameters, and unlike the router it names the field.
    routerOptions: { maxParamLength: maxHeaderSize },
    frameworkErrors: handleRouterError,
    clientErrorHandler: handleParserError,
  });
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.register(options),
    adapter,
    { logger: new JsonLogger(LOG_LEVEL), abortOnError: false },
  );
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  app.useWebSocketAdapter(new WsAdapter(app));
  adapter.getInstance().addHook('onRequest', disableCachingByDefault);
  if (PROCESS_ROLE === 'worker') {
    adapter.getInstance().addHook('onRequest', restrictToHealthRoutes);
  }
  return app;
}
