import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { useProductView } from '../../hooks/useProductView';
import { size, space } from '../../styles/theme';
import { isHeading } from '../CatalogueList';
import { ProductCard } from './ProductCard';
import { ProductRow } from './ProductRow';
import { QuantityList } from './QuantityList';

/**
 * Products as cards or rows, whichever the buyer chose. An item with a `heading` is drawn by
 * `renderHeading(item)`. `showSku` and `Extra` go to each product, and other props to the CatalogueList.
 */
export function ProductGrid({ items, renderHeading, showSku, Extra, ...props }) {
  const { view, columns } = useProductView();
  const renderItem = useCallback(
    ({ item }) => {
      if (isHeading(item)) return renderHeading(item);
      const Item = view === 'cards' ? ProductCard : ProductRow;
      return <Item product={item} showSku={showSku} Extra={Extra} style={styles[view]} />;
    },
    [view, renderHeading, showSku, Extra],
  );
  return (
    <QuantityList
      key={`${view}-${columns}`}
      data={items}
      numColumns={columns}
      renderItem={renderItem}
      contentContainerStyle={view === 'cards' ? styles.cardList : styles.rowList}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  cards: { margin: space.xs },
  cardList: { padding: space.sm, paddingBottom: size.cartBarRoom },
  rowList: { paddingBottom: size.cartBarRoom },
});
