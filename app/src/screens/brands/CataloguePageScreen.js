import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { LastTime } from '../../components/brand/LastTime';
import { PdfButton } from '../../components/brand/PdfButton';
import { Button, IconButton } from '../../components/Button';
import { ViewToggle } from '../../components/product/ProductFilters';
import { ProductGrid } from '../../components/product/ProductGrid';
import { EmptyState } from '../../components/States';
import { usePurchases } from '../../hooks/usePurchases';
import { haptics } from '../../services/haptics';
import { layout, space } from '../../styles/theme';
import { pageUrl } from '../../utils/catalogues';
import { parseCount } from '../../utils/text';
import { CatalogueFrame } from './CatalogueFrame';
import { PageField } from './PageField';

const pageOf = (params) => parseCount(params.page) || 1;

/** Turning passes over covers and advertisements, to the nearest page with something to order. */
function OrderFromPage({ params, catalogue, pages }) {
  const navigation = useNavigation();
  usePurchases();
  const page = pageOf(params);
  const products = pages.get(page);
  const numbers = [...pages.keys()];
  const previous = numbers.findLast((number) => number < page);
  const next = numbers.find((number) => number > page);
  function turnTo(number) {
    haptics.tap();
    navigation.setParams({ page: String(number) });
  }
  const turn = (number) => ({ title: `Turn to page ${number}`, onPress: () => turnTo(number) });
  const nearest = next ?? previous;
  return (
    <>
      <View style={[layout.bar, layout.row, styles.bar]}>
        <IconButton
          icon="chevron-back"
          label="Previous page"
          filled
          disabled={!previous}
          onPress={() => turnTo(previous)}
        />
        <PageField page={page} pageCount={catalogue.pageCount} onChoose={turnTo} />
        <IconButton
          icon="chevron-forward"
          label="Next page"
          filled
          disabled={!next}
          onPress={() => turnTo(next)}
        />
        <PdfButton
          url={pageUrl(catalogue, page)}
          icon="book-outline"
          title="PDF"
          label={`Open page ${page} of the PDF`}
          style={styles.pdf}
        />
      </View>
      {products ? (
        <ProductGrid
          testID="page-products"
          items={products}
          resetKey={page}
          showSku
          Extra={LastTime}
          ListFooterComponent={
            next && <Button kind="secondary" style={styles.next} {...turn(next)} />
          }
        />
      ) : (
        <EmptyState
          icon="book-outline"
          title={`Nothing to order on page ${page}`}
          message="We sell none of the codes on this page."
          action={nearest && turn(nearest)}
        />
      )}
    </>
  );
}

/** The products on one page of a catalogue. Params: `brandId`, `catalogueId`, `page`. */
export default function CataloguePageScreen({ route: { params } }) {
  return (
    <CatalogueFrame
      title={`Page ${pageOf(params)}`}
      actions={<ViewToggle />}
      params={params}
      Content={OrderFromPage}
    />
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.md, paddingVertical: space.xs },
  pdf: { marginLeft: 'auto' },
  next: { margin: space.md },
});
