import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '@/dev/backend/paths';

import { OUTPUT_DIRECTORY } from './paths';

/** The latest modification time at or under `inputPaths`. */
export function getModificationTime(inputPaths: string[]): number {
  const times = inputPaths.map(inputPath => {
    const absolutePath = path.resolve(ROOT_DIRECTORY, inputPath);
    const stats = statSync(absolutePath);
    const names = stats.isDirectory() ? readdirSync(absolutePath) : [];
    const childPaths = names
      .filter(name => !name.startsWith('.'))
      .map(name => path.join(absolutePath, name));
    return Math.max(stats.mtimeMs, getModificationTime(childPaths));
  });
  return Math.max(0, ...times);
}

/** Skips `build` when its last successful run had the same `cacheKey`. */
export async function buildUnlessCached(
  name: string,
  cacheKey: string,
  build: () => Promise<void>
) {
  const keyPath = path.join(OUTPUT_DIRECTORY, `${name}.key`);
  if (existsSync(keyPath) && readFileSync(keyPath, 'utf8') === cacheKey) return;

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  rmSync(keyPath, { force: true });
  await build();
  writeFileSync(keyPath, cacheKey);
}
