import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { Client, escapeIdentifier, type QueryResultRow } from 'pg';

import { ROOT_DIRECTORY } from './paths';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/trapward_development';
const CONNECTION_TIMEOUT_MS = 10_000;

function readEnvFile(): NodeJS.Dict<string> {
  const filePath = path.join(ROOT_DIRECTORY, '.env');
  return existsSync(filePath)
    ? { ...parseEnv(readFileSync(filePath, 'utf8')) }
    : {};
}

/** DATABASE_URL from the environment, else from .env, else the default. */
export function getConfiguredDatabaseUrl(): string {
  const url =
    process.env.DATABASE_URL ||
    readEnvFile().DATABASE_URL ||
    DEFAULT_DATABASE_URL;
  if (!/^postgres(ql)?:\/\/.*\/[^/?]+/.test(url) || !URL.canParse(url)) {
    throw new Error(`DATABASE_URL must look like ${DEFAULT_DATABASE_URL}.`);
  }
  return url;
}

export const getConfiguredDatabaseName = () =>
  decodeURIComponent(new URL(getConfiguredDatabaseUrl()).pathname.slice(1));

/** The URL of the database `name` on the configured PostgreSQL server. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(getConfiguredDatabaseUrl());
  url.pathname = `/${encodeURIComponent(name)}`;
  return url.href;
}

async function connectToDatabase(name: string): Promise<Client> {
  const client = new Client({
    connectionString: getDatabaseUrl(name),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as "${client.user}" (${message || code}). ` +
        'Start PostgreSQL, or set DATABASE_URL in the environment or in .env.'
    );
  }
}

export async function queryDatabase<Row extends QueryResultRow>(
  name: string,
  sql: string,
  parameters: unknown[] = []
): Promise<Row[]> {
  const client = await connectToDatabase(name);
  try {
    return (await client.query<Row>(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

export async function hasDatabase(name: string): Promise<boolean> {
  const rows = await queryDatabase(
    'postgres',
    'SELECT 1 FROM pg_database WHERE datname = $1',
    [name]
  );
  return rows.length > 0;
}

export async function createDatabase(name: string, templateName = 'template1') {
  await queryDatabase(
    'postgres',
    `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE ${escapeIdentifier(templateName)}`
  );
}

export async function dropDatabase(name: string) {
  await queryDatabase(
    'postgres',
    `DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`
  );
}
