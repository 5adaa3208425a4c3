import { StyleSheet, View } from 'react-native';
import { Field } from '../../../components/form/Field';
import { Picture } from '../../../components/Picture';
import { layout, size, space } from '../../../styles/theme';

const WHOLE_ADDRESS = /^(https?:\/\/[^/]+)?\/[^/]/;

/** A picture's address, or null when blank, beside the picture that it gives. */
export function PictureField({ value, onChange, style, ...props }) {
  return (
    <View style={[styles.row, style]}>
      <Picture
        url={WHOLE_ADDRESS.test(value) ? value : null}
        label={`Preview: ${props.label}`}
        size={size.input}
        icon="image-outline"
        style={styles.preview}
      />
      <Field
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={value}
        onChange={(text) => onChange(text.trim() || null)}
        style={layout.fill}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  preview: { marginTop: space.xl },
});
