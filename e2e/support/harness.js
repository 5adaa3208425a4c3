import assert from 'node:assert/strict';
import { after, afterEach } from 'node:test';
import { startShop } from '../../server/test/support/shop.js';
import { launchBrowser } from './browser.js';
import { visit } from './visit.js';

export { PHONE, WIDE } from './visit.js';

/**
 * Starts the real server (with the options of `startShop`) and a browser for one test file.
 * `openApp(options)` takes the options of `visit`, where `as` may be one of the shop's buyers or its
 * staff. A test fails if one of its pages logged an error.
 */
export async function startBrowserShop(options) {
  const [shop, browser] = await Promise.all([startShop(options), launchBrowser()]);
  const opened = [];

  afterEach(async () => {
    const apps = opened.splice(0);
    const errors = apps.flatMap((app) => app.errors);
    await Promise.all(apps.map((app) => app.context.close()));
    assert.deepEqual(errors, []);
  });
  after(async () => {
    await browser.close();
    await shop.close();
  });

  async function openApp({ as, ...rest } = {}) {
    const account = as === shop.staff ? { ...as, role: 'staff' } : as;
    const app = await visit(browser, shop.url, { as: account, ...rest });
    opened.push(app);
    return app;
  }

  return { shop, openApp };
}
