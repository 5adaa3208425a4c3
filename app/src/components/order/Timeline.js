import { StyleSheet, View } from 'react-native';
import { nextStatus } from '#rules/orders.js';
import { formatDateTime } from '#rules/time.js';
import { colors, layout, space } from '../../styles/theme';
import { capitalised } from '../../utils/text';
import { Icon } from '../Icon';
import { Text } from '../Text';

function statusesAfter(status) {
  const next = nextStatus({ status });
  return next ? [next, ...statusesAfter(next)] : [];
}

function markOf({ status, at }) {
  if (!at) return { name: 'ellipse-outline', tone: 'muted' };
  if (!status) return { name: 'information-circle', tone: 'muted' };
  return status === 'cancelled'
    ? { name: 'close-circle', tone: 'danger' }
    : { name: 'checkmark-circle', tone: 'success' };
}

function Step({ step, last }) {
  const { status, at, note } = step;
  return (
    <View role="listitem" style={styles.step}>
      <View style={styles.rail}>
        <Icon {...markOf(step)} />
        {!last && <View style={styles.thread} />}
      </View>
      <View style={[layout.fill, !last && styles.spaced]}>
        {status && (
          <Text variant="label" tone={at ? 'ink' : 'muted'}>
            {at ? capitalised(status) : `To be ${status}`}
          </Text>
        )}
        {note ? <Text variant="small">{note}</Text> : null}
        {at && (
          <Text variant="caption" tone="muted">
            {formatDateTime(at)}
          </Text>
        )}
      </View>
    </View>
  );
}

/** What has happened to an order, oldest first, and the statuses still to come. */
export function Timeline({ order }) {
  const steps = [...order.timeline, ...statusesAfter(order.status).map((status) => ({ status }))];
  return (
    <View testID="timeline" role="list">
      {steps.map((step, index) => (
        <Step key={index} step={step} last={index === steps.length - 1} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  thread: { flex: 1, width: 2, backgroundColor: colors.hairline },
  spaced: { paddingBottom: space.md },
});
