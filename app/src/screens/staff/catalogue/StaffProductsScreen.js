import { Screen } from '../../../components/Screen';
import { ProductList } from './ProductList';

export default function StaffProductsScreen({ route }) {
  return (
    <Screen title="Products">
      <ProductList firstBrandId={route.params.brandId} />
    </Screen>
  );
}
