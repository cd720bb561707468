import type supertest from 'supertest';
import { healthSchema } from '../../src/health/health.schemas.js';

/** Returns the entry of the source `name` in `GET /health`. */
export async function getSourceHealth(server: { request(): supertest.Agent }, name: string) {
  const response = await server.request().get('/health');
  return healthSchema.parse(response.body).sources.find((source) => source.name === name)!;
}
