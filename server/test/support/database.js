import { randomUUID } from 'node:crypto';

const SERVER_URL = process.env.TEST_POSTGRES_URL;

async function onServer(statement) {
  const { default: pg } = await import('pg');
  const client = new pg.Client(SERVER_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database: in memory, or on the server that `npm run test:postgres` started. */
export async function emptyDatabase() {
  if (!SERVER_URL) return { storage: { file: ':memory:' }, drop() {} };
  const name = `shop_${randomUUID().replaceAll('-', '')}`;
  await onServer(`create database ${name}`);
  const url = Object.assign(new URL(SERVER_URL), { pathname: name }).href;
  return { storage: { url }, drop: () => onServer(`drop database ${name} with (force)`) };
}
