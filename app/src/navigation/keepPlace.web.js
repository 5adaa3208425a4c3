import { StyleSheet } from 'react-native';

// With `contentVisibility` the browser also skips their styles, layout and paint.
const styles = StyleSheet.create({
  covered: { visibility: 'hidden', contentVisibility: 'hidden' },
});

/**
 * A detached page has no size, so its list would collapse and come back at the top. Screens that are
 * out of view therefore stay attached, and are hidden in a way that keeps their size.
 */
export const keepPlace = {
  stackOptions: { detachPreviousScreen: false },
  tabProps: { detachInactiveScreens: false },
  covered: styles.covered,
};
