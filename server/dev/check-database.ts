import { exitWithError } from '../src/logging/exit-with-error.js';
import { runAdminQuery } from './database.js';

await runAdminQuery('SELECT 1').catch(exitWithError);
