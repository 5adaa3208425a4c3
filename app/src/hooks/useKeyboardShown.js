import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(listener) {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map((event) =>
    Keyboard.addListener(event, listener),
  );
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Whether a phone's keyboard is up. Never so in a browser. */
export const useKeyboardShown = () => useSyncExternalStore(subscribe, () => Keyboard.isVisible());
