import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier, escapeLiteral } from 'pg';
import { SetupError } from './SetupError';

const DEFAULT_DATABASE_NAME = 'ledgerspan_dev';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const SOCKET_DIRECTORY = '/var/run/postgresql';
const CONNECT_TIMEOUT_MS = 5_000;

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runQuery<Row extends object>(databaseUrl: string, sql: string, values: unknown[] = []): Promise<Row[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  try {
    await client.connect();
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

function runMaintenanceQuery<Row extends object>(databaseUrl: string, sql: string, values?: unknown[]) {
  return runQuery<Row>(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME), sql, values);
}

function getErrorMessage(error: unknown): string {
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
  return cause instanceof Error ? cause.message : String(cause);
}

/** The password-free ways into a local PostgreSQL: Linux packages, Homebrew or Postgres.app, and a container. */
function listLocalDatabaseUrls(): string[] {
  const user = encodeURIComponent(userInfo().username);
  const socketUrl = `postgres://${user}@localhost/${DEFAULT_DATABASE_NAME}?host=${SOCKET_DIRECTORY}`;
  return [
    ...(existsSync(SOCKET_DIRECTORY) ? [socketUrl] : []),
    `postgres://${user}@127.0.0.1:5432/${DEFAULT_DATABASE_NAME}`,
    `postgres://postgres@127.0.0.1:5432/${DEFAULT_DATABASE_NAME}`,
  ];
}

/** Returns DATABASE_URL, or the local default, once its PostgreSQL server has accepted a connection. */
export async function resolveDatabaseUrl(): Promise<string> {
  const { DATABASE_URL } = process.env;
  if (DATABASE_URL && !(URL.canParse(DATABASE_URL) && getDatabaseName(DATABASE_URL))) {
    throw new SetupError('DATABASE_URL must have the form postgres://user:password@host:5432/database.');
  }
  const errors: unknown[] = [];
  for (const databaseUrl of DATABASE_URL ? [DATABASE_URL] : listLocalDatabaseUrls()) {
    try {
      await runMaintenanceQuery(databaseUrl, 'SELECT 1');
      return databaseUrl;
    } catch (error) {
      errors.push(error);
    }
  }
  throw new SetupError(
    `Cannot connect to PostgreSQL (${getErrorMessage(errors[0])}): start it, ` +
      'or set DATABASE_URL to postgres://user:password@host:5432/database for a role that may create databases.',
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const rows = await runMaintenanceQuery(databaseUrl, 'SELECT 1 FROM pg_database WHERE datname = $1', [name]);
  if (rows.length > 0) {
    return;
  }
  await runMaintenanceQuery(databaseUrl, `CREATE DATABASE ${escapeIdentifier(name)}`).catch(error => {
    throw new SetupError(
      `Cannot create the database ${name} (${getErrorMessage(error)}): ` +
        'give the role CREATEDB, or set DATABASE_URL to a role that has it.',
    );
  });
}

export async function recreateDatabase(databaseUrl: string): Promise<void> {
  const identifier = escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceQuery(databaseUrl, `DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`);
  await createDatabaseIfMissing(databaseUrl);
}

export async function hasTables(databaseUrl: string): Promise<boolean> {
  return (await runQuery(databaseUrl, 'SELECT 1 FROM pg_stat_user_tables LIMIT 1')).length > 0;
}

export async function readDatabaseComment(databaseUrl: string): Promise<string | null> {
  const [row] = await runQuery<{ comment: string | null }>(
    databaseUrl,
    "SELECT shobj_description(oid, 'pg_database') AS comment FROM pg_database WHERE datname = current_database()",
  );
  return row.comment;
}

export async function writeDatabaseComment(databaseUrl: string, comment: string): Promise<void> {
  const identifier = escapeIdentifier(getDatabaseName(databaseUrl));
  await runQuery(databaseUrl, `COMMENT ON DATABASE ${identifier} IS ${escapeLiteral(comment)}`);
}
