import { View } from 'react-native';
import { layout } from '../../styles/theme';
import { Picture } from '../Picture';
import { Text } from '../Text';

/** A small picture beside the product's name and a `caption`. It goes inside a row. */
export function ProductLabel({ product, caption }) {
  return (
    <>
      <Picture url={product.images[0]} size={44} />
      <View style={layout.fill}>
        <Text variant="label" numberOfLines={2}>
          {product.name}
        </Text>
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      </View>
    </>
  );
}
