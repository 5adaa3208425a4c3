export function onNetworkChange(listener) {
  const events = ['online', 'offline'];
  events.forEach((event) => window.addEventListener(event, listener));
  return () => events.forEach((event) => window.removeEventListener(event, listener));
}
