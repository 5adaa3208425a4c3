// Views of the one store that tell their subscribers later, so that a tap pays only for what it is on.

/** `store` for one screen. While the screen is out of view it hears nothing, and then catches up once. */
export function screenStore(store) {
  const listeners = new Set();
  let inView = true;
  let behind = false;
  return {
    ...store,
    subscribe(listener) {
      listeners.add(listener);
      const stop = store.subscribe(() => (inView ? listener() : (behind = true)));
      return () => {
        listeners.delete(listener);
        stop();
      };
    },
    setInView(value) {
      inView = value;
      if (!inView || !behind) return;
      behind = false;
      for (const listener of listeners) listener();
    },
  };
}

/** `store`, telling of its changes once the next frame has been painted. */
export const afterPaintStore = (store) => ({
  ...store,
  subscribe(listener) {
    let due = false;
    let stopped = false;
    function tell() {
      due = false;
      if (!stopped) listener();
    }
    const stop = store.subscribe(() => {
      // A frame's callback runs before its paint, and a timer set there runs after.
      if (!due) requestAnimationFrame(() => setTimeout(tell));
      due = true;
    });
    return () => {
      stopped = true;
      stop();
    };
  },
});
