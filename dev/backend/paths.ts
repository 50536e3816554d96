import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

export const getPackageBinaryPath = (name: string) =>
  path.join(ROOT_DIRECTORY, 'node_modules/.bin', name);

/** `name` is relative to Cargo's debug output directory. */
export function getCargoBinaryPath(name: string): string {
  const binaryPath = path.resolve(
    SERVER_DIRECTORY,
    process.env.CARGO_TARGET_DIR || 'target',
    'debug',
    name
  );
  if (!existsSync(binaryPath)) {
    throw new Error(`${binaryPath} is missing; run "npm run build:server".`);
  }
  return binaryPath;
}
