import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { claimOf, packSavingPaise } from '#rules/claims.js';
import { formatRupees, formatRupeesShort } from '#rules/money.js';
import { formatPacks, formatParts } from '#rules/quantities.js';
import { packDeal } from '../../components/offer/claimWords';
import { Picture } from '../../components/Picture';
import { CartCount } from '../../components/product/CartCount';
import { Byline, Price, ShortName, Terms } from '../../components/product/ProductParts';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useCartLine } from '../../hooks/useCartLine';
import { useGo } from '../../hooks/useGo';
import { layout, space, tones } from '../../styles/theme';
import { ClaimControl } from './ClaimControl';

const FEW_PACKS = 5;
const ON_OFFER = ['open', 'in_cart', 'upcoming'];

function Deal({ product, limit }) {
  const usual = formatRupees(product.unitPricePaise);
  return (
    <>
      <Text variant="title" tone="rupee">
        ₹1
        <Text variant="label" tone="rupee">
          {' each  '}
        </Text>
        <Text
          variant="small"
          tone="muted"
          struck
          aria-label={`usually ${usual}`}
          style={styles.usual}
        >
          {usual}
        </Text>
      </Text>
      <Text variant="caption">{packDeal(product)}</Text>
      <Text variant="caption" tone="success" bold>
        Save {formatRupeesShort(packSavingPaise(product))} a pack
      </Text>
      <Text variant="caption" tone="muted">
        MRP {formatRupeesShort(product.mrpPaise)}
        {limit > 0 && ` · Limit ${formatPacks(limit)}`}
      </Text>
    </>
  );
}

// Apart from the control, so that a claim does not redraw it.
const Face = memo(function Face({ product, offers, slab, onOffer, limit, packsLeft }) {
  const go = useGo();
  return (
    <Touchable
      role="link"
      onPress={() => go.to('Product', { productId: product.id })}
      style={styles.face}
    >
      <Picture url={product.images[0]} style={[styles.picture, !onOffer && styles.faded]} />
      <Byline product={product} />
      <ShortName product={product} style={styles.name} />
      {onOffer ? (
        <Deal product={product} limit={limit} />
      ) : (
        <>
          <Price product={product} offers={offers} slab={slab} />
          <Terms product={product} offers={offers} slab={slab} />
        </>
      )}
      {packsLeft > 0 && (
        <Tag
          label={`${formatPacks(packsLeft)} left`}
          tone={packsLeft <= FEW_PACKS ? 'warning' : 'neutral'}
          style={styles.left}
        />
      )}
    </Touchable>
  );
});

/** A product of a one-rupee `section`, whose `phase` is 'live', 'upcoming' or 'ended'. */
export const ClaimCard = memo(function ClaimCard({ product, section, phase }) {
  const line = useCartLine(product);
  const { entry, offers, qty } = line;
  const claim =
    phase === 'live'
      ? claimOf(product, qty, offers, section)
      : { state: phase, limit: section.maxQtyPerOrder, mixed: qty > 0 };
  const onOffer = ON_OFFER.includes(claim.state) && packSavingPaise(product) > 0;
  const held = claim.state === 'in_cart';
  return (
    <View testID={`product-${product.id}`} style={[layout.card, styles.card, held && styles.held]}>
      <Face
        product={product}
        offers={offers}
        slab={onOffer ? undefined : line.slab}
        onOffer={onOffer}
        limit={claim.limit}
        packsLeft={onOffer ? claim.packsLeft : undefined}
      />
      {claim.mixed && entry.lines.length > 0 && (
        <Text variant="caption" tone={held ? 'rupee' : 'neutral'} bold>
          {`In your cart:\n${formatParts(entry.lines)}`}
        </Text>
      )}
      {entry?.violation && (
        <Text variant="caption" tone="danger" role="alert">
          {entry.violation.message}
        </Text>
      )}
      <ClaimControl product={product} claim={claim} line={line} />
      {onOffer && phase === 'live' && <CartCount productId={product.id} tone="rupee" />}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: space.sm, margin: space.xs, padding: space.sm },
  held: { borderColor: tones.rupee.text },
  face: { flexGrow: 1 },
  picture: { height: 96, marginBottom: space.sm },
  faded: { opacity: 0.4 },
  name: { flexGrow: 1 },
  usual: { fontWeight: '400' },
  left: { alignSelf: 'flex-start', marginTop: space.xs },
});
