import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGo } from '../hooks/useGo';
import { useOnline } from '../hooks/useOnline';
import { colors, layout, space } from '../styles/theme';
import { IconButton } from './Button';
import { Notice } from './Notice';
import { Heading, Text } from './Text';

function BackButton() {
  const go = useGo();
  return <IconButton icon="arrow-back" label="Back" onPress={go.back} style={styles.back} />;
}

function OfflineBanner() {
  const online = useOnline();
  if (online) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-offline"
      message="You are offline. Cart changes are kept, and sent when you reconnect."
      style={styles.banner}
    />
  );
}

/** A scrolling column of sections, no wider than is easy to read. `pull` is from usePullToRefresh. */
export function Page({ pull, children, style, ref }) {
  return (
    <ScrollView
      ref={ref}
      // A keyboard can then scroll a page that holds no control.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      refreshControl={pull && <RefreshControl {...pull} />}
      contentContainerStyle={[layout.column, styles.page, style]}
    >
      {children}
    </ScrollView>
  );
}

/**
 * A screen's frame: header, offline banner and room for the keyboard. `actions` go in the header,
 * `footer` stays at the bottom, and `aside` at the right. Put a Page or a list inside.
 */
export function Screen({ title, subtitle, actions, footer, aside, children }) {
  const navigator = useContext(NavigationContext)?.getState().type;
  const insets = useSafeAreaInsets();
  const edges = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: navigator === 'tab' ? 0 : insets.bottom,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.columns, edges]}>
        <View role="main" style={layout.fill}>
          <View style={[layout.bar, { paddingTop: insets.top }]}>
            <View style={styles.header}>
              {navigator === 'stack' && <BackButton />}
              <View style={layout.fill}>
                <Heading level={1} variant="title" numberOfLines={1}>
                  {title}
                </Heading>
                {subtitle ? (
                  <Text variant="caption" tone="muted" numberOfLines={1}>
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              {actions}
            </View>
          </View>
          <OfflineBanner />
          <View style={styles.body}>{children}</View>
          {footer && <Footer>{footer}</Footer>}
        </View>
        {aside}
      </View>
    </KeyboardAvoidingView>
  );
}

export function Footer({ children }) {
  return (
    <View style={styles.footer}>
      <View style={[layout.column, styles.footerContent]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  columns: { flex: 1, flexDirection: 'row' },
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  back: { marginLeft: -space.md },
  banner: { borderRadius: 0, paddingHorizontal: space.lg },
  body: { flex: 1, backgroundColor: colors.page },
  page: { flexGrow: 1, gap: space.md, padding: space.lg },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.hairline },
  footerContent: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
