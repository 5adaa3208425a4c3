import { StyleSheet, View } from 'react-native';
import { layout, space } from '../styles/theme';
import { Heading } from './Text';

/** A titled white card. `action` sits to the right of the title. */
export function Section({ title, action, children, style }) {
  return (
    <View style={[layout.card, styles.section, style]}>
      {title && (
        <View style={layout.spread}>
          <Heading style={layout.fill}>{title}</Heading>
          {action}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { padding: space.lg, gap: space.md } });
