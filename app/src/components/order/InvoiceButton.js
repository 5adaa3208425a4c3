import { openBrowserAsync } from 'expo-web-browser';
import { useOnline } from '../../hooks/useOnline';
import { useToast } from '../../hooks/useToast';
import { Button } from '../Button';

/** Opens a page of the shop's. The `url` is known before the tap, or a browser blocks it as a popup. */
export function PageButton({ url, ...props }) {
  const online = useOnline();
  const toast = useToast();
  const open = () =>
    openBrowserAsync(url).catch(() => toast('No browser could open this page.', 'danger'));
  return <Button disabled={!online} onPress={open} {...props} />;
}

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
