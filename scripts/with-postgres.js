// Usage: node scripts/with-postgres.js COMMAND…
// Runs the command with TEST_POSTGRES_URL naming a throwaway PostgreSQL server on loopback.
import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';

function findPrograms() {
  try {
    return execFileSync('pg_config', ['--bindir'], { encoding: 'utf8', stdio: 'pipe' }).trim();
  } catch {
    console.error('This needs PostgreSQL, with pg_config on the PATH: apt-get install postgresql');
    process.exit(1);
  }
}

/** PostgreSQL refuses to run as root. */
function serverAccount() {
  if (process.getuid() !== 0) return {};
  const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

async function freePort() {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

const programs = findPrograms();
const account = serverAccount();
const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'stationery-postgres-'));
const run = (program, ...args) =>
  execFileSync(path.join(programs, program), ['--pgdata=data', ...args], {
    ...account,
    cwd: folder,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

// An interrupt ends the command, and then the server is removed as after any other end.
let command;
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => command?.kill(signal));

try {
  const [port, password] = [await freePort(), randomUUID()];
  if (account.uid) fs.chownSync(folder, account.uid, account.gid);
  fs.writeFileSync(path.join(folder, 'password'), password);
  fs.chmodSync(path.join(folder, 'password'), 0o644);
  run(
    'initdb',
    ...['--username=shop', '--pwfile=password', '--auth=password'],
    ...['--encoding=UTF8', '--locale=C.UTF-8', '--no-sync'],
  );
  run('pg_ctl', 'start', '--log=log', `--options=-h 127.0.0.1 -p ${port} -k '' -N 200`);
  const [program, ...args] = process.argv.slice(2);
  command = spawn(program, args, {
    stdio: 'inherit',
    env: {
      ...process.env,
      TEST_POSTGRES_URL: `postgres://shop:${password}@127.0.0.1:${port}/postgres`,
    },
  });
  const [status] = await once(command, 'exit');
  process.exitCode = status ?? 1;
} finally {
  if (fs.existsSync(path.join(folder, 'data/postmaster.pid')))
    run('pg_ctl', 'stop', '--mode=immediate');
  fs.rmSync(folder, { recursive: true, force: true });
}
