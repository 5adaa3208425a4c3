import { Text as NativeText, StyleSheet } from 'react-native';
import { sheetOf, TEXT_TONES, toneColor, type } from '../styles/theme';

/** `variant` is a key of the theme's `type`, and `tone` is what `toneColor` takes. */
export function Text({ variant = 'body', tone, bold, center, struck, style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      style={[
        styles.base,
        styles[variant],
        inks[tone] ?? styles.ink,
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

const inks = sheetOf(TEXT_TONES, (tone) => ({ color: toneColor(tone) }));

const styles = StyleSheet.create({
  ...type,
  ink: { color: toneColor() },
  base: { fontVariant: ['tabular-nums'] },
  bold: { fontWeight: '700' },
  center: { textAlign: 'center' },
  struck: { textDecorationLine: 'line-through' },
});
