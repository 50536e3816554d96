import {
  spawn,
  type ChildProcess,
  type SpawnOptions,
} from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 50;

export interface Service {
  stop: () => Promise<void>;
}

interface ServiceOptions {
  healthUrl: string;
  env?: NodeJS.Dict<string>;
  stdout?: 'inherit' | 'ignore';
}

const isRunning = (child: ChildProcess) =>
  child.exitCode === null && child.signalCode === null;

async function isHealthy(healthUrl: string): Promise<boolean> {
  try {
    return (await fetch(healthUrl)).ok;
  } catch {
    return false;
  }
}

/** Rejects unless the command exits with code 0. */
export async function runCommand(
  command: string,
  commandArguments: string[],
  options: SpawnOptions
) {
  const child = spawn(command, commandArguments, {
    stdio: 'inherit',
    ...options,
  });
  const [exitCode, signal] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new Error(`${command} exited with ${exitCode ?? signal}.`);
  }
}

/** Starts a process and resolves once `healthUrl` answers with 2xx. */
export async function startService(
  command: string,
  commandArguments: string[],
  { healthUrl, env, stdout = 'inherit' }: ServiceOptions
): Promise<Service> {
  const child = spawn(command, commandArguments, {
    env: { ...process.env, ...env },
    stdio: ['ignore', stdout, 'inherit'],
  });
  await once(child, 'spawn');

  async function stop() {
    if (!isRunning(child)) return;
    child.kill();
    await once(child, 'exit');
  }

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isHealthy(healthUrl))) {
    if (!isRunning(child) || Date.now() > deadline) {
      await stop();
      throw new Error(`${command} did not answer at ${healthUrl}.`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { stop };
}
