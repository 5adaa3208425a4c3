import { StyleSheet, TextInput, View } from 'react-native';
import MaskInput from 'react-native-mask-input';
import { colors, radius, size, space, tones } from '../../styles/theme';
import { Text } from '../Text';

const repeat = (pattern, length) => Array(length).fill(pattern);

/** Props for fields of a known shape: `<Field {...INPUTS.pincode} />`. */
export const INPUTS = {
  gstin: {
    mask: repeat(/[0-9a-z]/i, 15),
    tidy: (text) => text.toUpperCase(),
    autoCapitalize: 'characters',
    autoCorrect: false,
  },
  pincode: { mask: repeat(/\d/, 6), inputMode: 'numeric', autoComplete: 'postal-code' },
  // Room for a pasted or autofilled +91 or 0, which the schema takes off.
  phone: { mask: repeat(/\d/, 12), inputMode: 'tel', autoComplete: 'tel' },
};

// An iPhone's number pads have no return key, and get a Done bar only if one is named.
const NUMBER_PADS = ['numeric', 'decimal', 'tel'];

/** The label above any control, and its error, warning or hint below. */
export function Labelled({ label, error, warning, hint, style, children }) {
  const note = error || warning || hint;
  return (
    <View style={[styles.field, style]}>
      <Text variant="label">{label}</Text>
      {children}
      {note ? (
        <Text
          variant="small"
          role={error ? 'alert' : undefined}
          tone={error ? 'danger' : warning ? 'warning' : 'muted'}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

export const inputStyle = (error) => [styles.input, error && styles.invalid];

/** A labelled text input. `onChange` takes the text. Other props go to the input. */
export function Field({
  label,
  error,
  warning,
  hint,
  value,
  onChange,
  mask,
  tidy = String,
  style,
  ...props
}) {
  const Input = mask ? MaskInput : TextInput;
  return (
    <Labelled label={label} error={error} warning={warning} hint={hint} style={style}>
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        enterKeyHint={NUMBER_PADS.includes(props.inputMode) ? 'done' : undefined}
        placeholder=""
        placeholderTextColor={colors.muted}
        value={value ?? ''}
        onChangeText={(text) => onChange(tidy(text))}
        style={[inputStyle(error), props.multiline && styles.multiline]}
        {...(mask && { mask })}
        {...props}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    minHeight: size.input,
    paddingHorizontal: space.md,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.ink,
    fontSize: 16,
  },
  invalid: { borderColor: tones.danger.text },
  multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
});
