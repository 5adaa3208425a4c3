import { useCallback, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Carousel } from 'react-native-reanimated-carousel';
import { ShelfPage } from './ShelfPage';

// Snapping by page springs back from a drag that slows to a stop, so it goes to the nearest one.
// That mode loses track of a turn that passes either end, so nothing may overshoot.
const SNAPPING = {
  snapMode: 'nearest',
  snapMomentum: 0.15,
  overscrollEnabled: false,
  animation: { type: 'timing', duration: 250 },
};

// A drag against either end settles at once, before the browser has sent its click.
const CLICK_LAG_MS = 150;

// Left alone, the carousel also takes the vertical swipes that scroll the page.
function onlySideways(gesture) {
  gesture.activeOffsetX([-10, 10]);
  gesture.config.touchAction = 'pan-y';
}

/** An OfferShelf's `pages`, to swipe through. `index` is the one in view. */
export default function ShelfCarousel({ pages, columns, index, onPress, onTurn, ...props }) {
  // The end of a drag would otherwise also press the tile that it began on.
  const deafUntil = useRef(0);
  const press = useCallback(
    (product) => performance.now() > deafUntil.current && onPress(product),
    [onPress],
  );
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <Carousel
        {...props}
        data={pages}
        {...SNAPPING}
        loop={false}
        renderWindowSize={2}
        onConfigurePanGesture={onlySideways}
        onScrollStart={() => (deafUntil.current = Infinity)}
        onSnapToItem={(page) => {
          deafUntil.current = performance.now() + CLICK_LAG_MS;
          onTurn(page);
        }}
        renderItem={({ item, index: page }) => (
          <ShelfPage products={item} columns={columns} inView={page === index} onPress={press} />
        )}
      />
    </GestureHandlerRootView>
  );
}
