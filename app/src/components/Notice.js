import { StyleSheet, View } from 'react-native';
import { layout, radius, size, space, tones } from '../styles/theme';
import { Button, IconButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = { danger: 'alert-circle', warning: 'warning', success: 'checkmark-circle' };

/** A message in the page. Draws nothing without one. `actions` are props for small buttons. */
export function Notice({ message, tone = 'action', icon, actions = [], onDismiss, style }) {
  if (!message) return null;
  const urgent = tone === 'danger' || tone === 'warning';
  return (
    <View
      role={urgent ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: tones[tone].tint }, style]}
    >
      <View style={[layout.row, styles.line]}>
        <Icon name={icon ?? ICONS[tone] ?? 'information-circle'} size={18} tone={tone} />
        <Text variant="small" tone={tone} style={styles.message}>
          {message}
        </Text>
        {onDismiss && (
          <IconButton
            icon="close"
            label="Dismiss"
            tone={tone}
            onPress={onDismiss}
            style={styles.dismiss}
          />
        )}
      </View>
      {actions.length > 0 && (
        <View style={[layout.wrap, styles.actions]}>
          {actions.map((action) => (
            <Button key={action.title} kind="light" compact {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.sm, paddingHorizontal: space.md },
  line: { minHeight: size.target },
  message: { flex: 1, paddingVertical: space.sm },
  dismiss: { marginRight: -space.md },
  actions: { paddingBottom: space.md },
});
