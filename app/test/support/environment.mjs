// Runs outside Jest's sandbox, and gives each test file a shop of its own as the global `shop`.
import { fork } from 'node:child_process';
import PhoneEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { actorsFor } from '../../../server/test/support/actors.js';
import { pdfOf } from '../../../server/test/support/pdf.js';

const env = { GOOGLE_WEB_CLIENT_ID: 'web-client', GOOGLE_IOS_CLIENT_ID: 'ios-client' };
const demoAccounts = [{ email: 'sample@example.com', role: 'buyer', label: 'Sample buyer' }];

export default class ShopEnvironment extends PhoneEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    // The store keeps answers for a minute, and its timers would hold Jest open for as long.
    this.global.setTimeout = (...args) => {
      this.timers.push(setTimeout(...args));
      return this.timers.at(-1);
    };
    const { publicKey, privateKey } = await generateKeyPair('RS256');
    const options = { env, demoAccounts, keys: [await exportJWK(publicKey)] };
    this.server = fork(new URL('shop-process.mjs', import.meta.url), [JSON.stringify(options)], {
      execArgv: [],
    });
    const url = await new Promise((resolve, reject) => {
      this.server.once('message', resolve);
      this.server.once('exit', () => reject(new Error('The shop did not start.')));
    });

    const googleIdToken = (claims) =>
      new SignJWT({ iss: 'https://accounts.google.com', email_verified: true, ...claims })
        .setProtectedHeader({ alg: 'RS256' })
        .setExpirationTime('1h')
        .sign(privateKey);

    this.global.process.env.EXPO_PUBLIC_API_URL = url;
    this.global.shop = { url, googleIdToken, pdfOf, ...(await actorsFor(url)) };
    // Inside the sandbox `fetch` is Expo's own, which needs something to stand on.
    this.global.nodeFetch = fetch;
  }

  async teardown() {
    this.timers.forEach(clearTimeout);
    this.server?.kill();
    await super.teardown();
  }
}
