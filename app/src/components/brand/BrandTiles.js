import { useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useGo } from '../../hooks/useGo';
import { usePurchases } from '../../hooks/usePurchases';
import { selectBrands, selectProductsByBrand } from '../../store/catalogue';
import { selectOwnBrandIds } from '../../store/purchases';
import { layout, space } from '../../styles/theme';
import { countOf } from '../../utils/text';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { BrandLogo } from './BrandLogo';

const TILES = 12;

/** A sideways strip of brands: the buyer's own, then the widest ranges. `style` pads its content. */
export function BrandTiles({ style }) {
  const go = useGo();
  usePurchases();
  const brands = useSelector(selectBrands);
  const ranges = useSelector(selectProductsByBrand);
  const ownIds = useSelector(selectOwnBrandIds);
  const tiles = useMemo(() => {
    const rank = ({ id }) => (ownIds.includes(id) ? ownIds.indexOf(id) : ownIds.length);
    return brands
      .filter(({ id }) => ranges.has(id))
      .map((brand) => ({ brand, count: ranges.get(brand.id).length }))
      .sort((a, b) => rank(a.brand) - rank(b.brand) || b.count - a.count)
      .slice(0, TILES);
  }, [brands, ranges, ownIds]);
  return (
    <ScrollView
      testID="brand-tiles"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={[styles.tiles, style]}
    >
      {tiles.map(({ brand, count }) => (
        <Touchable
          key={brand.id}
          role="link"
          onPress={() => go.to('Brand', { brandId: brand.id })}
          style={[layout.card, styles.tile]}
        >
          <BrandLogo brand={brand} size={56} />
          <Text variant="label" center numberOfLines={2}>
            {brand.name}
          </Text>
          <Text variant="caption" tone="muted" center>
            {countOf(count, 'product')}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  tiles: { gap: space.sm },
  tile: { width: 108, alignItems: 'center', gap: space.xs, padding: space.sm },
});
