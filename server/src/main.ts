import { Logger } from '@nestjs/common';
import { parseConfig } from './config/app-config.js';
import { createApp } from './create-app.js';
import { assertDatabaseMigrated } from './database/migrate-database.js';
import { TrainedImpactPredictor } from './impact/trained-impact-predictor.js';
import { exitWithError } from './logging/exit-with-error.js';

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  await assertDatabaseMigrated(config.DATABASE_URL);
  const app = await createApp({ config, impactPredictor: new TrainedImpactPredictor() });
  app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
  await app.listen(config.PORT, config.HOST);
  new Logger('Main').log({
    message: 'Listening',
    url: await app.getUrl(),
    role: config.PROCESS_ROLE,
  });
}

await startServer().catch(exitWithError);
