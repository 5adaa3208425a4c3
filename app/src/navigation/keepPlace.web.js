import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/theme';

const HiddenWhenCovered = ({ children }) => (
  <View style={[layout.fill, !useIsFocused() && styles.covered]}>{children}</View>
);

/**
 * A detached page has no size, so its list would collapse and come back at the top. Covered screens
 * therefore stay attached, and are hidden in a way that keeps their size.
 */
export const keepPlace = {
  options: { detachPreviousScreen: false },
  screenLayout: ({ children }) => <HiddenWhenCovered>{children}</HiddenWhenCovered>,
};

const styles = StyleSheet.create({ covered: { visibility: 'hidden' } });
