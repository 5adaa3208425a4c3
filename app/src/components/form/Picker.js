import { Picker as NativePicker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, layout, size, space } from '../../styles/theme';
import { Dialog } from '../Dialog';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { inputStyle, Labelled } from './Field';

const NONE = '';

/** `options` are strings or `{ value, label }`. `onChange` takes the value, or null for none. */
export function Picker({
  label,
  options,
  value,
  onChange,
  placeholder = 'Choose…',
  error,
  hint,
  style,
}) {
  const [open, setOpen] = useState(false);
  const choices = options.map((option) =>
    typeof option === 'string' ? { value: option, label: option } : option,
  );
  const chosen = choices.find((choice) => choice.value === value);
  const picker = (pickerStyle) => (
    <NativePicker
      aria-label={label}
      selectedValue={chosen ? String(value) : NONE}
      onValueChange={(picked) =>
        onChange(choices.find((choice) => String(choice.value) === picked)?.value ?? null)
      }
      itemStyle={styles.wheel}
      style={pickerStyle}
    >
      <NativePicker.Item label={placeholder} value={NONE} />
      {choices.map((choice) => (
        <NativePicker.Item key={choice.value} label={choice.label} value={String(choice.value)} />
      ))}
    </NativePicker>
  );
  const close = () => setOpen(false);

  return (
    <Labelled label={label} error={error} hint={hint} style={style}>
      {Platform.OS === 'ios' ? (
        // On iOS the picker is a tall wheel, so it opens from a field.
        <Touchable
          label={`${label}: ${chosen?.label ?? placeholder}`}
          onPress={() => setOpen(true)}
          style={[inputStyle(error), layout.spread]}
        >
          <Text tone={chosen ? 'ink' : 'muted'}>{chosen?.label ?? placeholder}</Text>
          <Icon name="chevron-down" size={18} tone="muted" />
        </Touchable>
      ) : (
        <View style={[inputStyle(error), styles.frame]}>{picker(styles.menu)}</View>
      )}
      {open && (
        <Dialog title={label} onClose={close} actions={[{ title: 'Done', onPress: close }]}>
          {picker()}
        </Dialog>
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: space.sm, justifyContent: 'center' },
  menu: {
    minHeight: size.input - 2,
    borderWidth: 0,
    backgroundColor: 'transparent',
    color: colors.ink,
    fontSize: 16,
  },
  wheel: { color: colors.ink },
});
