import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRevealSelected } from '../hooks/useRevealSelected';
import { layout, space } from '../styles/theme';
import { IconButton } from './Button';
import { Pill } from './Pill';
import { ScrollStrip } from './ScrollStrip';
import { SearchBox } from './SearchBox';

/**
 * Scrolling pills, `[{ key, label, count?, icon? }]`. With `search`, `{ label, value, onChange }`, a
 * round button opens a search box in their place. `right` stays at the end of the strip.
 */
export function PillStrip({ pills, selectedKey, onSelect, search, right }) {
  const [opened, setOpened] = useState(false);
  const [strip, onLayoutOf] = useRevealSelected(selectedKey);
  const close = () => {
    search.onChange('');
    setOpened(false);
  };
  return (
    <View style={[layout.bar, styles.bar]}>
      {opened || search?.value ? (
        <>
          <SearchBox {...search} autoFocus={opened} clearable={false} style={layout.fill} />
          <IconButton icon="close" label="Close search" filled onPress={close} />
        </>
      ) : (
        <>
          {search && (
            <IconButton icon="search" label={search.label} filled onPress={() => setOpened(true)} />
          )}
          <ScrollStrip
            strip={strip}
            noun="choices"
            style={layout.fill}
            contentContainerStyle={layout.row}
          >
            {pills.map(({ key, ...pill }) => (
              <Pill
                key={key}
                {...pill}
                selected={key === selectedKey}
                onPress={() => onSelect(key)}
                onLayout={onLayoutOf(key)}
              />
            ))}
          </ScrollStrip>
        </>
      )}
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
});
