import { randomBytes } from 'node:crypto';
import type { QueryResultRow } from 'pg';

import type { LoginRequest, SignupRequest } from '@/types/api';

import { signIn, signUp } from './apiAccount';
import { buildRequiredEnv, startApiServer } from './apiServer';
import { createDatabase, dropDatabase, queryDatabase } from './database';
import type { MailSink } from './mailSink';
import { findFreePort } from './network';
import { startPushRelayFake } from '../pushRelay/pushRelayFake';

export interface TestBackendOptions {
  mail: MailSink;
  /** A database to copy; by default the database starts empty. */
  templateName?: string;
  port?: number;
  /** Server variables; `undefined` unsets one, such as PUSH_RELAY_URL. */
  env?: NodeJS.Dict<string>;
}

/** The server binary on a temporary database, with the push relay fake. */
export async function startTestBackend({
  mail,
  templateName,
  port,
  env,
}: TestBackendOptions) {
  const databaseName = `trapward_test_${randomBytes(8).toString('hex')}`;
  await createDatabase(databaseName, templateName);
  const pushRelay = await startPushRelayFake();

  async function releaseResources() {
    await pushRelay.stop();
    await dropDatabase(databaseName);
  }

  const server = await startApiServer(port ?? (await findFreePort()), {
    ...buildRequiredEnv(databaseName, mail.smtpUrl),
    PUSH_RELAY_URL: pushRelay.url,
    ...env,
  }).catch(async error => {
    await releaseResources();
    throw error;
  });

  return {
    url: server.url,
    mail,
    pushRelay,
    signUp: (fields?: Partial<SignupRequest>) => signUp(server.url, fields),
    signIn: (login: LoginRequest) => signIn(server.url, login),
    runSql: <Row extends QueryResultRow>(sql: string, parameters?: unknown[]) =>
      queryDatabase<Row>(databaseName, sql, parameters),
    async stop() {
      await server.stop();
      await releaseResources();
    },
  };
}

export type TestBackend = Awaited<ReturnType<typeof startTestBackend>>;
