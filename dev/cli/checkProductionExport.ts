import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runMain } from './runMain';
import { getPackageBinaryPath, ROOT_DIRECTORY } from '../backend/paths';
import { runCommand } from '../backend/processes';
import { DEMO_OWNER } from '../demo/logins';

const PLATFORMS = ['ios', 'android'];
const ENTRY_SOURCE = '/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|__tests__)\//;

function readExportedFile(directory: string, extension: string): string {
  const name = readdirSync(directory).find(file => file.endsWith(extension));
  if (!name) throw new Error(`${directory} has no ${extension} file.`);
  return readFileSync(path.join(directory, name), 'utf8');
}

function checkBundle(outputDirectory: string, platform: string) {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const { sources }: { sources: string[] } = JSON.parse(
    readExportedFile(directory, '.map')
  );
  // Guards the pattern below against a change in how Metro writes paths.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map lacks ${ENTRY_SOURCE}.`);
  }
  const developmentSources = sources.filter(source =>
    DEVELOPMENT_SOURCE_PATTERN.test(source)
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains ${developmentSources.join(', ')}.`
    );
  }
  const code = readExportedFile(directory, '.js');
  if (code.includes(DEMO_OWNER.email) || code.includes(DEMO_OWNER.password)) {
    throw new Error(`The ${platform} bundle contains the demo login.`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

runMain(async () => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'trapward-export-'));
  try {
    await runCommand(
      getPackageBinaryPath('expo'),
      [
        'export',
        ...PLATFORMS.map(platform => `--platform=${platform}`),
        '--no-bytecode',
        '--source-maps',
        `--output-dir=${outputDirectory}`,
      ],
      {
        cwd: ROOT_DIRECTORY,
        env: { ...process.env, API_URL: 'https://trapward.example' },
      }
    );
    PLATFORMS.forEach(platform => checkBundle(outputDirectory, platform));
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
});
