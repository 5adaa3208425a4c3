/**
 * Fetches, once, the code that lazy screens have in common: the forms and their rules. Expo's page
 * would load it at start, so scripts/build-web.js leaves only its address there.
 */
export async function loadSharedCode() {
  const address = document.querySelector('meta[name=shared-code]')?.content;
  if (address) await globalThis.__loadBundleAsync(address);
}
