import { parseConfig } from './config/app-config.js';
import { migrateDatabase } from './database/migrate-database.js';
import { exitWithError } from './logging/exit-with-error.js';

async function runMigrateCommand(): Promise<void> {
  await migrateDatabase(parseConfig(process.env).DATABASE_URL);
  console.log('The database is up to date.');
}

await runMigrateCommand().catch(exitWithError);
