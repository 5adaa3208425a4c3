import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCartLine } from '../../hooks/useCartLine';
import { useGo } from '../../hooks/useGo';
import { colors, layout, space } from '../../styles/theme';
import { shownOffer } from '../../utils/prices';
import { BrandLink } from '../brand/BrandLink';
import { Picture } from '../Picture';
import { Touchable } from '../Touchable';
import { CartCount } from './CartCount';
import { Byline, OfferTag, PriceAndStock, ShortName, Terms } from './ProductParts';
import { CartNote } from './QuantityNote';
import { QuantityStepper } from './QuantityStepper';

// Apart from the stepper, so that a change of quantity redraws it only on reaching another slab.
const Face = memo(function Face({ product, offers, slab, showSku }) {
  const go = useGo();
  return (
    <View>
      {!showSku && <BrandLink product={product} />}
      <Touchable role="link" onPress={() => go.to('Product', { productId: product.id })}>
        <Picture url={product.images[0]} style={styles.picture} />
        {showSku && <Byline product={product} sku />}
        <ShortName product={product} style={styles.name} />
        <PriceAndStock product={product} offers={offers} slab={slab} style={styles.price} />
        <Terms product={product} offers={offers} slab={slab} />
        <OfferTag kind={shownOffer(product, offers, slab)?.kind} style={styles.offer} />
      </Touchable>
    </View>
  );
});

/** `Extra` is a component that takes `product`, for one more line such as "Last time: 12 packs". */
export const ProductCard = memo(function ProductCard({ product, showSku, Extra, style }) {
  const { offers, qty, slab, stepper } = useCartLine(product);
  return (
    <View
      testID={`product-${product.id}`}
      style={[layout.card, styles.card, qty > 0 && styles.inCart, style]}
    >
      <Face product={product} offers={offers} slab={slab} showSku={showSku} />
      <QuantityStepper {...stepper} />
      <CartNote productId={product.id} />
      {Extra && <Extra product={product} />}
      <CartCount productId={product.id} tone="action" style={!showSku && styles.countUnderBrand} />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: space.sm, padding: space.sm },
  inCart: { borderColor: colors.action },
  picture: { height: 104, marginBottom: space.sm },
  name: { minHeight: 38 },
  price: { marginVertical: 2 },
  offer: { position: 'absolute', top: 80, left: space.xs },
  countUnderBrand: { top: space.xxl },
});
