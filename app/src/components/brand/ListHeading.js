import { StyleSheet, View } from 'react-native';
import { colors, layout, space } from '../../styles/theme';
import { Heading, Text } from '../Text';

/** A heading in a list, for an item `{ heading, note? }`. */
export function ListHeading({ item, style }) {
  return (
    <View style={[layout.row, styles.heading, style]}>
      <Heading numberOfLines={1} style={styles.title}>
        {item.heading}
      </Heading>
      <Text variant="small" tone="muted">
        {item.note}
      </Text>
    </View>
  );
}

/** Lies over the top of a list, repeating the heading that has scrolled away. */
export function StickyHeading({ item }) {
  if (!item) return null;
  return (
    <View testID="sticky-heading" aria-hidden style={[layout.bar, styles.sticky]}>
      <ListHeading item={item} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: 40, paddingHorizontal: space.md },
  title: { flexShrink: 1 },
  sticky: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.page },
});
