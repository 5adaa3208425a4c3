// The server's time, carried forward on the monotonic timer so that the device's clock cannot move it.
let origin = Date.now() - performance.now();

export const serverNow = () => Math.round(origin + performance.now());

export function setServerTime(time) {
  origin = time - performance.now();
}

/** What to keep for a launch that cannot reach the server. */
export const clockSnapshot = () => ({ at: serverNow(), skew: serverNow() - Date.now() });

/** Time never resumes earlier than it was last known to be. */
export const restoreClock = ({ at, skew }) => setServerTime(Math.max(at, Date.now() + skew));
