import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  buildHistorySteps,
  getDayTime,
  HISTORY_DAY_COUNT,
} from './historySteps';
import { buildIncidentSteps } from './incidentSteps';
import { buildSetUpSteps } from './setUpSteps';
import type { Step } from './steps';
import { buildRequiredEnv } from '../backend/apiServer';
import type { MailSink } from '../backend/mailSink';
import { getCargoBinaryPath } from '../backend/paths';
import { runCommand } from '../backend/processes';

export const getReplayBinaryPath = () =>
  getCargoBinaryPath('examples/replay_scenario');

function buildScenario(now: Date): Step[] {
  return [
    ...buildSetUpSteps(getDayTime(now, HISTORY_DAY_COUNT, 9)),
    ...buildHistorySteps(now),
    ...buildIncidentSteps(now),
  ].sort((first, second) => first.at.getTime() - second.at.getTime());
}

/** Migrates the database and, unless it has a company, replays the demo. */
export async function loadDemoCompany(databaseName: string, mail: MailSink) {
  const directory = await mkdtemp(path.join(tmpdir(), 'trapward-demo-'));
  const scenarioPath = path.join(directory, 'scenario.json');
  try {
    await writeFile(scenarioPath, JSON.stringify(buildScenario(new Date())));
    await runCommand(getReplayBinaryPath(), [scenarioPath], {
      env: {
        ...process.env,
        ...buildRequiredEnv(databaseName, mail.smtpUrl),
        MAIL_INBOX_URL: mail.inboxUrl,
        // Waiting for the disk at each of a thousand commits would dominate the load.
        PGOPTIONS: '-c synchronous_commit=off',
      },
    });
  } finally {
    await rm(directory, { recursive: true });
  }
}
