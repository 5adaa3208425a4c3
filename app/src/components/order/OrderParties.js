import { View } from 'react-native';
import { formatAddress } from '../../utils/addresses';
import { countOf } from '../../utils/text';
import { Notice } from '../Notice';
import { ValueRow } from '../Rows';
import { Section } from '../Section';
import { Text } from '../Text';

/** Where an order goes and whom its invoice names. `gstinAction` sits beside the invoice's title. */
export function OrderParties({ order, gstinAction }) {
  return (
    <>
      <Section title="Delivery">
        <View>
          <Text variant="label">{order.addressSnapshot.label}</Text>
          <Text tone="muted">{formatAddress(order.addressSnapshot)}</Text>
        </View>
        <ValueRow label="Usually takes" value={countOf(order.deliveryDays, 'day')} />
        {order.trackingNo && <ValueRow label="Tracking number" value={order.trackingNo} />}
      </Section>
      <Section title="Invoice" action={gstinAction}>
        <View>
          <Text variant="label">{order.businessName}</Text>
          <Text tone="muted">{formatAddress(order.billTo)}</Text>
        </View>
        <ValueRow label="GSTIN" value={order.gstinOnInvoice ?? 'None (B2C)'} />
        <Notice tone="warning" message={order.gstinHint} />
        {order.status !== 'cancelled' && (
          <ValueRow label="Invoice number" value={order.invoiceNo ?? 'Issued when shipped'} />
        )}
      </Section>
    </>
  );
}
