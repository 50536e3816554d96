import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';

import { buildLoopbackUrl, listenOnLoopback } from '@/dev/backend/network';
import { getPackageBinaryPath, ROOT_DIRECTORY } from '@/dev/backend/paths';
import { runCommand } from '@/dev/backend/processes';

import { buildUnlessCached, getModificationTime } from './buildCache';
import { PREVIEW_DIRECTORY } from './paths';

/** Chromium maps this name to a free port, so that one export serves every run. */
export const API_HOST = 'api.trapward.test';
const API_URL = `http://${API_HOST}`;

const SOURCE_PATHS = [
  'adapters',
  'app',
  'app.json',
  'assets',
  'components',
  'config',
  'contexts',
  'dev',
  'hooks',
  'package-lock.json',
  'services',
  'stores',
  'theme',
  'types',
  'utils',
];

export function exportPreview() {
  const cacheKey = String(getModificationTime(SOURCE_PATHS));
  return buildUnlessCached('preview', cacheKey, () =>
    runCommand(
      getPackageBinaryPath('expo'),
      [
        'export',
        '--platform=web',
        '--no-minify',
        `--output-dir=${PREVIEW_DIRECTORY}`,
      ],
      {
        cwd: path.join(ROOT_DIRECTORY, 'dev'),
        env: {
          ...process.env,
          API_URL,
          EXPO_NO_TELEMETRY: '1',
          EXPO_OFFLINE: '1',
        },
        stdio: ['ignore', 'ignore', 'inherit'],
      }
    )
  );
}

export async function servePreview() {
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://preview');
    const filePath = path.join(
      PREVIEW_DIRECTORY,
      pathname === '/' ? 'index.html' : pathname
    );
    readFile(filePath).then(
      content => response.end(content),
      () => response.writeHead(404).end()
    );
  });
  const url = buildLoopbackUrl(await listenOnLoopback(server));
  return { url, stop: () => server.close().closeAllConnections() };
}
