import { StyleSheet, View } from 'react-native';
import { useRevealSelected } from '../hooks/useRevealSelected';
import { colors, layout, size, space } from '../styles/theme';
import { ScrollStrip } from './ScrollStrip';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Underlined tabs, `[{ key, label }]`. */
export function TopTabs({ tabs, selectedKey, onSelect }) {
  const [strip, onLayoutOf] = useRevealSelected(selectedKey);
  return (
    <View style={layout.bar}>
      <ScrollStrip
        strip={strip}
        noun="tabs"
        role="tablist"
        style={layout.column}
        contentContainerStyle={styles.strip}
      >
        {tabs.map(({ key, label }) => (
          <Touchable
            key={key}
            role="tab"
            aria-selected={key === selectedKey}
            onPress={() => onSelect(key)}
            onLayout={onLayoutOf(key)}
            style={[styles.tab, key === selectedKey && styles.selected]}
          >
            <Text variant="label" tone={key === selectedKey ? 'action' : 'muted'}>
              {label}
            </Text>
          </Touchable>
        ))}
      </ScrollStrip>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.xs },
  tab: {
    minHeight: size.input,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colors.action },
});
