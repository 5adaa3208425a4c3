import { StyleSheet, View } from 'react-native';
import { formatCount } from '#rules/money.js';
import { IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { QuantityStepper } from '../../components/product/QuantityStepper';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { haptics } from '../../services/haptics';
import { colors, radius, size, space, tones } from '../../styles/theme';

const CLOSED = {
  claimed: { icon: 'checkmark-done', label: 'Already claimed' },
  gone: { icon: 'close-circle-outline', label: 'All gone' },
  ended: { icon: 'time-outline', label: 'Ended' },
  upcoming: { icon: 'lock-closed-outline', label: 'Not open yet' },
  cheaper: { icon: 'pricetag-outline', label: 'No claim needed' },
};

function Held({ title, detail }) {
  return (
    <View style={styles.words}>
      <Text variant="label" tone="rupee" center>
        {title}
      </Text>
      <Text variant="caption" tone="neutral" center>
        {detail}
      </Text>
    </View>
  );
}

/** The foot of a ClaimCard. `line` is from useCartLine. */
export function ClaimControl({ product, claim: { state, packs, limit, mixed }, line }) {
  if (CLOSED[state]) {
    return (
      <View style={[styles.control, styles.closed]}>
        <Icon name={CLOSED[state].icon} size={16} tone="neutral" />
        <Text variant="label" tone="neutral" style={styles.words}>
          {CLOSED[state].label}
        </Text>
      </View>
    );
  }
  // The ₹1 packs are the first of any quantity, so they cannot be given back apart from the rest.
  if (mixed) return <QuantityStepper {...line.stepper} />;

  const take = () => line.setQty((packs + 1) * product.packSize) && haptics.success();
  const giveBack = () => line.setQty((packs - 1) * product.packSize) && haptics.tap();
  // One button serves both states, so that the keyboard's focus stays on it.
  if (state === 'open') {
    return (
      <Touchable
        label={`Claim ${product.name}`}
        onPress={take}
        style={[styles.control, styles.open]}
      >
        <Text variant="label" tone="inverse">
          Claim
        </Text>
      </Touchable>
    );
  }
  if (limit === 1 && packs === 1) {
    return (
      <Touchable
        label={`In your cart. Tap to give back ${product.name}`}
        onPress={giveBack}
        style={[styles.control, styles.held]}
      >
        <Icon name="checkmark-circle" tone="rupee" />
        <Held title="In your cart" detail="Tap to give back" />
      </Touchable>
    );
  }
  return (
    <View style={[styles.control, styles.held, styles.several]}>
      <IconButton
        icon="remove"
        tone="rupee"
        label={`Give back ${product.name}`}
        onPress={giveBack}
      />
      <Held title={`${formatCount(packs)} of ${formatCount(limit)}`} detail="In your cart" />
      <IconButton
        icon="add"
        tone="rupee"
        label={`Claim more of ${product.name}`}
        disabled={packs >= limit}
        onPress={take}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.md,
  },
  open: { backgroundColor: tones.rupee.text },
  closed: { backgroundColor: colors.well },
  held: { backgroundColor: tones.rupee.tint },
  several: { justifyContent: 'space-between', gap: 0 },
  words: { flexShrink: 1 },
});
