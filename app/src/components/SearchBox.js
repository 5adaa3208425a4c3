import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radius, size, space } from '../styles/theme';
import { IconButton } from './Button';
import { Icon } from './Icon';

/** `label` is also the placeholder. Other props go to the input. */
export function SearchBox({ label, value, onChange, clearable = true, style, ...props }) {
  return (
    <View style={[styles.box, style]}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        maxLength={100}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...props}
      />
      <View style={styles.icon}>
        <Icon name="search" size={18} tone="muted" />
      </View>
      {clearable && value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: {
    minHeight: size.target,
    paddingHorizontal: size.target,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
    color: colors.ink,
    fontSize: 16,
  },
  icon: { position: 'absolute', left: space.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
