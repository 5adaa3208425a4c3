import { StyleSheet, View } from 'react-native';
import { formatRupees } from '#rules/money.js';
import { marginPct, minimumQty, slabFor, sortedSlabs, wholePacks } from '#rules/products.js';
import { formatUnits } from '#rules/quantities.js';
import { ChoiceRow } from '../../components/Rows';
import { Text } from '../../components/Text';
import { space } from '../../styles/theme';

/** The price at each quantity, with the one in force at `qty` marked. A tap asks for that quantity. */
export function PriceSlabs({ product, qty, onChoose, disabled }) {
  const least = minimumQty(product);
  const first = slabFor(product, least) ?? product;
  const steps = [first, ...sortedSlabs(product.slabs).filter(({ minQty }) => minQty > least)];
  const inForce = slabFor(product, Math.max(qty, least)) ?? product;
  return (
    <View role="radiogroup" aria-label="Price slabs">
      {steps.map((step) => {
        const from = step === first ? least : wholePacks(product, step.minQty);
        return (
          <ChoiceRow
            key={step.unitPricePaise}
            title={`${formatUnits(product, from)} or more`}
            detail={`${Math.floor(marginPct(product, step.unitPricePaise))}% margin`}
            right={
              <Text variant="heading" tone={step === inForce ? 'action' : 'ink'}>
                {formatRupees(step.unitPricePaise)}
              </Text>
            }
            selected={step === inForce}
            onPress={() => disabled || onChoose(from)}
            style={styles.slab}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ slab: { paddingVertical: space.sm } });
