// The real server on an in-memory database. It trusts the Google keys that it is started with.
import { createLocalJWKSet } from 'jose';
import { startShop } from '../../../server/test/support/shop.js';

const { env, keys, demoAccounts } = JSON.parse(process.argv[2]);
const { url } = await startShop({
  env,
  googleKeys: createLocalJWKSet({ keys }),
  prepare: (shop) => (shop.demoAccounts = demoAccounts),
});
process.on('disconnect', () => process.exit());
process.send(url);
