import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

/**
 * Returns the directory named by the first command-line argument, or exits with a usage message.
 * npm runs scripts in the package's directory and keeps the caller's in INIT_CWD.
 */
export function getDataDirectory(): string {
  const argument = process.argv[2];
  if (argument === undefined) {
    console.error('Missing argument: pass the data directory after "--".');
    process.exit(1);
  }
  const directory = resolve(process.env.INIT_CWD ?? '.', argument);
  if (!existsSync(directory)) {
    console.error(`Data directory ${directory} does not exist.`);
    process.exit(1);
  }
  return directory;
}
