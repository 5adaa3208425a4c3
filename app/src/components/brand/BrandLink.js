import { StyleSheet } from 'react-native';
import { useGo } from '../../hooks/useGo';
import { size, space, type } from '../../styles/theme';
import { Byline } from '../product/ProductParts';
import { Touchable } from '../Touchable';

const LINE = type.caption.lineHeight + space.xs;

/** The brand's name as the first line of a card or row. Its target reaches over the picture's corner. */
export function BrandLink({ product }) {
  const go = useGo();
  return (
    <Touchable
      role="link"
      onPress={() => go.to('Brand', { brandId: product.brandId })}
      style={styles.link}
    >
      <Byline product={product} tone="action" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-start',
    minWidth: size.target,
    maxWidth: '100%',
    marginTop: -space.sm,
    paddingTop: space.sm,
    paddingBottom: size.target - space.sm - type.caption.lineHeight,
    marginBottom: LINE + space.sm - size.target,
    zIndex: 1,
  },
});
