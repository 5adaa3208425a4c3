import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useRevealSelected } from '../hooks/useRevealSelected';
import { colors, layout, size, space } from '../styles/theme';
import { IconButton } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Underlined tabs, `[{ key, label }]`. An arrow stands at each end that has more beyond it. */
export function TopTabs({ tabs, selectedKey, onSelect }) {
  const [strip, onLayoutOf] = useRevealSelected(selectedKey);
  const [offset, setOffset] = useState(0);
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const beyond = width > 0 ? contentWidth - width - offset : 0;
  const page = (direction) =>
    strip.current.scrollTo({ x: Math.max(0, offset + direction * (width - 2 * size.target)) });
  return (
    <View style={layout.bar}>
      <View style={layout.column}>
        <ScrollView
          ref={strip}
          role="tablist"
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.x)}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onContentSizeChange={setContentWidth}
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
        </ScrollView>
        {offset > space.lg && (
          <View style={[styles.end, styles.left]}>
            <IconButton icon="chevron-back" label="Earlier tabs" onPress={() => page(-1)} />
          </View>
        )}
        {beyond > space.lg && (
          <View style={[styles.end, styles.right]}>
            <IconButton icon="chevron-forward" label="More tabs" onPress={() => page(1)} />
          </View>
        )}
      </View>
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
  end: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  left: { left: 0, borderRightWidth: 1 },
  right: { right: 0, borderLeftWidth: 1 },
});
