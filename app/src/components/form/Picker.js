import { Picker as NativePicker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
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
  // Where the wheel stands while it is open. It reports every stop, so only closing it chooses.
  const [wheel, setWheel] = useState(null);
  const choices = options.map((option) =>
    typeof option === 'string' ? { value: option, label: option } : option,
  );
  const chosen = choices.find((choice) => choice.value === value);
  const selected = chosen ? String(value) : NONE;
  const choose = (picked) =>
    onChange(choices.find((choice) => String(choice.value) === picked)?.value ?? null);
  const picker = (props) => (
    <NativePicker aria-label={label} itemStyle={styles.wheel} {...props}>
      <NativePicker.Item label={placeholder} value={NONE} />
      {choices.map((choice) => (
        <NativePicker.Item key={choice.value} label={choice.label} value={String(choice.value)} />
      ))}
    </NativePicker>
  );
  function open() {
    Keyboard.dismiss();
    setWheel(selected);
  }
  function close() {
    setWheel(null);
    if (wheel !== selected) choose(wheel);
  }

  return (
    <Labelled label={label} error={error} hint={hint} style={style}>
      {Platform.OS === 'ios' ? (
        // On iOS the picker is a tall wheel, so it opens from a field.
        <Touchable
          label={`${label}: ${chosen?.label ?? placeholder}`}
          onPress={open}
          style={[inputStyle(error), layout.spread]}
        >
          <Text tone={chosen ? 'ink' : 'muted'}>{chosen?.label ?? placeholder}</Text>
          <Icon name="chevron-down" size={18} tone="muted" />
        </Touchable>
      ) : (
        <View style={[inputStyle(error), styles.frame]}>
          {picker({ selectedValue: selected, onValueChange: choose, style: styles.menu })}
        </View>
      )}
      {wheel !== null && (
        <Dialog title={label} onClose={close} actions={[{ title: 'Done', onPress: close }]}>
          {picker({ selectedValue: wheel, onValueChange: setWheel })}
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
