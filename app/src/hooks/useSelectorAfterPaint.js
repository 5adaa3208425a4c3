import { createContext } from 'react';
import { createSelectorHook } from 'react-redux';

export const AfterPaintContext = createContext(null);

/** `useSelector` for totals and counts, which follow one frame behind the control that was tapped. */
export const useSelectorAfterPaint = createSelectorHook(AfterPaintContext);
