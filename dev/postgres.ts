import { userInfo } from 'node:os';
import pg from 'pg';

/** The address of a database on the PostgreSQL at `DATABASE_URL`, whose own database is never touched. */
export function databaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL || 'postgres://127.0.0.1');
  url.username ||= process.env.PGUSER ?? userInfo().username;
  url.pathname = name;
  return url.href;
}

export async function runOnce<Row extends object>(
  url: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `PostgreSQL does not answer at ${new URL(url).host} (${cause.message || cause.code}). Start it, or set DATABASE_URL.`,
      { cause },
    );
  });
  return (await client.query<Row>(text, values).finally(() => client.end())).rows;
}

const administer = (text: string, values?: unknown[]) =>
  runOnce(databaseUrl('postgres'), text, values);

export const databaseExists = async (name: string): Promise<boolean> =>
  (await administer('select from pg_database where datname = $1', [name])).length > 0;

export const createDatabase = (name: string) =>
  administer(`create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`);

// `with (force)` fails for a role that is no superuser while autovacuum is running in the database.
export const dropDatabase = (name: string) =>
  administer(`drop database if exists ${pg.escapeIdentifier(name)}`);

export const renameDatabase = (from: string, to: string) =>
  administer(`alter database ${pg.escapeIdentifier(from)} rename to ${pg.escapeIdentifier(to)}`);
