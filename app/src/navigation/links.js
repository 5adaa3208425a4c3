import { Platform } from 'react-native';

const WEB_BASE = 'app';

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

/** A link opens above the tabs, so that Back has somewhere to go. */
export const linkingFor = (tabs, stack) => ({
  prefixes: ['stationery://'],
  config: {
    ...(Platform.OS === 'web' && { path: WEB_BASE }),
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(stack) },
  },
});

/** Takes the browser back to the app's own address, so that the next sign-in opens Home. */
export function forgetLink() {
  if (Platform.OS === 'web') window.history.replaceState(null, '', `/${WEB_BASE}/`);
}
