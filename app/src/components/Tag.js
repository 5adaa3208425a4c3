import { StyleSheet, View } from 'react-native';
import { radius, sheetOf, space, tones } from '../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A short status. `tone` is a key of the theme's `tones`. */
export function Tag({ label, tone = 'neutral', icon, solid, style }) {
  const textTone = solid ? 'inverse' : tone;
  return (
    <View style={[styles.tag, (solid ? solids : tints)[tone], style]}>
      {icon && <Icon name={icon} size={12} tone={textTone} />}
      <Text variant="caption" tone={textTone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const tints = sheetOf(Object.keys(tones), (tone) => ({ backgroundColor: tones[tone].tint }));
const solids = sheetOf(Object.keys(tones), (tone) => ({ backgroundColor: tones[tone].text }));

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.sm,
  },
  label: { flexShrink: 1, fontWeight: '600' },
});
