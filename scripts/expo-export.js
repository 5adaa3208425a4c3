import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
const APP = join(ROOT, 'app');

/** Runs `expo export` for the app. Ends this process if it fails. */
export function expoExport(args) {
  const cli = createRequire(join(APP, 'package.json')).resolve('expo/bin/cli');
  const { status } = spawnSync(process.execPath, [cli, 'export', ...args], {
    cwd: APP,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  if (status !== 0) process.exit(status ?? 1);
}
