import { BrowseScreen } from '../../components/BrowseScreen';
import { EmptyState } from '../../components/States';
import { useGo } from '../../hooks/useGo';

/** Where a link to an archived `brand`, or to none that is known, ends up. */
export function NoBrand({ brand }) {
  const go = useGo();
  return (
    <BrowseScreen title={brand?.name ?? 'Brand'}>
      <EmptyState
        icon="ribbon-outline"
        title={brand ? 'We no longer sell this brand' : "We can't find this brand"}
        message="Other brands may make the same goods."
        action={{ title: 'See all brands', onPress: () => go.tab('Brands') }}
      />
    </BrowseScreen>
  );
}
