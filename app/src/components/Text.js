import { Text as NativeText, StyleSheet } from 'react-native';
import { toneColor, type } from '../styles/theme';

/** `variant` is a key of the theme's `type`, and `tone` is what `toneColor` takes. */
export function Text({ variant = 'body', tone, bold, center, struck, style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      style={[
        styles.base,
        styles[variant],
        { color: toneColor(tone) },
        bold && styles.bold,
        center && styles.center,
        struck && styles.struck,
        style,
      ]}
      {...props}
    />
  );
}

export const Heading = ({ level = 2, ...props }) => (
  <Text variant="heading" role="heading" aria-level={level} {...props} />
);

const styles = StyleSheet.create({
  ...type,
  base: { fontVariant: ['tabular-nums'] },
  bold: { fontWeight: '700' },
  center: { textAlign: 'center' },
  struck: { textDecorationLine: 'line-through' },
});
