#!/usr/bin/env node
import { serve } from '../server/commands/serve.js';
import { StartError } from '../server/settings.js';

const COMMANDS = {
  demo: () => serve({ demo: true }),
  serve: () => serve({ demo: false }),
};

const USAGE = `Usage:
  stationery demo    Run the sample shop
  stationery serve   Run a real shop`;

try {
  const [name] = process.argv.slice(2);
  if (!Object.hasOwn(COMMANDS, name)) throw new StartError(USAGE);
  await COMMANDS[name]();
} catch (error) {
  if (!(error instanceof StartError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
