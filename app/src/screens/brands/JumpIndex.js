// Two ways to reach a letter. Both take `letters`, the directory's headings, and `onJump(id)`.
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { haptics } from '../../services/haptics';
import { colors, layout, radius, shadow, size, space } from '../../styles/theme';

export const RAIL_WIDTH = 32;
const LETTER_HEIGHT = { least: 14, most: 24 };
const BUBBLE = 56;

/** Large buttons, for a screen reader, a keyboard or an unsteady thumb. */
export function JumpButton({ letters, onJump }) {
  const [open, setOpen] = useState(false);
  function choose(id) {
    setOpen(false);
    onJump(id);
  }
  return (
    <>
      <Pill label="Jump to" aria-label="Jump to a letter" onPress={() => setOpen(true)} />
      {open && (
        <Dialog title="Jump to a letter" onClose={() => setOpen(false)}>
          <View style={layout.wrap}>
            {letters.map(({ id, heading }) => (
              <Button
                key={id}
                kind="secondary"
                title={heading}
                onPress={() => choose(id)}
                style={styles.key}
              />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}

/** The letters down the edge, to tap or slide along. A window too short for them shows none. */
export function JumpRail({ letters, currentId, onJump }) {
  const [room, setRoom] = useState(0);
  const [held, setHeld] = useState(null);
  const top = useRef(0);
  const height = Math.min(LETTER_HEIGHT.most, Math.floor(room / letters.length));

  function slide({ nativeEvent }) {
    const under = Math.floor((nativeEvent.pageY - top.current) / height);
    const index = Math.max(0, Math.min(letters.length - 1, under));
    if (index === held) return;
    setHeld(index);
    haptics.tap();
    onJump(letters[index].id);
  }
  function grab(event) {
    top.current = event.nativeEvent.pageY - event.nativeEvent.locationY;
    slide(event);
  }

  return (
    <View
      aria-hidden
      style={styles.place}
      onLayout={(event) => setRoom(event.nativeEvent.layout.height)}
    >
      {height >= LETTER_HEIGHT.least && (
        <View
          testID="jump-rail"
          style={styles.rail}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={grab}
          onResponderMove={slide}
          onResponderRelease={() => setHeld(null)}
          onResponderTerminate={() => setHeld(null)}
        >
          {letters.map(({ id, heading }) => (
            <View key={id} style={[styles.letter, { height }, id === currentId && styles.current]}>
              <Text
                variant="caption"
                tone={id === currentId ? 'inverse' : 'action'}
                bold
                maxFontSizeMultiplier={1}
              >
                {heading}
              </Text>
            </View>
          ))}
          {letters[held] && (
            <View style={[styles.bubble, { top: (held + 0.5) * height - BUBBLE / 2 }]}>
              <Text variant="display" tone="inverse">
                {letters[held].heading}
              </Text>
            </View>
          )}
        </View>
      )}
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round };

const styles = StyleSheet.create({
  key: { width: 56 },
  place: {
    position: 'absolute',
    top: space.sm,
    right: 0,
    bottom: size.cartBarRoom,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  rail: {
    width: size.target,
    alignItems: 'flex-end',
    paddingRight: space.sm,
    pointerEvents: 'box-only',
    cursor: 'pointer',
    touchAction: 'none',
    userSelect: 'none',
  },
  letter: { ...centred, width: 20 },
  current: { backgroundColor: colors.action },
  bubble: {
    ...centred,
    ...shadow.floating,
    position: 'absolute',
    right: size.target + space.lg,
    width: BUBBLE,
    height: BUBBLE,
    backgroundColor: colors.bar,
  },
});
