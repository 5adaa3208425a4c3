import { PageButton } from '../PageButton';

/** Draws nothing until the order is invoiced. Other props go to the Button. */
export function InvoiceButton({ order, ...props }) {
  if (!order.invoiceUrl) return null;
  return (
    <PageButton
      url={order.invoiceUrl}
      title="Download invoice"
      icon="document-text-outline"
      {...props}
    />
  );
}
