import { createHash } from 'node:crypto';
import os from 'node:os';
import { Client, escapeIdentifier, type QueryResultRow } from 'pg';
import { PROJECT_DIRECTORY } from './paths';

/** The development database. Test databases are created beside it, on the same server. */
export const DATABASE_URL =
  process.env.DATABASE_URL ??
  `postgres://${os.userInfo().username}@127.0.0.1:5432/madang_dev`;

function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  return Object.assign(new URL(databaseUrl), { pathname: `/${databaseName}` })
    .href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the URL of a database for `purpose` that no other checkout uses. */
export function getScratchDatabaseUrl(purpose: string): string {
  const checkoutHash = createHash('sha256')
    .update(PROJECT_DIRECTORY)
    .digest('hex')
    .slice(0, 8);
  return replaceDatabaseName(DATABASE_URL, `madang_${purpose}_${checkoutHash}`);
}

export async function runSql<Row extends QueryResultRow>(
  databaseUrl: string,
  statement: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = new Client(databaseUrl);
  try {
    await client.connect();
  } catch (error) {
    const { host, username } = new URL(databaseUrl);
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} as "${username}" (${String(error)}). Start it, or set DATABASE_URL.`,
    );
  }
  try {
    return (await client.query<Row>(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}

function runMaintenanceSql(
  databaseUrl: string,
  statement: string,
  parameters?: unknown[],
) {
  return runSql(
    replaceDatabaseName(databaseUrl, 'postgres'),
    statement,
    parameters,
  );
}

export async function hasDatabase(databaseUrl: string): Promise<boolean> {
  const rows = await runMaintenanceSql(
    databaseUrl,
    'SELECT 1 FROM pg_database WHERE datname = $1',
    [getDatabaseName(databaseUrl)],
  );
  return rows.length > 0;
}

export async function ensureDatabase(
  databaseUrl: string,
  templateUrl?: string,
): Promise<void> {
  if (await hasDatabase(databaseUrl)) {
    return;
  }
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  const template = escapeIdentifier(
    templateUrl ? getDatabaseName(templateUrl) : 'template0',
  );
  await runMaintenanceSql(
    databaseUrl,
    `CREATE DATABASE ${name} TEMPLATE ${template} ENCODING 'UTF8'`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceSql(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`,
  );
}

export async function resetDatabase(
  databaseUrl: string,
  templateUrl?: string,
): Promise<void> {
  await dropDatabase(databaseUrl);
  await ensureDatabase(databaseUrl, templateUrl);
}
