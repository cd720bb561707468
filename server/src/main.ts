import { parseConfig } from './config/app-config.js';
import { createApp } from './create-app.js';
import { TrainedImpactPredictor } from './impact/trained-impact-predictor.js';
import { exitWithError } from './logging/exit-with-error.js';

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const app = await createApp({ config, impactPredictor: new TrainedImpactPredictor() });
  app.enableShutdownHooks();
  await app.listen(config.PORT, config.HOST);
}

await startServer().catch(exitWithError);
