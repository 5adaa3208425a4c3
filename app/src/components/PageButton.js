import { openBrowserAsync } from 'expo-web-browser';
import { useOnline } from '../hooks/useOnline';
import { useToast } from '../hooks/useToast';
import { Button } from './Button';

/** Opens a page of the shop's. The `url` is known before the tap, or a browser blocks it as a popup. */
export function PageButton({ url, ...props }) {
  const online = useOnline();
  const toast = useToast();
  const open = () =>
    openBrowserAsync(url).catch(() => toast('No browser could open this page.', 'danger'));
  return <Button disabled={!online} onPress={open} {...props} />;
}
