import { useCallback, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Carousel } from 'react-native-reanimated-carousel';
import { ShelfPage } from './ShelfPage';

// Left alone, the carousel also takes the vertical swipes that scroll the page.
function onlySideways(gesture) {
  gesture.activeOffsetX([-10, 10]);
  gesture.config.touchAction = 'pan-y';
}

/** An OfferShelf's `pages`, to swipe through. `index` is the one in view. */
export default function ShelfCarousel({ pages, columns, index, onPress, onTurn, ...props }) {
  // The end of a drag would otherwise also press the tile that it began on.
  const moving = useRef(false);
  const press = useCallback((product) => moving.current || onPress(product), [onPress]);
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <Carousel
        {...props}
        data={pages}
        loop={false}
        renderWindowSize={2}
        onConfigurePanGesture={onlySideways}
        onScrollStart={() => (moving.current = true)}
        onSnapToItem={(page) => {
          moving.current = false;
          onTurn(page);
        }}
        renderItem={({ item, index: page }) => (
          <ShelfPage products={item} columns={columns} inView={page === index} onPress={press} />
        )}
      />
    </GestureHandlerRootView>
  );
}
