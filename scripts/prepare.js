// npm runs this after every install in the checkout, and also before it packs the project or
// installs it from git. Only those two name what is being fetched, and they need the web app built.
import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const { npm_package_resolved: packing, ...env } = process.env;

for (const script of packing ? ['ensure-installed.js', 'build-web.js'] : []) {
  // Standard output is left to npm, which prints the package's file name there.
  execFileSync(process.execPath, [fileURLToPath(new URL(script, import.meta.url))], {
    env,
    stdio: ['ignore', process.stderr, process.stderr],
  });
}
