import { useLayout } from './useLayout';
import { usePreference } from './usePreference';

const MIN_WIDTH = { cards: 160, rows: 440 };
const ROOMY_CARD_WIDTH = 200;

/** How many columns of 'cards' or 'rows' fit. */
export function useColumns(view) {
  const { browseWidth, wide, fontScale } = useLayout();
  const itemWidth = wide && view === 'cards' ? ROOMY_CARD_WIDTH : MIN_WIDTH[view];
  return Math.max(1, Math.floor(browseWidth / (itemWidth * (fontScale > 1.3 ? fontScale : 1))));
}

/** Whether this buyer likes 'cards' or 'rows', and how many columns of them fit. */
export function useProductView() {
  const [view, setView] = usePreference('productView', 'cards');
  return { view, setView, columns: useColumns(view) };
}
