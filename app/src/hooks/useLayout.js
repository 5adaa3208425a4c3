import { useWindowDimensions } from 'react-native';
import { size } from '../styles/theme';

const CART_PANEL_FROM = 900;

/** `wide` from 768 points; `cartPanel` when a landscape window has room to keep the cart open. */
export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const cartPanel = width >= CART_PANEL_FROM && width > height;
  return {
    width,
    fontScale,
    cartPanel,
    wide: width >= size.wide,
    browseWidth: width - (cartPanel ? size.cartPanel : 0),
  };
}
