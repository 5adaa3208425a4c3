import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { hideToast } from '../store/toast';
import { colors, radius, shadow, space, toneColor } from '../styles/theme';
import { Text } from './Text';

const SHOWN_MS = 4500;

/** Draws the latest `showToast` under the header, clear of the cart bar and the keyboard. */
export function Toast() {
  const dispatch = useDispatch();
  const toast = useSelector((state) => state.toast);
  const insets = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => dispatch(hideToast()), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, dispatch]);
  if (!toast) return null;
  const backgroundColor = toast.tone === 'neutral' ? colors.bar : toneColor(toast.tone);
  return (
    <View style={[styles.place, { top: insets.top + 64 }]}>
      <View role="alert" style={[styles.toast, { backgroundColor }]}>
        <Text variant="label" tone="inverse">
          {toast.message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: 480,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.md,
    ...shadow.floating,
  },
});
