import { writeFile } from 'node:fs/promises';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { z } from 'zod';
import { errorBodySchema } from '../src/api/api-error.js';
import { AppModule } from '../src/app.module.js';
import { parseConfig } from '../src/config/app-config.js';
import { TrainedImpactPredictor } from '../src/impact/trained-impact-predictor.js';
import { clientMessageSchema, serverMessageSchema } from '../src/stream/stream.schemas.js';

// Preview mode instantiates no provider, so nothing connects to this address.
const config = parseConfig({ DATABASE_URL: 'postgres://localhost/unused' });
const appModule = AppModule.register({ config, impactPredictor: new TrainedImpactPredictor() });
const app = await NestFactory.create(appModule, new FastifyAdapter(), {
  preview: true,
  logger: ['error'],
});

const description = new DocumentBuilder()
  .setTitle('Candlewire API')
  .setDescription(
    'Every failure answers with an ErrorBody. The WebSocket at /stream exchanges StreamClientMessage and StreamServerMessage.',
  )
  .setVersion('1.0.0')
  .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
  .build();
const document = SwaggerModule.createDocument(app, description, {
  operationIdFactory: (_controllerName, methodName) => methodName,
});

// No route refers to these schemas, so the scan above does not find them.
const unroutedSchemas = z.object({ errorBodySchema, clientMessageSchema, serverMessageSchema });
const { definitions } = z.toJSONSchema(unroutedSchemas, { target: 'openapi-3.0' });
Object.assign(document.components?.schemas ?? {}, definitions);

const json = JSON.stringify(document, null, 2).replaceAll(
  '#/definitions/',
  '#/components/schemas/',
);
await writeFile('openapi.json', `${json}\n`);
