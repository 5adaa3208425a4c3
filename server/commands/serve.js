import { buildApp } from '../app.js';
import { seedSample } from '../sample/index.js';
import { readSettings } from '../settings.js';
import { openShop } from '../shop.js';

/** Runs the sample shop or a real one until the process is told to stop. */
export async function serve({ demo }) {
  const settings = readSettings(process.env, { demo });
  const shop = await openShop(settings);
  if (demo) await seedSample(shop);
  const app = await buildApp(shop);
  app.addHook('onClose', shop.close);
  const address = await app.listen({ port: settings.port, host: settings.host });
  if (demo) console.log(`\nThe sample shop is open at ${address}/app/\n`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => app.close());
}
