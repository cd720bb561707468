import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import type { TestProject } from 'vitest/node';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/database.js';
import { migrateDatabase } from '../../src/database/migrate-database.js';

declare module 'vitest' {
  export interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database per run; each test file copies it. */
export async function setup(project: TestProject) {
  if (existsSync('.env')) {
    process.loadEnvFile();
  }
  const name = `candlewire_test_${randomBytes(4).toString('hex')}`;
  await createDatabaseIfMissing(name);
  await migrateDatabase(getDatabaseUrl(name));
  project.provide('templateDatabaseName', name);
  return () => dropDatabase(name);
}
