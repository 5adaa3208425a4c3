import { FlashList } from '@shopify/flash-list';
import { createContext, useEffect, useImperativeHandle, useMemo, useRef } from 'react';
import { stockLevel } from '#rules/products.js';

export const QuantityOrder = createContext(null);

const itself = (item) => item;
const KEEP_OFFSET = { disabled: true };

/**
 * A FlashList in which Tab and Enter run down the steppers. Rows are recycled, so the order on screen
 * is not the order in the page, and the next row may not exist yet. `productOf(item)` gives an item's
 * product, or nothing for a heading.
 */
export function QuantityList({ ref, data, productOf = itself, ...props }) {
  const list = useRef(null);
  const products = useRef(null);
  useImperativeHandle(ref, () => list.current, []);
  useEffect(() => {
    products.current = () => data.map(productOf);
  }, [data, productOf]);

  const order = useMemo(() => {
    const inputs = new Map();
    return {
      register(productId, input) {
        inputs.set(productId, input);
        return () => inputs.get(productId) === input && inputs.delete(productId);
      },
      /** Focuses the stepper `step` (1 or -1) from this product's. Returns false at the end. */
      move(productId, step) {
        const all = products.current();
        const skipped = (product) =>
          !product || (!inputs.has(product.id) && stockLevel(product) === 'out');
        let index = all.findIndex((product) => product?.id === productId) + step;
        while (index >= 0 && index < all.length && skipped(all[index])) index += step;
        if (!all[index]) return false;
        const focus = () => inputs.get(all[index].id)?.focus();
        const mounted = inputs.has(all[index].id);
        focus();
        const scrolled = list.current.scrollToIndex({ index, viewPosition: 0.4 });
        if (!mounted) Promise.resolve(scrolled).then(focus);
        return true;
      },
    };
  }, []);

  return (
    <QuantityOrder value={order}>
      <FlashList
        ref={list}
        data={data}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={KEEP_OFFSET}
        {...props}
      />
    </QuantityOrder>
  );
}
