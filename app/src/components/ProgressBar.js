import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../styles/theme';

/** `fraction` runs from 0 to 1. Text beside the bar says what it means. */
export function ProgressBar({ fraction, color = colors.action, track = colors.hairline }) {
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: track }]}>
      <View style={{ width: `${Math.min(1, fraction) * 100}%`, backgroundColor: color }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, flexDirection: 'row', borderRadius: radius.round, overflow: 'hidden' },
});
