import path from 'node:path';

export const PHONE = { width: 390, height: 844 };
export const WIDE = { width: 1280, height: 800 };

// The browser reports every refused or dropped call, and react-native-modal asks for a back button.
const EXPECTED_ERRORS = /^Failed to load resource|BackHandler is not supported on web/;

/** Ways to find things as a user does. Screens underneath stay in the page, so only the visible count. */
function findersIn(scope) {
  const visible = (locator) => locator.filter({ visible: true });
  const role = (kind, name) => visible(scope.getByRole(kind, { name, exact: true }));
  return {
    role,
    button: (name) => role('button', name),
    tab: (name) => role('tab', name),
    heading: (name) => role('heading', name),
    field: (label) => visible(scope.getByLabel(label, { exact: true })),
    text: (words) => visible(scope.getByText(words)),
    /** Waits until `words` (part of a text, or a RegExp) are on screen. */
    see: (words) => visible(scope.getByText(words)).first().waitFor(),
    /** Waits until they are not. */
    gone: (words) => visible(scope.getByText(words)).first().waitFor({ state: 'hidden' }),
    /** The same finders inside the element with this testID. */
    within: (testId) => findersIn(visible(scope.getByTestId(testId))),
    scope,
  };
}

/** Keeps the session that signing in as `email` would, unless this browser has had one already. */
async function plantSession(context, url, { email, role = 'buyer' }) {
  const call = async (route, options) => (await context.request.fetch(url + route, options)).json();
  const { token } = await call('/auth/demo', { method: 'POST', data: { email, role } });
  const account = await call('/me', { headers: { authorization: `Bearer ${token}` } });
  const session = JSON.stringify({ ...account, token, shop: await call('/shop') });
  await context.addInitScript((text) => {
    if (location.pathname.startsWith('/app') && !localStorage.getItem('session'))
      localStorage.setItem('session', text);
  }, session);
}

/**
 * Opens the app of the shop at `url` in a browser profile of its own. `as` is `{ email, role? }`, and
 * `link` a path under /app/. `errors` collects what the page logs or throws.
 */
export async function visit(browser, url, { as, link = '', viewport = PHONE, ...options } = {}) {
  const context = await browser.newContext({ viewport, ...options });
  context.setDefaultTimeout(20_000);
  if (as) await plantSession(context, url, as);
  return openTab(context, url, link, []);
}

async function openTab(context, url, link, errors) {
  const page = await context.newPage();
  page.on('pageerror', (error) => errors.push(error.stack));
  page.on('console', (message) => {
    if (message.type() === 'error' && !EXPECTED_ERRORS.test(message.text()))
      errors.push(message.text());
  });
  const finders = findersIn(page);
  const goto = (to) => page.goto(`${url}/app/${to}`);
  await goto(link);

  return {
    ...finders,
    page,
    context,
    errors,
    goto,
    /** Opens a link in another tab of the same profile. */
    openTab: (to) => openTab(context, url, to, errors),
    /** Types a quantity into a product's stepper and commits it. */
    async setQty(product, qty) {
      const input = finders.field(`Quantity of ${product.name}`).first();
      await input.fill(String(qty));
      await input.press('Enter');
    },
    /** Saves `name`.png in SCREENSHOT_DIR, and does nothing if that is not set. */
    async screenshot(name) {
      if (!process.env.SCREENSHOT_DIR) return;
      await page.evaluate(() => document.fonts.ready);
      // Long enough for pictures to arrive and a dialog to fade in.
      await page.waitForTimeout(500);
      await page.screenshot({ path: path.join(process.env.SCREENSHOT_DIR, `${name}.png`) });
    },
  };
}
