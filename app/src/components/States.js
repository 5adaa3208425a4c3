import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, space } from '../styles/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Heading, Text } from './Text';

/** Grey rows that stand where a list or page is about to be. */
export function Skeleton() {
  return (
    <View role="progressbar" aria-label="Loading" style={[layout.column, styles.skeleton]}>
      {Array.from({ length: 5 }, (_, index) => (
        <View key={index} style={[layout.card, styles.row]}>
          <View style={[styles.bone, styles.picture]} />
          <View style={[layout.fill, layout.stack]}>
            <View style={[styles.bone, { width: '80%' }]} />
            <View style={[styles.bone, { width: '45%' }]} />
          </View>
        </View>
      ))}
    </View>
  );
}

/** `action` is the props of the button that gives the next step. */
export function EmptyState({ icon = 'file-tray-outline', title, message, action }) {
  return (
    <View style={styles.state}>
      <View style={styles.badge}>
        <Icon name={icon} size={32} tone="muted" />
      </View>
      <Heading center>{title}</Heading>
      {message ? (
        <Text tone="muted" center style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} />}
    </View>
  );
}

export function ErrorState({ error, onRetry }) {
  const offline = error.code === 'offline';
  return (
    <EmptyState
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={offline ? 'This needs a connection' : "This didn't load"}
      message={error.message}
      action={onRetry && { title: 'Retry', icon: 'refresh', onPress: () => onRetry() }}
    />
  );
}

/** Draws `children(data)` for an RTK Query result, or its skeleton or error until there is data. */
export function QueryView({ query, children }) {
  if (query.currentData !== undefined) return children(query.currentData);
  return query.error && !query.isFetching ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <Skeleton />
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: space.lg, gap: space.md, overflow: 'hidden', flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  bone: { height: 12, borderRadius: radius.sm, backgroundColor: colors.hairline },
  picture: { width: 56, height: 56 },
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xxl,
  },
  badge: { padding: space.lg, borderRadius: radius.round, backgroundColor: colors.well },
  message: { maxWidth: 360 },
});
