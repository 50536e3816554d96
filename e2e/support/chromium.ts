import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap((directory: string) =>
        EXECUTABLE_NAMES.map(name => path.join(directory, name))
      )
      .find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH; install it or set CHROMIUM_PATH.'
    );
  }
  return executablePath;
}

/** `hostRules` are Chromium `MAP` rules. No other host name resolves. */
export function getLaunchOptions(hostRules: string[] = []): LaunchOptions {
  const rules = [...hostRules, 'MAP * ~NOTFOUND', 'EXCLUDE 127.0.0.1'];
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      '--no-proxy-server',
      `--host-resolver-rules=${rules.join(',')}`,
    ],
  };
}
