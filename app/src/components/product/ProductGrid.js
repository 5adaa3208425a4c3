import { useCallback, useEffect, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useProductView } from '../../hooks/useProductView';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { size, space } from '../../styles/theme';
import { ProductCard } from './ProductCard';
import { ProductRow } from './ProductRow';
import { QuantityList } from './QuantityList';

const isHeading = (item) => 'heading' in item;
const idOf = (item) => item.id;
const typeOf = (item) => (isHeading(item) ? 'heading' : 'product');
const productOf = (item) => (isHeading(item) ? null : item);

/**
 * Products as cards or rows, whichever the buyer chose. An item with a `heading` field (and an `id`)
 * takes a whole line and is drawn by `renderHeading(item)`. `showSku` and `Extra` go to each product,
 * and other props to the FlashList. It returns to the top when `resetKey` changes.
 */
export function ProductGrid({ ref, items, resetKey, renderHeading, showSku, Extra, ...props }) {
  const { view, columns } = useProductView();
  const list = useRef(null);
  const shape = `${view}-${columns}`;
  useImperativeHandle(ref, () => list.current);
  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);
  const pull = usePullToRefresh();
  const renderItem = useCallback(
    ({ item }) => {
      if (isHeading(item)) return renderHeading(item);
      const Item = view === 'cards' ? ProductCard : ProductRow;
      return <Item product={item} showSku={showSku} Extra={Extra} style={styles[view]} />;
    },
    [view, renderHeading, showSku, Extra],
  );
  const spanHeadings = useCallback(
    (place, item) => (place.span = isHeading(item) ? columns : 1),
    [columns],
  );
  return (
    <QuantityList
      key={shape}
      ref={list}
      data={items}
      numColumns={columns}
      keyExtractor={idOf}
      getItemType={typeOf}
      productOf={productOf}
      overrideItemLayout={spanHeadings}
      renderItem={renderItem}
      contentContainerStyle={view === 'cards' ? styles.cardList : styles.rowList}
      {...pull}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  cards: { margin: space.xs },
  cardList: { padding: space.sm, paddingBottom: size.cartBarRoom },
  rowList: { paddingBottom: size.cartBarRoom },
});
